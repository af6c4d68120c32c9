import { createWordPattern } from './word-pattern';

export type AmountLabel =
  | 'total'
  | 'totalWithGst'
  | 'amountDue'
  | 'purchase'
  | 'refund'
  | 'subtotal'
  | 'gst'
  | 'rounding'
  | 'surcharge'
  | 'discount'
  | 'payment'
  | 'change'
  | 'cashOut'
  | 'unrelated';

export const TOTAL_LABELS: AmountLabel[] = ['total', 'totalWithGst', 'amountDue'];

/** A longer text is a sentence or an item description. */
const MAX_LABEL_WORD_COUNT = 8;

const MISREAD_TOTAL = /\b(?:T[O0AQ]TA[L1I!]?|[T7][O0] ?[T7] ?[A4] ?[L1I]|TTL|TOT|TOTALS)(?![A-Z])/g;
const MISREAD_GST = /\bG\.?[S58]\.?T\b/g;
const CURRENCY_WORDS = /\b(?:AUD?|NZD|USD|MYR|RM|[A-Z])\b/g;

const NON_LABEL = createWordPattern([
  /SUMMARY|ANALYSIS|INDICATES?|DENOTES?|THANK|ABN|REG|ID|NUMBER|CODE|TERMS|DATE|COPY|DETAILS/,
  /^TAX INVOICE|(?:GST|CARD) NO|NO CASH|CASH CARRY/,
]);

/** The first match wins, so the rules for "TOTAL SAVINGS" and "TOTAL GST" precede "TOTAL". */
const LABEL_RULES: [AmountLabel, RegExp][] = [
  ['unrelated', /\b(?:QTY|QUANTITY|COUNT|POINTS?|LITRES|HOURS|WEIGHT|KWH|USAGE)\b/],
  ['unrelated', /^TOTAL (?:NO )?(?:OF )?(?:ITEMS?|UNITS)\b/],
  [
    'unrelated',
    /\b(?:PREVIOUS|OPENING|LAST BILL|FORWARD|OVERDUE|IF PAID|AVAILABLE|CARD BALANCE)\b/,
  ],
  ['cashOut', /\bCASH ?(?:OUT|BACK|WITHDRAWAL)\b/],
  ['change', /^(?:(?:CASH|YOUR|TOTAL|AMOUNT) )?CHANGES?(?: (?:DUE|GIVEN|AMT|AMOUNT|CASH))?$/],
  ['subtotal', /\bSUB ?TOTAL\b|\bTAXABLE (?:AMOUNT|AMT|TOTAL)\b|\b(?:TOTAL|GST) TAXABLE\b/],
  [
    'subtotal',
    /\b(?:EX|EXC|EXCL\w*|BEFORE|WITHOUT) (?:OF )?(?:GST|TAX)\b|\bGST (?:EXCL\w*|FREE)\b/,
  ],
  ['total', /\bROUNDED\b|\b(?:TOTAL|AMOUNT|AMT) (?:AFTER|AFT)\b/],
  [
    'totalWithGst',
    /\b(?:TOTAL|AMOUNT|AMT|SALES|CHARGES)\b.*\b(?:INC|INCL|INCLUSIVE|INCLUDING|WITH)\b/,
  ],
  ['discount', /\b(?:DISC|DISCOUNTS?|SAVINGS?|SAVED?|PROMO\w*|MARKDOWN|REBATE)\b/],
  ['rounding', /\b(?:ROUND\w*NG|RND|ADJ|ADJUSTMENT)\b|^ROUND(?: AMT| OFF)?$/],
  ['surcharge', /\b(?:SURCHARGE|TIP$|GRATUITY|(?:SERVICE|SERV|SVC|CARD) (?:CHARGES?|CHG|FEE))\b/],
  ['gst', /\b(?:GST|TAX|VAT)\b/],
  [
    'refund',
    /^(?:\w+ )?REFUND(?:ED)?(?: (?:TOTAL|AMOUNT|DUE|TO .*))?$|^TOTAL CREDIT$|^CREDIT (?:TOTAL|AMOUNT)$/,
  ],
  ['payment', /\b(?:PAID|TENDER\w*|RECEIVED|ACCEPTED|DEPOSIT)\b/],
  [
    'amountDue',
    /\b(?:(?:AMOUNT|AMT|TOTAL|BALANCE|NOW) DUE|PAYABLE|OWING|OUTSTANDING|PLEASE PAY)\b/,
  ],
  ['amountDue', /^(?:DUE|BALANCE|(?:AMOUNT )?TO PAY)$/],
  ['payment', /\bPAYMENTS?\b/],
  ['total', /\bTOTAL(?: \w\w)?$|^TOTAL \w+$|^(?:NETT?|INVOICE) (?:AMT|AMOUNT)$/],
  [
    'total',
    /\bTOTAL (?:AMOUNT|AMT|SALES?|PRICE|COST|CHARGES|INVOICE|NEW|CURRENT|THIS|FOR|OF|TO)\b/,
  ],
  ['purchase', /^(?:PURCHASE|SALE|FARE)(?: AMOUNT)?$|^AMOUNT(?: CHARGED)?$/],
  ['payment', /\b(?:CASH|EFT|EFTPOS|VISA|MASTER ?CARD|AMEX|DEBIT|PAYPAL)\b/],
  ['payment', /^(?:CREDIT|MASTER|(?:CREDIT |GIFT )?CARD)$/],
];

function extractWords(text: string): string[] {
  const correctedText = text
    .toUpperCase()
    .replace(MISREAD_TOTAL, 'TOTAL')
    .replace(MISREAD_GST, 'GST')
    .replace(CURRENCY_WORDS, '');
  return correctedText.match(/[A-Z]+/g) ?? [];
}

/** Returns the meaning that `text` gives to an amount beside it, or null for any other text. */
export function classifyAmountLabel(text: string): AmountLabel | null {
  const words = extractWords(text);
  if (words.length === 0 || words.length > MAX_LABEL_WORD_COUNT) return null;
  const phrase = words.join(' ');
  if (NON_LABEL.test(phrase)) return null;
  return LABEL_RULES.find(([, pattern]) => pattern.test(phrase))?.[0] ?? null;
}

export function isTotalLabel(label: AmountLabel | null): boolean {
  return label !== null && TOTAL_LABELS.includes(label);
}
