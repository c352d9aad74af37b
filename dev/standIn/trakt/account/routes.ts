import { createHash } from 'node:crypto';
import { Hono } from 'hono';
import { z } from 'zod';
import { SECOND, utcDay } from '../../../../contract/time';
import { isReleasedBy } from '../../catalogue/film';
import { iso, postedMovie, type SignedIn } from './json';
import { listRoutes } from './listRoutes';
import { syncRoutes } from './syncRoutes';
import type { TraktWorld } from './world';

/** The routes that need a user's token. */
export function accountRoutes(world: TraktWorld): Hono<SignedIn> {
  const app = new Hono<SignedIn>();

  app.use(async (c, next) => {
    const account = world.grantBehind(c.req.header('Authorization'))?.account;
    if (!account) {
      return c.text('Unauthorized', 401);
    }
    if (c.req.method !== 'GET') {
      if (world.now() - account.lastWriteAt < SECOND) {
        return c.body(null, 429, { 'Retry-After': '1' });
      }
      account.lastWriteAt = world.now();
    }
    c.set('account', account);
    c.set('catalogue', world.catalogue);
    return next();
  });

  app.route('/sync', syncRoutes());
  app.route('/users/me/lists', listRoutes());

  app.get('/users/settings', c => {
    const { username, isVip, limits } = c.var.account;
    const uuid = createHash('sha1').update(username).digest('hex');
    return c.json({
      user: {
        username,
        private: false,
        vip: isVip,
        ids: { slug: username, uuid },
      },
      limits: {
        list: { count: limits.lists, item_count: limits.listItems },
        watchlist: { item_count: limits.watchlist },
        collection: { item_count: limits.collection },
      },
    });
  });

  app.post('/checkin', async c => {
    const { movie } = z
      .object({ movie: postedMovie })
      .parse(await c.req.json());
    const film = world.catalogue.byTraktId(movie.ids.trakt);
    const active = c.var.account.activeCheckIn();
    if (!film) {
      return c.body(null, 404);
    }
    if (!isReleasedBy(film, utcDay(world.now()))) {
      return c.body(null, 422);
    }
    return active
      ? c.json({ expires_at: iso(active.expiresAt) }, 409)
      : c.json({ watched_at: iso(c.var.account.checkIn(film)), movie }, 201);
  });

  app.delete('/checkin', c => {
    c.var.account.cancelCheckIn();
    return c.body(null, 204);
  });

  return app;
}
