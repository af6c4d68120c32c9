/** Builds a case-insensitive pattern that matches any of `alternatives` as whole words. */
export function createWordPattern(alternatives: RegExp[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.map(({ source }) => source).join('|')})\\b`, 'i');
}
