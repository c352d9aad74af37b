import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import { utcDay } from '../../contract/time';
import { accountPages } from './accountPages';
import { artworkRoutes } from './artwork/routes';
import { createCatalogue } from './catalogue/catalogue';
import { Controls } from './controls';
import { reviewsRoutes } from './reviews/routes';
import { showtimesRoutes } from './showtimes/routes';
import { storesRoutes } from './stores/routes';
import { tmdbRoutes } from './tmdb/routes';
import { Traffic } from './traffic';
import { TraktWorld } from './trakt/account/world';
import { traktAuthRoutes } from './trakt/authRoutes';
import { traktRoutes } from './trakt/routes';

export interface StandIn {
  app: Hono;
  world: TraktWorld;
  traffic: Traffic;
}

/** One server in place of every outside service, each under a path of its own. */
export function createStandIn(now: () => number = Date.now): StandIn {
  const catalogue = createCatalogue(utcDay(now()));
  const world = new TraktWorld(catalogue, now);
  const traffic = new Traffic(world);
  const controls = new Controls(world, traffic);
  const app = new Hono();

  // The preview calls the controls and the till from a port of its own.
  app.use(
    cors({
      origin: origin =>
        origin.startsWith('http://127.0.0.1:') ? origin : null,
    }),
  );
  app.onError((error, c) => {
    if (error instanceof HTTPException) {
      return error.getResponse();
    }
    return c.text(error.message, error instanceof z.ZodError ? 422 : 500);
  });

  app.route('/', accountPages(world));
  app.route('/artwork', artworkRoutes(catalogue));
  app.post('/control/:name', async c => {
    const control = controls[c.req.param('name') as keyof Controls];
    return c.json(Reflect.apply(control, controls, await c.req.json()) ?? null);
  });

  app.use(traffic.middleware);
  app.route('/trakt', traktRoutes(world));
  app.route('/trakt-auth', traktAuthRoutes(world));
  app.route('/tmdb', tmdbRoutes(catalogue));
  app.route('/reviews', reviewsRoutes(catalogue));
  app.route('/showtimes', showtimesRoutes(catalogue));
  app.route('/stores', storesRoutes());

  return { app, world, traffic };
}
