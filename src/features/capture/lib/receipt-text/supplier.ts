import { removeCustomerDetails } from './customer-details';
import { classifyLine, LEGAL_SUFFIX } from './line-kinds';
import { formatSupplierName } from './supplier-name-format';
import { joinWrappedNames } from './wrapped-names';

const MAX_LETTERHEAD_LINE_COUNT = 15;

const TRADING_NAME_PREFIX = /\b(?:t\/as?|trading as)\b\W*/i;
const INTRODUCTION =
  /(?:welcome to|for (?:shopping|dining) (?:at|with)|for (?:choosing|visiting)|(?:receipt|invoice) from|^(?:from|supplier|sold by|merchant|account name)(?=:|$))\b(?! (?:us|our)\b)\W*/i;
/** A registration number, phone number or title that shares the line with the name. */
const TRAILING_DETAILS =
  /[ ,|(-](?:a\.?[bc]\.?n\b|ph\b|tel\b|(?<!(?:simplified|your) )tax invoice|co\.? ?(?:no|reg)\b|[a-z]{0,2}\d{5,}).*/i;

function isName(text: string): boolean {
  return classifyLine(text) === 'name';
}

/** Selects the lines from the first name to the address, title or amount that follows it. */
function selectLetterhead(lines: string[]): string[] {
  const kinds = lines.slice(0, MAX_LETTERHEAD_LINE_COUNT).map(classifyLine);
  const startIndex = kinds.indexOf('name');
  // Under an address or a column heading, a name is a locality or an item.
  const isBelowLetterhead = kinds
    .slice(0, startIndex)
    .some((kind) => kind === 'address' || kind === 'columnHeading');
  if (startIndex === -1 || isBelowLetterhead) return [];
  const endIndex = kinds.findIndex(
    (kind, index) => index > startIndex + 1 && !['name', 'contact', 'other'].includes(kind),
  );
  return lines.slice(startIndex, endIndex === -1 ? kinds.length : endIndex);
}

/** Finds the name after `prefix`, on the same line or the next. */
function findNameAfter(prefix: RegExp, lines: string[]): string | undefined {
  return lines
    .flatMap((line, index) => {
      const match = prefix.exec(line);
      if (!match) return [];
      return line.slice(match.index + match[0].length) || (lines[index + 1] ?? []);
    })
    .find(isName);
}

function findCompanyName(lines: string[]): string | undefined {
  return lines
    .flatMap((line) => {
      const match = LEGAL_SUFFIX.exec(line);
      return match && match.index > 0 ? line.slice(0, match.index + match[0].length) : [];
    })
    .find(isName);
}

export function findSupplier(lines: string[]): string | null {
  const supplierLines = joinWrappedNames(
    removeCustomerDetails(lines).map((line) => line.replace(TRAILING_DETAILS, '')),
  );
  const letterhead = selectLetterhead(supplierLines);
  const name =
    findNameAfter(TRADING_NAME_PREFIX, letterhead) ??
    findNameAfter(INTRODUCTION, supplierLines.slice(0, MAX_LETTERHEAD_LINE_COUNT)) ??
    findCompanyName(letterhead) ??
    letterhead[0] ??
    findNameAfter(INTRODUCTION, supplierLines) ??
    findCompanyName(supplierLines);
  return name === undefined ? null : formatSupplierName(name);
}
