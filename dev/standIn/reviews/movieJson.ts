import type { Film, Review, Scores } from '../catalogue/film';
import { rottenTomatoesPage } from '../catalogue/links';
import { FRESH_THRESHOLD } from '../catalogue/samplePress';

/** Added to a Trakt id, so that only this service's own ids work here. */
export const MOVIE_ID_OFFSET = 7_000_000_000;

export function movieJson(film: Film): object {
  return {
    id: film.traktId + MOVIE_ID_OFFSET,
    title: film.title,
    year: film.year ?? '',
    runtime: film.runtimeMin || '',
    critics_consensus: film.consensus ?? '',
    ratings: ratingsJson(film.scores),
    release_dates: film.released ? { theater: film.released } : {},
    alternate_ids: { imdb: film.imdbId?.replace('tt', '') },
    links: { alternate: rottenTomatoesPage(film) },
  };
}

export function reviewJson({ fresh, url, ...review }: Review): object {
  return {
    ...review,
    freshness: fresh ? 'fresh' : 'rotten',
    links: url ? { review: url } : {},
  };
}

function ratingsJson({ critics, audience }: Scores): object {
  return {
    critics_score: critics ?? -1,
    audience_score: audience ?? 0,
    ...(critics !== null && {
      critics_rating: critics >= FRESH_THRESHOLD ? 'Fresh' : 'Rotten',
    }),
    ...(audience !== null && {
      audience_rating: audience >= FRESH_THRESHOLD ? 'Upright' : 'Spilled',
    }),
  };
}
