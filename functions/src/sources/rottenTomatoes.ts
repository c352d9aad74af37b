import { z } from 'zod';
import { type Review, webAddressSchema } from '../../../contract/movie';
import { foldText } from '../../../contract/text';
import { daySchema } from '../../../contract/time';
import type { KeyedServiceConfig } from '../config';
import type { HttpFactory } from './http';
import {
  goodRows,
  orNull,
  parseReply,
  positiveOrNull,
  textOrNull,
} from './replies';
import type { MovieBasics } from './trakt/catalogue';

const MAX_REVIEWS = 50;

export const criticsPageSchema = z.object({
  id: z.string(),
  consensus: z.string().nullable(),
});
export type CriticsPage = z.infer<typeof criticsPageSchema>;

export interface RottenTomatoes {
  findPage(movie: MovieBasics): Promise<CriticsPage | null>;
  topReviews(page: CriticsPage): Promise<Review[]>;
}

const matchSchema = z.object({
  id: z.coerce.string().regex(/^\d+$/),
  title: z.string(),
  year: positiveOrNull,
  critics_consensus: textOrNull,
});

// Faults also arrive as an `error` under a 200, so only this one is a miss.
const missSchema = z
  .object({ error: z.string().regex(/could not find/i) })
  .transform(() => null);

const reviewsReplySchema = z.object({
  reviews: goodRows(
    z.object({
      critic: textOrNull,
      publication: textOrNull,
      quote: z.string().trim().min(1),
      date: orNull(daySchema),
      freshness: orNull(z.enum(['fresh', 'rotten'])),
      links: orNull(z.object({ review: webAddressSchema })),
    }),
  ),
});

/** A look-up by IMDb id sometimes answers with another film. */
function isSameFilm(
  match: z.infer<typeof matchSchema>,
  { summary }: MovieBasics,
): boolean {
  const theirs = foldText(match.title);
  const ours = foldText(summary.title);
  const yearsApart =
    match.year && summary.year ? Math.abs(match.year - summary.year) : 0;
  return yearsApart <= 1 && (theirs.includes(ours) || ours.includes(theirs));
}

export function createRottenTomatoes(
  config: KeyedServiceConfig,
  http: HttpFactory,
): RottenTomatoes {
  const api = http({ baseURL: config.apiUrl, params: { apikey: config.key } });

  return {
    async findPage(movie) {
      if (!movie.imdbId) {
        return null;
      }
      const params = { type: 'imdb', id: movie.imdbId.replace(/^tt/, '') };
      const { data } = await api.get('/movie_alias.json', { params });
      const match = parseReply(matchSchema.or(missSchema), data);
      return match && isSameFilm(match, movie)
        ? { id: match.id, consensus: match.critics_consensus }
        : null;
    },

    async topReviews(page) {
      const { data } = await api.get(`/movies/${page.id}/reviews.json`, {
        params: { review_type: 'top_critic', page_limit: MAX_REVIEWS },
      });
      return parseReply(reviewsReplySchema, data).reviews.map(review => ({
        critic: review.critic,
        outlet: review.publication,
        fresh: review.freshness && review.freshness === 'fresh',
        quote: review.quote,
        url: review.links?.review ?? null,
        date: review.date,
      }));
    },
  };
}
