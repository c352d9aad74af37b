import { z } from 'zod';
import { countrySchema, languageSchema } from './locale';
import { movieIdSchema, movieSummarySchema } from './movie';

export const PAGE_SIZE = 20;
/** TMDB serves no page beyond this one. */
export const LAST_PAGE = 500;
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

export const SECTIONS = [
  'trending',
  'boxOffice',
  'openings',
  'comingSoon',
  'discReleases',
] as const;
export type Section = (typeof SECTIONS)[number];

const pageNumberSchema = z.number().int().min(1).max(LAST_PAGE);

export const sectionRequestSchema = z.object({
  section: z.enum(SECTIONS),
  page: pageNumberSchema,
  country: countrySchema,
  language: languageSchema,
});

export const searchRequestSchema = z.object({
  query: z.string().trim().min(MIN_QUERY_LENGTH).max(MAX_QUERY_LENGTH),
  page: pageNumberSchema,
  language: languageSchema,
});

export const movieRequestSchema = z.object({
  movieId: movieIdSchema,
  language: languageSchema,
  country: countrySchema,
});

export const moviePageSchema = z.object({
  movies: z.array(movieSummarySchema),
  hasMore: z.boolean(),
});
export type MoviePage = z.infer<typeof moviePageSchema>;

/** A catalogue reply, with how long the phone may use it without asking again. */
export interface Cached<Data> {
  data: Data;
  /** The source failed, so this is an older copy. */
  stale: boolean;
  freshForMs: number;
}

export function cachedSchema<Data>(
  data: z.ZodType<Data>,
): z.ZodType<Cached<Data>> {
  return z.object({ data, stale: z.boolean(), freshForMs: z.number() });
}
