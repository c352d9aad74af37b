import { Hono, type Context } from 'hono';
import type { Catalogue } from '../catalogue/catalogue';
import type { Film } from '../catalogue/film';
import { traktMovieJson } from './movieJson';
import { allRatingsJson, communityRatingsJson } from './movieRatingsJson';
import { searchBroadly, searchExactly } from './movieSearch';
import { pagedJson } from './paging';

const WATCHERS_PER_POPULARITY_POINT = 53;
const TOP_WEEKEND_REVENUE = 48_300_000;

// Real scores are too large to be safe integers, which a strict parser refuses.
const SEARCH_SCORE = 2 ** 59;

/** The Trakt routes that need no account. */
export function traktCatalogueRoutes(catalogue: Catalogue): Hono {
  const app = new Hono();

  function findByAnyId(id: string): Film | undefined {
    if (/^tt\d+$/.test(id)) {
      return catalogue.byImdbId(id);
    }
    return (
      catalogue.byTraktId(Number(id)) ??
      catalogue.searchable().find(film => film.slug === id)
    );
  }

  app.get('/movies/trending', c =>
    pagedJson(c, catalogue.trending(), film => ({
      watchers: Math.round(film.popularity * WATCHERS_PER_POPULARITY_POINT),
      movie: movieJson(c, film),
    })),
  );

  app.get('/movies/boxoffice', c =>
    c.json(
      catalogue.boxOffice().map((film, index) => ({
        revenue: Math.round(TOP_WEEKEND_REVENUE / (index + 1)),
        movie: movieJson(c, film),
      })),
    ),
  );

  app.get('/movies/:id', c => {
    const film = findByAnyId(c.req.param('id'));
    return film ? c.json(movieJson(c, film)) : c.body(null, 404);
  });

  app.get('/movies/:id/ratings', c => {
    const film = findByAnyId(c.req.param('id'));
    if (!film) {
      return c.body(null, 404);
    }
    return c.json(
      isExtended(c, 'all') ? allRatingsJson(film) : communityRatingsJson(film),
    );
  });

  app.get('/search/movie', c => {
    const query = c.req.query('query') ?? '';
    // Trakt's broad search sends full movies whether or not they were asked for.
    return searchReply(c, searchBroadly(catalogue.searchable(), query), true);
  });

  app.get('/search/movie/exact', c => {
    const query = c.req.query('query') ?? '';
    return searchReply(c, searchExactly(catalogue.searchable(), query));
  });

  app.get('/search/tmdb/:id', c => {
    const film = catalogue.byTmdbId(Number(c.req.param('id')));
    const types = (c.req.query('type') ?? 'movie').split(',');
    return searchReply(c, film && types.includes('movie') ? [film] : []);
  });

  return app;
}

function isExtended(c: Context, level: string): boolean {
  return (c.req.query('extended') ?? '').split(',').includes(level);
}

function asksForFull(c: Context): boolean {
  return isExtended(c, 'full') || isExtended(c, 'images');
}

function movieJson(
  c: Context,
  film: Film,
  full: boolean = asksForFull(c),
): object {
  return traktMovieJson(film, { full, origin: new URL(c.req.url).origin });
}

function searchReply(
  c: Context,
  films: Film[],
  full: boolean = asksForFull(c),
): Response {
  const reply = pagedJson(c, films, film => ({
    type: 'movie',
    score: SEARCH_SCORE,
    movie: movieJson(c, film, full),
  }));
  // Unlike Trakt's other empty sets, an empty search counts as one page.
  if (films.length === 0) {
    reply.headers.set('X-Pagination-Page-Count', '1');
  }
  return reply;
}
