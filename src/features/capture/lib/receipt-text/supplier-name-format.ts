const MAX_SUPPLIER_LENGTH = 200;

const WORD = /[A-Za-zÀ-ÿ][A-Za-zÀ-ÿ']*/g;
const LOWER_CASE_WORD = /^(?:AND|AT|BY|FOR|IN|OF|ON|THE|TO)$/;
const ABBREVIATION = /^(?:LTD|MR|MRS|DR|ST|MT|SDN|BHD)$/;
const KNOWN_INITIALISM =
  /^(?:IGA|AGL|ANZ|NAB|ALDI|IKEA|NRMA|RAC[QTV]?|AAMI|ASIC|ATO|OTR|ACT|AU|SA|WA|EG|IT|ABC)$/;

function formatWord(word: string, offset: number): string {
  const isInitialism = !/[AEIOUYÀ-Ý]/.test(word) && !ABBREVIATION.test(word);
  if (isInitialism || KNOWN_INITIALISM.test(word)) return word.replace(/'S$/, "'s");
  if (offset > 0 && LOWER_CASE_WORD.test(word)) return word.toLowerCase();
  // The second capital is that of "McKay" and "O'Brien".
  return word.toLowerCase().replace(/^.|(?<=^mc|^[odl]')./g, (letter) => letter.toUpperCase());
}

/** Trims decoration and converts capitals to title case. A mixed-case name keeps its spelling. */
export function formatSupplierName(text: string): string {
  const name = text.replace(/^[^\wÀ-ÿ]+|[^\wÀ-ÿ)]+$/g, '').slice(0, MAX_SUPPLIER_LENGTH);
  const isMixedCase = /[A-Z][a-zß-ÿ]/.test(name.replace(/\bMc|\bPty|\bLtd/g, ''));
  return (isMixedCase ? name : name.toUpperCase().replace(WORD, formatWord))
    .slice(0, MAX_SUPPLIER_LENGTH)
    .trimEnd();
}
