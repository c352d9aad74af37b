import { randomBytes } from 'node:crypto';
import { Hono } from 'hono';
import { z } from 'zod';
import { isAcceptableJwt } from './tokens';

const JWT_BEARER_GRANT = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REAL_TOKEN_URL = 'https://oauth2.googleapis.com/token';
const TOKEN_LIFE_SECONDS = 3599;

/** When each issued access token expires, in epoch milliseconds. */
export type AccessTokens = Map<string, number>;

/** Stands in for Google's exchange of a service account's JWT for a token. */
export function googleOAuthRoutes(accessTokens: AccessTokens): Hono {
  const app = new Hono();

  app.post('/token', async c => {
    const form = await c.req.parseBody();
    if (form.grant_type !== JWT_BEARER_GRANT) {
      return c.json({ error: 'unsupported_grant_type' }, 400);
    }
    if (!isAcceptableJwt(String(form.assertion), assertionJwt(c.req.path))) {
      return c.json(
        { error: 'invalid_grant', error_description: 'Invalid JWT.' },
        400,
      );
    }
    const token = randomBytes(32).toString('base64url');
    accessTokens.set(token, Date.now() + TOKEN_LIFE_SECONDS * 1000);
    return c.json({
      access_token: token,
      expires_in: TOKEN_LIFE_SECONDS,
      token_type: 'Bearer',
    });
  });

  return app;
}

function assertionJwt(ownPath: string): z.ZodType {
  return z.object({
    header: z.object({ alg: z.literal('RS256') }),
    payload: z.object({
      iss: z.string().includes('@'),
      scope: z
        .string()
        .refine(scope => scope.split(' ').includes(PUBLISHER_SCOPE)),
      // The audience is the endpoint's address, whose host a proxy may change.
      aud: z
        .string()
        .refine(aud => aud === REAL_TOKEN_URL || aud.endsWith(ownPath)),
    }),
  });
}
