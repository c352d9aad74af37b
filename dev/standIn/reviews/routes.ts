import { Hono } from 'hono';
import { z } from 'zod';
import type { Catalogue } from '../catalogue/catalogue';
import { STAND_IN_CREDENTIALS } from '../credentials';
import { MOVIE_ID_OFFSET, movieJson, reviewJson } from './movieJson';

const NO_SUCH_MOVIE = { error: 'Could not find a movie with the specified id' };

const reviewsQuery = z.object({
  review_type: z.enum(['top_critic', 'all', 'dvd']).default('top_critic'),
  page_limit: z.coerce.number().int().min(1).max(50).default(20),
  page: z.coerce.number().int().min(1).default(1),
});

/** Stands in for Rotten Tomatoes' v1.0 API. */
export function reviewsRoutes(catalogue: Catalogue): Hono {
  const app = new Hono();

  app.use(async (c, next) =>
    c.req.query('apikey') === STAND_IN_CREDENTIALS.reviewsKey
      ? next()
      : c.json({ error: 'Account Inactive' }, 403),
  );

  app.get('/movie_alias.json', c => {
    const film =
      c.req.query('type') === 'imdb' &&
      catalogue.byImdbId(`tt${c.req.query('id')}`);
    // A miss is a 200, so callers have to look for `error` in every reply.
    return c.json(film ? movieJson(film) : NO_SUCH_MOVIE);
  });

  app.get('/movies/:id/reviews.json', c => {
    const film = catalogue.byTraktId(
      Number(c.req.param('id')) - MOVIE_ID_OFFSET,
    );
    if (!film) {
      return c.json(NO_SUCH_MOVIE, 404);
    }
    const query = reviewsQuery.safeParse(c.req.query());
    if (!query.success) {
      return c.json({ error: z.prettifyError(query.error) }, 400);
    }

    const { review_type: type, page_limit: limit, page } = query.data;
    const reviews = type === 'dvd' ? [] : film.reviews;
    const hasMore = page * limit < reviews.length;
    return c.json({
      total: reviews.length,
      reviews: reviews.slice((page - 1) * limit, page * limit).map(reviewJson),
      links: {
        self: pageLink(c.req.url, page),
        ...(hasMore && { next: pageLink(c.req.url, page + 1) }),
      },
    });
  });

  return app;
}

function pageLink(requestUrl: string, page: number): string {
  const url = new URL(requestUrl);
  url.searchParams.delete('apikey');
  url.searchParams.set('page', String(page));
  return url.href;
}
