import { useDeferredValue, useMemo, useState } from 'react';
import type { Rating } from '../../../contract/library';
import { filterByTitle, type MovieSort } from '../../modules/library/arrange';
import type { Shown } from '../../modules/library/overlay';
import {
  type RatingStats,
  ratingStats,
} from '../../modules/ratings/ratingStats';
import { useShelf } from '../library/useShelf';
import { useSortedMovies } from '../library/useSortedMovies';

interface RatingsView {
  /** Of all the ratings, whatever the filters. */
  stats: RatingStats;
  rows: Shown<Rating>[];
  sort: MovieSort;
  setSort(sort: MovieSort): void;
  title: string;
  setTitle(title: string): void;
  score: number | null;
  setScore(score: number | null): void;
  clearFilters(): void;
}

export function useRatingsView(): RatingsView {
  const [sort, setSort] = useState<MovieSort>('date');
  const [title, setTitle] = useState('');
  const [score, setScore] = useState<number | null>(null);

  const ratings = useShelf('ratings');
  const sorted = useSortedMovies(ratings, sort);
  const stats = useMemo(() => ratingStats(ratings), [ratings]);
  // Typing shows at once, and a long list follows when it is ready.
  const typed = useDeferredValue(title);
  const rows = useMemo(
    () =>
      filterByTitle(sorted, typed).filter(
        ({ entry }) => !score || entry.score === score,
      ),
    [sorted, typed, score],
  );

  function clearFilters(): void {
    setTitle('');
    setScore(null);
  }

  return {
    stats,
    rows,
    sort,
    setSort,
    title,
    setTitle,
    score,
    setScore,
    clearFilters,
  };
}
