import type { Film } from './film';
import { foldText } from './text';

export function rottenTomatoesPage(film: Film): string {
  const name = foldText(film.title).replaceAll(' ', '_');
  return `https://www.rottentomatoes.com/m/${name}`;
}
