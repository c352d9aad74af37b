import { Hono } from 'hono';
import { STAND_IN_CREDENTIALS } from '../credentials';
import { accountRoutes } from './account/routes';
import type { TraktWorld } from './account/world';
import { traktCatalogueRoutes } from './catalogueRoutes';

export function traktRoutes(world: TraktWorld): Hono {
  const app = new Hono();

  app.use(async (c, next) => {
    if (!c.req.header('User-Agent')?.startsWith('Reeltally/')) {
      return c.html('<h1>Blocked</h1>', 403);
    }
    if (
      c.req.header('trakt-api-key') !== STAND_IN_CREDENTIALS.traktClientId ||
      c.req.header('trakt-api-version') !== '2'
    ) {
      return c.body(null, 403);
    }
    if (c.req.header('Content-Type') !== 'application/json') {
      return c.body(null, 412);
    }
    const authorization = c.req.header('Authorization');
    const expiresAt = world.grantBehind(authorization)?.expiresAt ?? 0;
    if (authorization && expiresAt <= world.now()) {
      return c.text('Unauthorized', 401);
    }
    return next();
  });

  app.route('/', traktCatalogueRoutes(world.catalogue));
  app.route('/', accountRoutes(world));
  return app;
}
