import type { Film } from './film';
import { plainWords } from './text';

export function rottenTomatoesPage(film: Film): string {
  const name = plainWords(film.title).replaceAll(' ', '_');
  return `https://www.rottentomatoes.com/m/${name}`;
}
