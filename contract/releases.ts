import { z } from 'zod';
import { countrySchema } from './locale';
import { tmdbIdSchema } from './movie';
import { daySchema, instantSchema } from './time';

export const MAX_RELEASE_LOOKUPS = 90;

/** `general` is a release somewhere, for a country with no cinema date. */
export const releaseSchema = z.object({
  kind: z.enum(['cinema', 'digital', 'disc', 'general']),
  day: daySchema,
});
export type Release = z.infer<typeof releaseSchema>;
export type ReleaseKind = Release['kind'];

/** One country's releases, by TMDB id. */
export const releasesByFilmSchema = z.record(
  z.string(),
  z.array(releaseSchema),
);
export type ReleasesByFilm = z.infer<typeof releasesByFilmSchema>;

export const releaseDatesRequestSchema = z.object({
  tmdbIds: z.array(tmdbIdSchema).min(1).max(MAX_RELEASE_LOOKUPS),
  country: countrySchema,
  /** An earlier reply's `checkedAt`, to get only the films changed since. */
  changedSince: instantSchema.nullish(),
});

export const releaseDatesReplySchema = z.object({
  films: releasesByFilmSchema,
  checkedAt: instantSchema,
});
