import { Hono } from 'hono';
import { appStoreRoutes } from './appStore';
import { googleOAuthRoutes, type AccessTokens } from './googleOAuth';
import { googlePlayRoutes } from './googlePlay';
import type { Purchases } from './purchase';
import { tillRoutes } from './till';

/** Both stores' server APIs, answering for what their shared till has sold. */
export function storesRoutes(): Hono {
  const purchases: Purchases = new Map();
  const accessTokens: AccessTokens = new Map();

  const app = new Hono();
  app.route('/till', tillRoutes(purchases));
  app.route('/apple', appStoreRoutes(purchases, 'Production'));
  app.route('/apple-sandbox', appStoreRoutes(purchases, 'Sandbox'));
  app.route('/google-oauth', googleOAuthRoutes(accessTokens));
  app.route('/google', googlePlayRoutes(purchases, accessTokens));
  return app;
}
