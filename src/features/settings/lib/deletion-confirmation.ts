/** The same word in every language. */
export const CONFIRMATION_WORD = 'DELETE';

/** Ignores case, spaces and full-width letters, which depend on the keyboard. */
export function isDeletionConfirmed(text: string): boolean {
  return text.normalize('NFKC').replace(/\s/g, '').toUpperCase() === CONFIRMATION_WORD;
}
