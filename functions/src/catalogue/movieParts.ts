import { z } from 'zod';
import type { Cached } from '../../../contract/catalogue';
import { type Review, reviewSchema } from '../../../contract/movie';
import { DAY } from '../../../contract/time';
import { type CriticsPage, criticsPageSchema } from '../sources/rottenTomatoes';
import { type Audience, tmdbLocale } from '../sources/tmdb/client';
import {
  type MovieDetails,
  movieDetailsSchema,
} from '../sources/tmdb/detailsReply';
import {
  type MovieBasics,
  movieBasicsSchema,
} from '../sources/trakt/catalogue';
import {
  type MovieScores,
  movieScoresSchema,
} from '../sources/trakt/scoresReply';
import { readThrough } from './cache';
import type { CatalogueSources } from './catalogueSources';

// Each source's part of a movie is cached by itself. One that fails leaves the
// others alone, and all languages share the parts that come from Trakt.

const MAX_AGE_MS = DAY;

/** For a part that no source could have, which is not a gap to try again. */
function nothingToLoad<Data>(data: Data): Cached<Data> {
  return { data, stale: false, freshForMs: MAX_AGE_MS };
}

export function basicsOf(
  { db, trakt }: CatalogueSources,
  movieId: string,
): Promise<Cached<MovieBasics>> {
  return readThrough(db, {
    key: ['basics', movieId],
    schema: movieBasicsSchema,
    maxAgeMs: MAX_AGE_MS,
    load: () => trakt.basics(movieId),
  });
}

export function scoresOf(
  { db, trakt }: CatalogueSources,
  movieId: string,
): Promise<Cached<MovieScores>> {
  return readThrough(db, {
    key: ['scores', movieId],
    schema: movieScoresSchema,
    maxAgeMs: MAX_AGE_MS,
    load: () => trakt.scores(movieId),
  });
}

export async function detailsOf(
  { db, tmdb }: CatalogueSources,
  tmdbId: number | null,
  audience: Audience,
): Promise<Cached<MovieDetails | null>> {
  if (!tmdbId) {
    return nothingToLoad(null);
  }
  return readThrough(db, {
    key: ['details', tmdbId, tmdbLocale(audience)],
    schema: movieDetailsSchema,
    maxAgeMs: MAX_AGE_MS,
    load: () => tmdb.details(tmdbId, audience),
  });
}

export async function criticsPageOf(
  { db, critics }: CatalogueSources,
  movie: MovieBasics,
): Promise<Cached<CriticsPage | null>> {
  if (!critics) {
    return nothingToLoad(null);
  }
  return readThrough(db, {
    key: ['criticsPage', movie.summary.id],
    schema: criticsPageSchema.nullable(),
    maxAgeMs: MAX_AGE_MS,
    load: () => critics.findPage(movie),
  });
}

export async function reviewsOn(
  { db, critics }: CatalogueSources,
  page: CriticsPage | null,
): Promise<Cached<Review[]>> {
  if (!critics || !page) {
    return nothingToLoad([]);
  }
  return readThrough(db, {
    key: ['reviews', page.id],
    schema: z.array(reviewSchema),
    maxAgeMs: MAX_AGE_MS,
    load: () => critics.topReviews(page),
  });
}
