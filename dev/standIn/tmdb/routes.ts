import { Hono, type Context } from 'hono';
import { z } from 'zod';
import type { Catalogue } from '../catalogue/catalogue';
import { STAND_IN_CREDENTIALS } from '../credentials';
import { appendsJson } from './appendsJson';
import { discover } from './discover';
import { tmdbError } from './errors';
import { languageOf, movieDetailsJson, movieRowJson } from './movieJson';

const PAGE_SIZE = 20;
const MAX_APPENDS = 20;

const pageNumber = z.coerce.number().int().min(1).max(500).default(1);
const releaseWindow = z.object({
  'release_date.gte': z.iso.date().optional(),
  'release_date.lte': z.iso.date().optional(),
});

/** Stands in for `https://api.themoviedb.org/3`. */
export function tmdbRoutes(catalogue: Catalogue): Hono {
  const app = new Hono();

  app.use(async (c, next) =>
    c.req.header('Authorization') === `Bearer ${STAND_IN_CREDENTIALS.tmdbToken}`
      ? next()
      : tmdbError(c, 'badKey'),
  );

  app.get('/movie/:id', c => {
    const appends = c.req.query('append_to_response')?.split(',') ?? [];
    if (appends.length > MAX_APPENDS) {
      return tmdbError(c, 'tooManyAppends');
    }
    const film = catalogue.byTmdbId(Number(c.req.param('id')));
    if (!film) {
      return tmdbError(c, 'notFound');
    }
    return c.json({
      ...movieDetailsJson(film, locale(c)),
      ...appendsJson(film, appends, videoLanguages(c)),
    });
  });

  app.get('/discover/movie', c => {
    const { data: page } = pageNumber.safeParse(c.req.query('page'));
    if (!page) {
      return tmdbError(c, 'badPage');
    }
    const { data: dates } = releaseWindow.safeParse(c.req.query());
    if (!dates) {
      return tmdbError(c, 'badDate');
    }

    const found = discover(catalogue.films(), {
      region: c.req.query('region'),
      types: c.req.query('with_release_type'),
      from: dates['release_date.gte'],
      to: dates['release_date.lte'],
    });
    return c.json({
      page,
      results: found
        .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
        .map(({ film, releaseDate }) =>
          movieRowJson(film, locale(c), releaseDate),
        ),
      total_pages: Math.max(1, Math.ceil(found.length / PAGE_SIZE)),
      total_results: found.length,
    });
  });

  return app;
}

function locale(c: Context): string {
  return c.req.query('language') ?? 'en-US';
}

function videoLanguages(c: Context): string[] {
  const wanted = c.req.query('include_video_language') ?? languageOf(locale(c));
  return wanted?.split(',') ?? [];
}
