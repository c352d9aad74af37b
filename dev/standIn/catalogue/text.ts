import { foldText } from '../../../contract/text';

/** Lower-case words with no accents or punctuation, for comparing names. */
export function plainWords(text: string): string {
  return foldText(text)
    .replace(/[^\p{Letter}\p{Number}]+/gu, ' ')
    .trim();
}

export function slugify(text: string): string {
  return plainWords(text).replaceAll(' ', '-');
}
