import { z } from 'zod';
import { movieIdSchema, movieSummarySchema } from './movie';
import { instantSchema } from './time';

export const MAX_CHECK_IN_MESSAGE_LENGTH = 280;

export const checkInRequestSchema = z.object({
  movieId: movieIdSchema,
  message: z.string().trim().max(MAX_CHECK_IN_MESSAGE_LENGTH),
});

/** Active until `expiresAt`. Cancelling deletes it. */
export const checkInSchema = z.object({
  movie: movieSummarySchema,
  message: z.string(),
  startedAt: instantSchema,
  expiresAt: instantSchema,
});
export type CheckIn = z.infer<typeof checkInSchema>;
