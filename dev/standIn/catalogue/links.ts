import { foldText } from '../../../contract/text';
import type { Film } from './film';

export function rottenTomatoesPage(film: Film): string {
  const name = foldText(film.title).replaceAll(' ', '_');
  return `https://www.rottentomatoes.com/m/${name}`;
}
