import { z } from 'zod';
import {
  type Score,
  scoresSchema,
  webAddressSchema,
} from '../../../../contract/movie';
import { orNull, positiveOrNull, textOrNull } from '../replies';

export const movieScoresSchema = z.object({
  scores: scoresSchema,
  criticsPageUrl: webAddressSchema.nullable(),
});
export type MovieScores = z.infer<typeof movieScoresSchema>;

const scoreBlock = orNull(
  z
    .object({ rating: z.number().positive(), votes: positiveOrNull })
    .transform(({ rating, votes }) => ({ value: rating, votes })),
);

const tomatoesBlock = z.object({
  rating: orNull(z.number().min(0)),
  state: textOrNull,
  user_rating: orNull(z.number().min(0)),
  user_state: textOrNull,
  link: orNull(webAddressSchema),
});

/** Some films truly score 0%. Those come with a verdict; "no score" does not. */
function percentage(
  value: number | null | undefined,
  verdict: string | null | undefined,
): Score | null {
  return value || (value === 0 && verdict) ? { value, votes: null } : null;
}

export const scoresReplySchema: z.ZodType<MovieScores> = z
  .object({
    trakt: scoreBlock,
    tmdb: scoreBlock,
    imdb: scoreBlock,
    metascore: scoreBlock,
    rotten_tomatoes: orNull(tomatoesBlock),
  })
  .transform(({ trakt, tmdb, imdb, metascore, rotten_tomatoes: tomatoes }) => ({
    scores: {
      tracking: trakt,
      tmdb,
      criticsAgg: percentage(tomatoes?.rating, tomatoes?.state),
      audienceAgg: percentage(tomatoes?.user_rating, tomatoes?.user_state),
      imdb,
      metascore,
    },
    criticsPageUrl: tomatoes?.link ?? null,
  }));
