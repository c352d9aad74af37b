import { useMemo } from 'react';
import type { MovieEntry } from '../../../contract/library';
import { movieOrder, type MovieSort } from '../../modules/library/arrange';
import type { Shown } from '../../modules/library/overlay';
import { useFormats } from '../settings/useLocale';
import { useShelf } from './useShelf';

export function useSortedMovies<T extends MovieEntry>(
  rows: Shown<T>[],
  sort: MovieSort,
): Shown<T>[] {
  const { compareTitles } = useFormats();
  const allRatings = useShelf('ratings');
  const ratings = sort === 'score' ? allRatings : undefined;

  return useMemo(() => {
    const scores = new Map(
      ratings?.map(({ entry }) => [entry.movie.id, entry.score]),
    );
    const order = movieOrder(sort, compareTitles, ({ movie }) =>
      scores.get(movie.id),
    );
    return [...rows].sort((a, b) => order(a.entry, b.entry));
  }, [rows, sort, ratings, compareTitles]);
}
