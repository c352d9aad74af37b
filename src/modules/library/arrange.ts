import type { CustomList, MovieEntry } from '../../../contract/library';
import type { CustomListSort } from '../../../contract/settings';
import { foldText } from '../../../contract/text';
import type { Shown } from './overlay';

export const MOVIE_SORTS = ['date', 'title', 'score'] as const;
export type MovieSort = (typeof MOVIE_SORTS)[number];

type Compare<T> = (a: T, b: T) => number;

function dateOf(entry: MovieEntry): number | null {
  return entry.kind === 'rating' ? entry.ratedAt : entry.addedAt;
}

/** Newest or highest first. Films that the user has not rated go by their public score. */
export function movieOrder(
  sort: MovieSort,
  compareTitles: Compare<string>,
  userScoreOf: (entry: MovieEntry) => number | undefined,
): Compare<MovieEntry> {
  const orders: Record<MovieSort, Compare<MovieEntry>> = {
    date: (a, b) => (dateOf(b) ?? 0) - (dateOf(a) ?? 0),
    title: (a, b) => compareTitles(a.movie.title, b.movie.title),
    score: (a, b) =>
      (userScoreOf(b) ?? 0) - (userScoreOf(a) ?? 0) ||
      (b.movie.score ?? 0) - (a.movie.score ?? 0),
  };
  return orders[sort];
}

export function listOrder(
  sort: CustomListSort,
  compareTitles: Compare<string>,
): Compare<CustomList> {
  const orders: Record<CustomListSort, Compare<CustomList>> = {
    titleAsc: (a, b) => compareTitles(a.name, b.name),
    titleDesc: (a, b) => compareTitles(b.name, a.name),
    created: (a, b) => a.createdAt - b.createdAt,
  };
  return orders[sort];
}

// Folding thousands of titles again on each keystroke would make typing lag.
const foldedTitles = new WeakMap<MovieEntry, string>();

export function filterByTitle<T extends MovieEntry>(
  rows: Shown<T>[],
  typed: string,
): Shown<T>[] {
  const wanted = foldText(typed);
  if (!wanted) {
    return rows;
  }
  return rows.filter(({ entry }) => {
    const title = foldedTitles.get(entry) ?? foldText(entry.movie.title);
    foldedTitles.set(entry, title);
    return title.includes(wanted);
  });
}
