const MAX_SUPPLIER_LENGTH = 200;

// The ranges cover Latin letters with accents, Vietnamese included.
const WORD = /[\wÀ-ɏḀ-ỿ][\wÀ-ɏḀ-ỿ']*/g;
const DECORATION = /^[^\wÀ-ɏḀ-ỿ]+|[^\wÀ-ɏḀ-ỿ)]{1,20}$/g;
const CONSONANTS_ONLY = /^[\dB-DF-HJ-NP-TV-XZ]+(?:'S)?$/;
const ABBREVIATION = /^(?:LTD|MRS?|DR|ST|MT|SDN|BHD|\d+(?:ST|ND|RD|TH))$/;
const INITIALISM_WITH_VOWEL =
  /^(?:IGA|AGL|ANZ|NAB|ALDI|NRMA|RAC[QTV]?|AAMI|ASIC|ATO|ACT|SA|WA|IT)$/;
const MINOR_WORD = /^(?:AND|AT|BY|FOR|IN|OF|ON|THE|TO)$/;

function formatWord(word: string, offset: number): string {
  const isInitialism =
    INITIALISM_WITH_VOWEL.test(word) || (CONSONANTS_ONLY.test(word) && !ABBREVIATION.test(word));
  if (isInitialism) return word.replace(/'S$/, "'s");
  if (offset > 0 && MINOR_WORD.test(word)) return word.toLowerCase();
  // The second capital is that of "McKay" and "O'Brien".
  return word.toLowerCase().replace(/^.|(?<=^mc|^[odl]')./g, (letter) => letter.toUpperCase());
}

/** Trims decoration and converts capitals to title case. A mixed-case name keeps its spelling. */
export function formatSupplierName(text: string): string {
  const name = text.replace(DECORATION, '');
  const isMixedCase = /[A-Z][a-zß-ÿ]/.test(name.replace(/\b(?:Mc|Pty|Ltd)/g, ''));
  const formattedName = isMixedCase ? name : name.toUpperCase().replace(WORD, formatWord);
  return formattedName.slice(0, MAX_SUPPLIER_LENGTH).replace(DECORATION, '');
}
