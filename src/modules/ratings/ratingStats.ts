import type { Rating } from '../../../contract/library';
import type { Shown } from '../library/overlay';

export const SCORES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;
export type UserScore = (typeof SCORES)[number];

export interface RatingStats {
  count: number;
  average: number;
  histogram: { score: UserScore; count: number }[];
}

export function ratingStats(ratings: Shown<Rating>[]): RatingStats {
  const counts = new Map<number, number>();
  let total = 0;
  for (const { entry } of ratings) {
    counts.set(entry.score, (counts.get(entry.score) ?? 0) + 1);
    total += entry.score;
  }
  return {
    count: ratings.length,
    average: ratings.length > 0 ? total / ratings.length : 0,
    histogram: SCORES.map(score => ({ score, count: counts.get(score) ?? 0 })),
  };
}
