/** Lower-case words with no accents or punctuation, for comparing names. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replace(/[^\p{Letter}\p{Number}]+/gu, ' ')
    .trim();
}

export function slugify(text: string): string {
  return foldText(text).replaceAll(' ', '-');
}
