/** No printed line is longer. The limit also bounds the cost of every later regular expression. */
const MAX_LINE_LENGTH = 300;

const LINE_BREAK = /[\n\r\u2028\u2029]/;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const APOSTROPHES = /[\u2018\u2019`]/g;
const LEADER_CHARACTERS = /[.]{2,}|[-_=*~]{2,}/g;

/** Splits `textSegment` into non-empty lines with ASCII digits, dashes and single spaces. */
export function splitIntoLines(textSegment: string): string[] {
  return textSegment
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DASHES, '-')
    .replace(APOSTROPHES, "'")
    .replace(LEADER_CHARACTERS, ' ')
    .split(LINE_BREAK)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line.length > 0 && line.length <= MAX_LINE_LENGTH);
}
