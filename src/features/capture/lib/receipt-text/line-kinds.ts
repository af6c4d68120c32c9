import { findAmounts } from './amount-formats';
import { findDates } from './date-formats';
import { createWordPattern } from './word-pattern';

export type LineKind =
  'address' | 'contact' | 'title' | 'columnHeading' | 'amount' | 'other' | 'name';

export const LEGAL_SUFFIX = createWordPattern([
  /pty\W{0,2}(?:ltd|limited)|p\/l|ltd|limited$|inc(?=\.?$)|llc|plc|plt/,
  // Malaysian forms, with common misreadings of "Sdn Bhd".
  /s[do]n\W{0,3}bh[do]|sdn|bhd|berhad|s\/b|enterprises?$|trading$/,
]);

const ADDRESS = createWordPattern([
  /(?:shop|store|unit|level|suite|lot|^no|box|site)\W{0,3}[a-z]?-?\d+[a-z]?/,
  /\d.* (?:st|street|road|ave?|avenue|dr|drive|highway|parade|lane|pl|place|way)/,
  /\d.* (?:crescent|ct|court|terrace|boulevard|circuit|close|floor)/,
  /(?:rd|hwy|pde|cres|tce|blvd)(?=$|[,.]| and | &)|cnr|jalan|jln/,
  /(?:nsw|vic|qld|sa|wa|tas|nt|act),? \d{4}|^(?!1[38]00)\d{4,5} [a-z]+/,
]);

const CONTACT = createWordPattern([
  /a\.?b\.?n|a\.?c\.?n|gst|reg|(?:co|company)\W{0,2}no|ph|tel|fax|e-?mail|www|https?/,
  /^(?:(?:tele)?phone|mob|mobile)(?=\W*(?:\d|$))/,
]);

const TITLE = createWordPattern([/invoice|receipt|(?:credit|adjustment) note|statement/]);

const COLUMN_HEADING = createWordPattern([/description|qty|quantity|^(?:items?|price|amount)$/]);

const BOILERPLATE = createWordPattern([
  /(?:customer|merchant|cardholder) copy|duplicate|reprint|eftpos|approved|posted|thanks?|please/,
  /cashier|operator|served|date|subtotal|amount|due|goods sold|formerly|page \d+/,
  /^(?:table|order|terminal|register|machine|account|job|ref|reference)\W*(?:no|number|id|\d+|$)/,
  /^(?:welcome(?: to)?|your|simplified|original|copy|from|time)\W*$/,
  /^(?:refund|return|sale|purchase|cash(?: bill| sales?)?|paid|total|change)\W*$/,
  // The bank that supplies a card terminal prints its name above the merchant's.
  /^(?:anz|nab|westpac|commonwealth bank|commbank|tyro|square|zeller|suncorp|st\.? george)$/,
]);

function isMostlyLetters(line: string): boolean {
  const letterCount = line.replace(/[^a-zà-ÿ]/gi, '').length;
  return letterCount >= 2 && letterCount > line.replace(/[ .]/g, '').length / 2;
}

/** Classifies a line of a letterhead. Whatever is not recognisably something else is a name. */
export function classifyLine(line: string): LineKind {
  if (ADDRESS.test(line)) return 'address';
  if (CONTACT.test(line) || /\S@\S/.test(line)) return 'contact';
  if (TITLE.test(line)) return 'title';
  if (COLUMN_HEADING.test(line)) return 'columnHeading';
  if (findAmounts(line).length > 0) return 'amount';
  const isField = line.includes(':') || findDates(line).length > 0;
  return isField || BOILERPLATE.test(line) || !isMostlyLetters(line) ? 'other' : 'name';
}
