// Whitespace, parentheses, dashes, and the invisible marks that come with a copied contact.
const SEPARATOR_PATTERN = /[\s()\-\u2010-\u2015\u200b-\u200f\u202a-\u202e]/g;

export function removeSeparators(text: string): string {
  // NFKC converts the full-width digits of Chinese keyboards to ASCII.
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
}
