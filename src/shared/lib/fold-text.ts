/** Removes case, accents and apostrophes. Unicode does not decompose the Vietnamese đ. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .replace(/đ/g, 'd');
}
