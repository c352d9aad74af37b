import { z } from 'zod';
import { type MovieSummary, tmdbIdSchema } from '../../../../contract/movie';
import { daySchema } from '../../../../contract/time';
import type { TraktConfig } from '../../config';
import { goodRows, orNull, positiveOrNull, textOrNull } from '../replies';

const imagesSchema = goodRows(z.string().regex(/^\S{1,1000}$/)).catch([]);

export const traktMovieSchema = z.object({
  ids: z.object({
    trakt: z.number().int().positive(),
    tmdb: orNull(tmdbIdSchema),
    imdb: textOrNull,
  }),
  title: z.string().min(1).max(1000),
  year: orNull(z.number().int().positive()),
  released: orNull(daySchema),
  runtime: positiveOrNull,
  overview: textOrNull,
  rating: positiveOrNull,
  images: orNull(z.object({ poster: imagesSchema, fanart: imagesSchema })),
});
export type TraktMovie = z.infer<typeof traktMovieSchema>;

export function traktImageUrl(
  addresses: string[] | undefined,
  config: TraktConfig,
): string | null {
  return addresses?.[0] ? `${config.imageScheme}://${addresses[0]}` : null;
}

export function toMovieSummary(
  movie: TraktMovie,
  config: TraktConfig,
): MovieSummary {
  return {
    id: String(movie.ids.trakt),
    tmdbId: movie.ids.tmdb,
    title: movie.title,
    year: movie.year,
    releaseDate: movie.released,
    posterUrl: traktImageUrl(movie.images?.poster, config),
    score: movie.rating,
  };
}
