import { z } from 'zod';
import { daySchema } from './time';

/** A movie's id is its Trakt id. */
export const movieIdSchema = z.string().regex(/^[1-9]\d{0,11}$/);
export const tmdbIdSchema = z.number().int().positive();
export const webAddressSchema = z
  .string()
  .max(2000)
  .regex(/^https?:\/\/\S+$/i);

/** Enough to draw a movie in any row, without a further call. */
export const movieSummarySchema = z.object({
  id: movieIdSchema,
  tmdbId: tmdbIdSchema.nullable(),
  title: z.string().min(1).max(1000),
  year: z.number().int().nullable(),
  releaseDate: daySchema.nullable(),
  posterUrl: webAddressSchema.nullable(),
  /** Out of 10: Trakt's score, or TMDB's in the sections that it supplies. */
  score: z.number().nullable(),
});
export type MovieSummary = z.infer<typeof movieSummarySchema>;

/** In the order that the ratings strip shows them. */
export const SCORE_SOURCES = [
  'tracking',
  'tmdb',
  'criticsAgg',
  'audienceAgg',
  'imdb',
  'metascore',
] as const;
export type ScoreSource = (typeof SCORE_SOURCES)[number];

const scoreSchema = z.object({
  value: z.number(),
  votes: z.number().nullable(),
});
export type Score = z.infer<typeof scoreSchema>;

export const scoresSchema = z.record(
  z.enum(SCORE_SOURCES),
  scoreSchema.nullable(),
);
export type Scores = z.infer<typeof scoresSchema>;

const castMemberSchema = z.object({
  name: z.string(),
  character: z.string().nullable(),
  photoUrl: webAddressSchema.nullable(),
});
export type CastMember = z.infer<typeof castMemberSchema>;

export const movieSchema = movieSummarySchema.extend({
  imdbId: z.string().nullable(),
  runtimeMin: z.number().nullable(),
  genres: z.array(z.string()),
  synopsis: z.string().nullable(),
  directors: z.array(z.string()),
  cast: z.array(castMemberSchema),
  backdropUrl: webAddressSchema.nullable(),
  scores: scoresSchema,
  consensus: z.string().nullable(),
  criticsPageUrl: webAddressSchema.nullable(),
});
export type Movie = z.infer<typeof movieSchema>;

export const trailerSchema = z.object({
  videoKey: z.string().regex(/^[\w-]{1,64}$/),
  name: z.string(),
  language: z.string(),
});
export type Trailer = z.infer<typeof trailerSchema>;

export const reviewSchema = z.object({
  critic: z.string().nullable(),
  outlet: z.string().nullable(),
  fresh: z.boolean().nullable(),
  quote: z.string(),
  url: webAddressSchema.nullable(),
  date: daySchema.nullable(),
});
export type Review = z.infer<typeof reviewSchema>;
