import { createWordPattern } from './word-pattern';

export type AmountLabel =
  | 'total'
  | 'totalWithGst'
  | 'totalWithCashOut'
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

const MISREAD_TOTAL = /\b(?:[T7] ?[O0AQ] ?[T7] ?[A4](?: ?[L1I!]|LS)?|TTL|TOT)(?![A-Z])/g;
const MISREAD_GST = /\bG\.?[S58]\.?T\b/g;
const CURRENCY_OR_SINGLE_LETTER = /\b(?:AUD?|NZD|USD|MYR|RM|[A-Z])\b/g;

/** Headings, identifiers and notices that contain the word of a label. */
const NON_LABEL = createWordPattern([
  /SUMMARY|ANALYSIS|INDICATES?|DENOTES?|ABN|REG|ID|NUMBER|CODE|TERMS|DATE$|COPY|DETAILS|METHOD/,
  /TAX INVOICE$|(?:GST|CARD) NO|NO (?:CASH|GST|REFUND)|CASH CARRY/,
]);

/** The first match wins, so the rules for "TOTAL SAVINGS" and "TOTAL GST" precede "TOTAL". */
const LABEL_RULES: [AmountLabel | null, RegExp][] = [
  ['unrelated', /\b(?:QTY|QUANTITY|COUNT|POINTS)\b|^TOTAL (?:NO )?(?:OF )?(?:ITEMS?|UNITS)\b/],
  ['unrelated', /^TOTAL (?:LITRES|HOURS|WEIGHT|KWH|USAGE)$|\b(?:AVAILABLE|CARD BALANCE)\b/],
  ['unrelated', /\b(?:PREVIOUS|OPENING|LAST BILL|FORWARD|OVERDUE|IF PAID)\b/],
  ['cashOut', /\bCASH ?(?:OUT|BACK|WITHDRAWAL)\b/],
  ['change', /^(?:(?:CASH|YOUR|TOTAL|AMOUNT) )?CHANGES?(?: (?:DUE|GIVEN|AMT|AMOUNT|CASH))?$/],
  ['subtotal', /\bSUB ?TOTAL\b|\bTAXABLE (?:AMOUNT|AMT|TOTAL)\b|\b(?:TOTAL|GST) TAXABLE\b/],
  ['subtotal', /\b(?:EXC?|EXCL\w*|BEFORE|WITHOUT) (?:OF )?(?:GST|TAX)\b|\bGST (?:EXCL|FREE)/],
  ['total', /\bROUNDED\b|\b(?:TOTAL|AMOUNT|AMT) (?:AFTER|AFT)\b/],
  ['discount', /\b(?:DISC|DISCOUNTS?|SAVINGS?|SAVED?|PROMO\w*|MARKDOWN|REBATE|COUPON)\b/],
  ['totalWithGst', /\b(?:TOTAL|AMOUNT|AMT|DUE)\b.* (?:INCL?|INCLUSIVE|INCLUDING|WITH)\b/],
  ['totalWithGst', /^TOTAL GST INCLUDED$/],
  ['rounding', /\b(?:ROUND\w*NG|RND|ADJ|ADJUSTMENT)\b|^ROUND(?: AMT| OFF)?$/],
  ['surcharge', /\b(?:SURCHARGE|TIP$|GRATUITY|(?:SERVICE|SERV|SVC|CARD) (?:CHARGES?|CHG|FEE))\b/],
  // "Delivery inc GST" is an item's price.
  [null, / (?:INCL?|INCLUDING) GST$/],
  ['gst', /\b(?:GST|VAT|INCLUDED IN)\b|\bTAX(?:ES)?(?:$| (?:AMOUNT|AMT|TOTAL|INC|OF))/],
  ['refund', /^(?:\w+ )?REFUND(?:ED)?(?: TOTAL| AMOUNT| DUE| TO .*)?$/],
  ['refund', /^(?:TOTAL CREDIT|CREDIT TOTAL)$/],
  ['payment', /\b(?:PAID|TENDER\w*|RECEIVED|ACCEPTED|DEPOSIT)\b/],
  ['amountDue', /\b(?:AMOUNT|AMT|TOTAL|BALANCE|PAYMENT|NOW) (?:DUE|TO PAY)\b/],
  ['amountDue', /\b(?:PAYABLE|OWING|OUTSTANDING)\b|^(?:DUE|TO PAY|PLEASE PAY)$/],
  ['payment', /\bPAYMENTS?\b|^TOTAL CASH$/],
  ['total', /\bTOTAL(?: \w\w)?$|^TOTAL \w+$|^(?:NETT?|INVOICE) (?:AMT|AMOUNT)$/],
  ['total', /\bTOTAL (?:AMOUNT|AMT|SALES?|PRICE|COST|CHARGES|INVOICE|NEW|CURRENT|THIS|FOR|OF)\b/],
  ['purchase', /^(?:PURCHASE|SALE|FARE)(?: AMOUNT)?$|^AMOUNT(?: CHARGED)?$/],
  ['payment', /\b(?:CASH|EFT|EFTPOS|VISA|MASTER ?CARD|AMEX|DEBIT|PAYPAL)\b/],
  ['payment', /^(?:CREDIT|MASTER|(?:CREDIT |GIFT )?CARD)$/],
];

function extractWords(text: string): string[] {
  const correctedText = text
    .toUpperCase()
    .replace(MISREAD_TOTAL, 'TOTAL')
    .replace(MISREAD_GST, 'GST')
    // "Total (3 items)" labels money, unlike "Total items".
    .replace(/\d ITEMS?\b/, '')
    .replace(CURRENCY_OR_SINGLE_LETTER, '');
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
