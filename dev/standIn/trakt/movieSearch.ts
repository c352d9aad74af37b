import type { Film } from '../catalogue/film';
import { plainWords } from '../catalogue/text';

const ESCAPED_CHARACTER = /\\./g;
const OPERATOR = /[:\-!()"*?/]/;

/** Films in whose title every word of the query starts a word. */
export function searchBroadly(films: Film[], query: string): Film[] {
  const wanted = searchText(query)?.split(' ');
  if (!wanted) {
    return [];
  }
  return films.filter(film => {
    const words = plainWords(film.title).split(' ');
    return wanted.every(start => words.some(word => word.startsWith(start)));
  });
}

export function searchExactly(films: Film[], query: string): Film[] {
  const wanted = searchText(query);
  return films.filter(film => plainWords(film.title) === wanted);
}

/**
 * Null when the query can match nothing. Trakt reads an unescaped operator as
 * syntax, so finding nothing exposes a caller that forgot to escape one.
 */
function searchText(query: string): string | null {
  const hasBareOperator = OPERATOR.test(query.replace(ESCAPED_CHARACTER, ''));
  const text = plainWords(query);
  return hasBareOperator || text === '' ? null : text;
}
