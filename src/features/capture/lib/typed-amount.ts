import { CURRENCIES } from './currencies';

export type AmountError =
  | 'invalid_amount'
  | 'ambiguous_separator'
  | 'too_many_decimals'
  | 'amount_too_large'
  | 'other_currency';

type AmountResult = { value: string; error?: never } | { value: null; error: AmountError };

/** The server's limit. */
const MAX_INTEGER_DIGITS = 15;

const CURRENCY_MARKER = /[^\d\s.,()+-]+/g;
const NEGATIVE_NUMBER = /^-(.*)$|^(.*)-$|^\((.*)\)$/;
const POINT_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}\.\d{3}$/;
const EXCESS_DECIMALS = /^[\d, ]*\.\d{3,}$/;

/** Each captures the integer part and the decimals. */
const NUMBER_FORMATS = [
  /^(?=.*\d)(\d*)(?:[.,](\d{0,2}))?$/, // 1234.50 and 12,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,234.50
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{0,2}))?$/, // 1 234.50
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/, // 1.234,50
];

/** Reads an amount in `currency` as people type it. The value has two decimal places. */
export function parseTypedAmount(text: string, currency: string): AmountResult {
  const normalizedText = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/。/g, '.');

  const marker = normalizedText.match(CURRENCY_MARKER)?.join('');
  if (marker) {
    const markedCurrencies = findCurrencies(marker);
    if (markedCurrencies.length === 0) return { value: null, error: 'invalid_amount' };
    if (!markedCurrencies.includes(currency)) return { value: null, error: 'other_currency' };
  }

  // A space between digits stays, because "12 50" must not become 1250.
  const signedNumber = normalizedText
    .replace(CURRENCY_MARKER, ' ')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,()+-]) ?/g, '$1')
    .trim();
  const negatedNumber = NEGATIVE_NUMBER.exec(signedNumber)?.slice(1).join('');
  const result = parseUnsignedNumber(negatedNumber ?? signedNumber.replace(/^\+/, ''));
  const isNegative = negatedNumber !== undefined && Number(result.value) > 0;
  return isNegative ? { value: `-${result.value}` } : result;
}

function findCurrencies(marker: string): string[] {
  return CURRENCIES.filter(
    ({ code, symbols }) =>
      marker.replace('$', '') === code || symbols.some((symbol) => symbol === marker),
  ).map(({ code }) => code);
}

function parseUnsignedNumber(text: string): AmountResult {
  if (POINT_BEFORE_THREE_DIGITS.test(text)) return { value: null, error: 'ambiguous_separator' };
  if (EXCESS_DECIMALS.test(text)) return { value: null, error: 'too_many_decimals' };

  const match = NUMBER_FORMATS.map((format) => format.exec(text)).find(Boolean);
  if (!match) return { value: null, error: 'invalid_amount' };

  const [, integerPart = '', decimals = ''] = match;
  const digits = integerPart.replace(/\D/g, '').replace(/^0+/, '');
  if (digits.length > MAX_INTEGER_DIGITS) return { value: null, error: 'amount_too_large' };
  return { value: `${digits || '0'}.${decimals.padEnd(2, '0')}` };
}
