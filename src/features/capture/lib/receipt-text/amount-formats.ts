export type Amount = {
  /** The magnitude, never below zero. */
  cents: number;
  isNegative: boolean;
};

export type AmountMatch = Amount & { startIndex: number; endIndex: number };

const CURRENCY = /(?:\b(?:AUD|NZD|USD|MYR|RM|AU|NZ|US|A) ?\$|\b(?:AUD|NZD|USD|MYR|RM)|[$€£])/
  .source;
// Recognition often adds a space beside the separator, or reads a point as a comma.
const DECIMAL_NUMBER = /(?<![\d.,]|\d[:/])(?:\d{1,3}(?:[,.] ?\d{3}){1,2}|\d{1,8}) ?[.,] ?\d\d/
  .source;
const DECIMAL_AFTER_ABBREVIATION = /(?<=[A-Z]\.)\d{1,8}\.\d\d/.source;
const CENTS_ONLY = /(?<![\w.,])\.\d\d/.source;
// Without a dollar sign, "1 234.50" can be a quantity and a price, and "450" a count.
const NUMBER_AFTER_DOLLAR_SIGN =
  /(?<=\$ ?)(?:\d{1,3}(?:[, ]\d{3}){1,2}(?:\.\d\d)?|\d{1,6}(?! ?[.,]? ?\d))\b/.source;
const NOT_DATE_TIME_OR_MEASURE = /(?!\d|[.,/-]\d| ?(?:%|(?:[AP]M|KG|KWH|L|LTRS?|LITRES?)\b))/
  .source;

const AMOUNT = new RegExp(
  `(\\(|^- |-)?(?:${CURRENCY} ?)?(-|\\()?` +
    `(${NUMBER_AFTER_DOLLAR_SIGN}|${DECIMAL_NUMBER}|${DECIMAL_AFTER_ABBREVIATION}|${CENTS_ONLY})` +
    `${NOT_DATE_TIME_OR_MEASURE}(\\)|-| ?CR\\b)?`,
  'gi',
);

function parseCents(numberText: string): number {
  const hasDecimals = /[.,] ?\d\d$/.test(numberText);
  return Number(numberText.replace(/\D/g, '')) * (hasDecimals ? 1 : 100);
}

export function findAmounts(line: string): AmountMatch[] {
  if (!/\d/.test(line)) return [];
  return Array.from(line.matchAll(AMOUNT), (match) => ({
    cents: parseCents(match[3] ?? ''),
    isNegative: /-|CR$|\(.*\)/i.test(match[0]),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

export function formatCents(cents: number): string {
  return (cents / 100).toFixed(2);
}
