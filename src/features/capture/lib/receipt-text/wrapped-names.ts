import { groupAdjacent } from './group-adjacent';
import { classifyLine, LEGAL_SUFFIX } from './line-kinds';
import { createWordPattern } from './word-pattern';

const INCOMPLETE_END = /(?:&|\b(?:and|of|the|pty|sdn)\.?|\([^)]*)$/i;
const CONTINUING_START = /^(?:&|(?:and|for|of) [A-Z])/;

/** Words that describe a business without identifying it. */
const GENERIC_WORD = createWordPattern([
  /co|company|corporation|group|holdings|enterprises?|trading|marketing|international|australia/,
  /services?|suppl(?:y|ies)|solutions|industries|engineering|machinery|hardware|electrical/,
  /plumbing|timber|stationery|restaurants?|cafe|bakery|pharmacy|retail|stores?|centre|and/,
]);

/** "Hardware Pty Ltd" is the end of a name, and "Northside Pty Ltd" is a whole one. */
function isCompanyNameEnding(line: string): boolean {
  const suffixIndex = line.search(LEGAL_SUFFIX);
  if (suffixIndex === -1) return false;
  const stem = line.slice(0, suffixIndex).replace(/\(.*\)/, '');
  return (stem.match(/\w+/g) ?? []).every((word) => GENERIC_WORD.test(word));
}

function isSameName(previousLine: string, line: string): boolean {
  const isContinued =
    INCOMPLETE_END.test(previousLine) || CONTINUING_START.test(line) || isCompanyNameEnding(line);
  return isContinued && classifyLine(previousLine) === 'name' && classifyLine(line) === 'name';
}

/** Joins the lines of a business name that is too long for a narrow docket. */
export function joinWrappedNames(lines: string[]): string[] {
  return groupAdjacent(lines, isSameName).map((group) => group.join(' '));
}
