import type { Rating } from '../contract/library';
import type { MovieSummary } from '../contract/movie';
import type { Change } from '../contract/sync';
import type { Film } from '../dev/standIn/catalogue/film';

export function aMovie(id: number, title = `Movie ${id}`): MovieSummary {
  return {
    id: String(id),
    tmdbId: id,
    title,
    year: 2020,
    releaseDate: null,
    posterUrl: null,
    score: null,
  };
}

/** A stand-in film as the app knows it. */
export function movieOf(film: Film): MovieSummary {
  return {
    ...aMovie(film.traktId, film.title),
    tmdbId: film.tmdbId,
    year: film.year,
  };
}

export function aRating(
  movie: MovieSummary,
  score: number,
  ratedAt = Date.now(),
): Rating {
  return { kind: 'rating', movie, score, ratedAt };
}

export function aChange(
  entry: Change['entry'],
  fields: Partial<Change> = {},
): Change {
  return {
    action: 'save',
    entry,
    sequence: 1,
    tappedAt: Date.now(),
    seenRevision: 0,
    ...fields,
  };
}
