export type Amount = {
  /** The magnitude, never below zero. */
  cents: number;
  isNegative: boolean;
};

type AmountMatch = Amount & { startIndex: number; endIndex: number };

const CURRENCY = /(?:\b(?:AUD?|NZD?|USD?|A) ?\$|\b(?:AUD|NZD|USD|MYR|RM)|[$€£]) ?/.source;
// Recognition often adds a space beside the decimal point, or reads it as a comma.
const DECIMALS = / ?(?:\. ?\d\d|,\d\d|, \d\d$)/.source;
const GROUPED_DIGITS = /\d{1,3}(?:[,.] ?\d{3}){1,2}/.source;
const NUMBER_START = /(?<!\d|\d[.,:/])/.source;
const AFTER_DOLLAR_SIGN = /(?<=\$ ?)/.source;

const NUMBER = [
  `${NUMBER_START}(?:${GROUPED_DIGITS}|\\d{1,8})${DECIMALS}`,
  // Without a dollar sign, "1 234.50" can be a quantity and a price, and "450" a count.
  `${AFTER_DOLLAR_SIGN}\\d{1,3}(?: \\d{3}){1,2}${DECIMALS}`,
  `${AFTER_DOLLAR_SIGN}(?:\\d{1,3}(?:,\\d{3}){1,2}|\\d{1,6})\\b(?![ .,]{1,3}\\d)`,
  /(?<![\w.,]|\d )\.\d\d/.source,
].join('|');
const NOT_DATE_TIME_OR_MEASURE = /(?!\d|[.,/-]\d| ?(?:%|(?:[AP]M|KG|KWH|L|LTRS?|LITRES?)\b))/
  .source;

const AMOUNT = new RegExp(
  `(?:^- |[(-])?(?:${CURRENCY})?[(-]?(${NUMBER})${NOT_DATE_TIME_OR_MEASURE}(?:[)-]| ?CR\\b)?`,
  'gi',
);
const NEGATIVE_NOTATION = /-|CR$|\(.*\)/i;
/** Rules out most lines more cheaply than `AMOUNT` does. */
const POSSIBLE_AMOUNT = /[.,$] ?[\dOlI]/;
const NUMBER_WITH_LETTERS = /\b[\dOlI]{1,8}\.[\dOlI]{2}\b/g;

/** Replaces letters that resemble 0 and 1 inside a number, keeping the length of `line`. */
function correctMisreadDigits(line: string): string {
  return line.replace(NUMBER_WITH_LETTERS, (text) => text.replace(/O/g, '0').replace(/[lI]/g, '1'));
}

function parseCents(numberText: string): number {
  const hasDecimals = /[.,] ?\d\d$/.test(numberText);
  return Number(numberText.replace(/\D/g, '')) * (hasDecimals ? 1 : 100);
}

/** Lists the amounts of money in `line` from left to right. */
export function findAmounts(line: string): AmountMatch[] {
  if (!POSSIBLE_AMOUNT.test(line)) return [];
  return Array.from(correctMisreadDigits(line).matchAll(AMOUNT), (match) => ({
    cents: parseCents(match[1] ?? ''),
    isNegative: NEGATIVE_NOTATION.test(match[0]),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

export function formatCents(cents: number): string {
  return (cents / 100).toFixed(2);
}
