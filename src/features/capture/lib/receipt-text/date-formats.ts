import { isExists } from 'date-fns/isExists';

type DateMatch = { isoDate: string; startIndex: number; endIndex: number };

type DateFormat = { pattern: RegExp; order: 'DMY' | 'MDY' | 'YMD' };

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const MONTH_NAME =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const ORDINAL_DAY = /(\d{1,2})(?:st|nd|rd|th)?/.source;
const NUMBER = /(\d{1,2})/.source;
const FULL_YEAR = /(20\d\d)/.source;
// Two digits before a colon or a decimal point are an hour or an amount.
const YEAR = /(20\d\d(?!\d(?!\d:))|\d\d(?!\d|[:./]\d|-\d+(?![\d:])))/.source;
const TIME = /\d\d:\d\d:\d\d/.source;
const GAP = /[ ,./'-]{0,3}/.source;

/** Rules out most lines in one pass, before each format is tried. */
const POSSIBLE_DATE = new RegExp(
  `[./-] ?${NUMBER} ?[./-]|${MONTH_NAME}${GAP}\\d|${FULL_YEAR}`,
  'i',
);

function createFormat(order: DateFormat['order'], source: string): DateFormat {
  // A date does not start in the middle of a reference number.
  return { order, pattern: new RegExp(`(?<!\\d|(?<!:\\d)\\d[./-])${source}`, 'gi') };
}

function joinNumbers(first: string, second: string, third: string): string[] {
  return [' ?/ ?', ' ?- ?', ' ?\\. ?'].map((separator) => [first, second, third].join(separator));
}

/** In order of preference, so month-first applies only where day-first is no calendar date. */
const DATE_FORMATS: DateFormat[] = [
  ...joinNumbers(NUMBER, NUMBER, YEAR).map((source) => createFormat('DMY', source)),
  ...joinNumbers(FULL_YEAR, NUMBER, `${NUMBER}(?!\\d)`).map((source) =>
    createFormat('YMD', source),
  ),
  createFormat('YMD', `${FULL_YEAR}[ /-]${MONTH_NAME}[ /-]${NUMBER}(?![\\d,])`),
  createFormat('DMY', `(?<!\\d:)${ORDINAL_DAY}(?: of)?${GAP}${MONTH_NAME}${GAP}${YEAR}`),
  createFormat('MDY', `\\b${MONTH_NAME}${GAP}${ORDINAL_DAY}\\b(?: ${TIME})?${GAP}${YEAR}`),
  createFormat('MDY', `${NUMBER}/${NUMBER}/${YEAR}`),
  createFormat('DMY', `(?<=^|date\\W{1,3})(\\d\\d) ?(\\d\\d) ?${FULL_YEAR}\\b`),
  createFormat('YMD', `(?<=^|date\\W{1,3})${FULL_YEAR}(\\d\\d)(\\d\\d)\\b`),
];

function parseMonth(monthText: string): number {
  const monthIndex = MONTH_PREFIXES.indexOf(monthText.slice(0, 3).toLowerCase());
  return monthIndex === -1 ? Number(monthText) : monthIndex + 1;
}

function parseIsoDate(match: RegExpMatchArray, order: DateFormat['order']): string | null {
  const getPart = (letter: string): string => match[order.indexOf(letter) + 1] ?? '';
  const year = 2000 + (Number(getPart('Y')) % 100);
  const month = parseMonth(getPart('M'));
  const day = Number(getPart('D'));
  if (!isExists(year, month - 1, day)) return null;
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

/** Lists the calendar dates in `line` from left to right. */
export function findDates(line: string): DateMatch[] {
  if (!POSSIBLE_DATE.test(line)) return [];
  const dates: DateMatch[] = [];
  for (const { pattern, order } of DATE_FORMATS) {
    for (const match of line.matchAll(pattern)) {
      const isoDate = parseIsoDate(match, order);
      const startIndex = match.index;
      const endIndex = startIndex + match[0].length;
      const overlaps = dates.some(
        (date) => date.startIndex < endIndex && startIndex < date.endIndex,
      );
      if (isoDate && !overlaps) dates.push({ isoDate, startIndex, endIndex });
    }
  }
  return dates.sort((first, second) => first.startIndex - second.startIndex);
}
