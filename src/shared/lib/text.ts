/** Counts as the server does, so that an emoji is one character and not two UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
