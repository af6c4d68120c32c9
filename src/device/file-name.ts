// Path separators, characters that other systems reserve, and those that java.net.URI rejects
// because expo-file-system leaves them unescaped.
const UNSAFE_CHARACTERS = /[\p{Cc}/\\:*?"<>|[\]^]/gu;

// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_CODE_POINTS = 63;
const RETAINED_SUFFIX_CODE_POINTS = 16;

/** Returns a single path segment that keeps the start and the extension of `fileName`. */
export function sanitizeFileName(fileName: string): string {
  const codePoints = [...fileName.replace(UNSAFE_CHARACTERS, '_').replace(/^\.|^$/, '_')];
  const excessCount = codePoints.length - MAX_CODE_POINTS;
  if (excessCount > 0) {
    codePoints.splice(MAX_CODE_POINTS - RETAINED_SUFFIX_CODE_POINTS, excessCount);
  }
  return codePoints.join('');
}
