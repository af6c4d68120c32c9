import { removeCustomerDetails } from './customer-details';
import { classifyLine, LEGAL_SUFFIX } from './line-kinds';
import { formatSupplierName } from './supplier-name-format';
import { joinWrappedNames } from './wrapped-names';

const MAX_LETTERHEAD_LINE_COUNT = 15;

const TRADING_NAME_PREFIX = /\b(?:t\/as?|trading as)\b\W*/i;
const HEADER_PREFIX =
  /(?:\bwelcome to\b|\b(?:receipt|invoice) from\b|^(?:from|supplier|sold by)(?: ?:|$))\W*/i;
const FOOTER_PREFIX =
  /(?:\b(?:shopping|dining) (?:at|with)|for choosing|^account name)\b(?! us\b| our\b)\W*/i;
const PAYMENT_ADVICE_TITLE = /^(?:payment|remittance) advice$/i;
const PAYEE_PREFIX = /^to: ?/i;

const LEADING_TITLE = /^tax invoice [-|] /i;
/** A registration number, phone number or title that shares the line with the name. */
const TRAILING_DETAILS =
  /[ ,|(-](?:a\.?[bc]\.?n\b|ph\b|tel\b|tax invoice|co\.? ?(?:no|reg)\b|[a-z]{0,2}\d{5}).*/i;

function isName(text: string): boolean {
  return classifyLine(text) === 'name';
}

/** Selects the lines from the first name to the address or the body that follows it. */
function selectLetterhead(topLines: string[]): string[] {
  const kinds = topLines.map(classifyLine);
  const startIndex = kinds.indexOf('name');
  if (startIndex === -1) return [];
  const endIndex = kinds.findIndex((kind, index) => {
    // A title directly under a logo or a handwritten note can still precede the company name.
    if (kind === 'title' || kind === 'amount') return index > startIndex + 1;
    return kind === 'address' || kind === 'columnHeading';
  });
  return topLines.slice(startIndex, endIndex === -1 ? topLines.length : endIndex);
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

/** Below the first name, "From" is more often the start of a trip or a delivery. */
function findIntroducedName(topLines: string[]): string | undefined {
  const nameIndex = topLines.findIndex(isName);
  return findNameAfter(
    HEADER_PREFIX,
    nameIndex === -1 ? topLines : topLines.slice(0, nameIndex + 1),
  );
}

/** Some invoices start with the customer's name, but their payment slip names the supplier. */
function findPayeeName(lines: string[]): string | undefined {
  const titleIndex = lines.findIndex((line) => PAYMENT_ADVICE_TITLE.test(line));
  return titleIndex === -1 ? undefined : findNameAfter(PAYEE_PREFIX, lines.slice(titleIndex));
}

export function findSupplier(lines: string[]): string | null {
  const supplierLines = removeCustomerDetails(lines).map((line) =>
    line.replace(LEADING_TITLE, '').replace(TRAILING_DETAILS, '').trim(),
  );
  const topLines = joinWrappedNames(supplierLines.slice(0, MAX_LETTERHEAD_LINE_COUNT));
  const letterhead = selectLetterhead(topLines);
  const name =
    findPayeeName(lines) ??
    findNameAfter(TRADING_NAME_PREFIX, topLines) ??
    findIntroducedName(topLines) ??
    findCompanyName(letterhead) ??
    letterhead[0] ??
    findNameAfter(FOOTER_PREFIX, supplierLines) ??
    findCompanyName(supplierLines);
  return name === undefined ? null : formatSupplierName(name);
}
