import { createHash, randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { html } from 'hono/html';
import { z } from 'zod';
import { STAND_IN_CREDENTIALS } from '../credentials';
import { page } from '../page';
import type { TraktAccount } from './account/account';
import { TEST_LOGINS } from './account/testLogins';
import { TOKEN_LIFETIME_SECONDS, type TraktWorld } from './account/world';

const client = z.object({
  client_id: z.literal(STAND_IN_CREDENTIALS.traktClientId),
  redirect_uri: z.url(),
});

const authorizeQuery = client.extend({
  response_type: z.literal('code'),
  state: z.string(),
  code_challenge: z.string(),
  code_challenge_method: z.literal('S256'),
  /** The stand-in's own: who signs in, or `deny`. */
  login: z.string().optional(),
});
type Authorization = z.infer<typeof authorizeQuery> & { account: TraktAccount };

const tokenRequest = z.discriminatedUnion('grant_type', [
  client.extend({
    grant_type: z.literal('authorization_code'),
    code: z.string(),
    code_verifier: z.string().min(43).max(128),
  }),
  client.extend({
    grant_type: z.literal('refresh_token'),
    refresh_token: z.string(),
  }),
]);

export function traktAuthRoutes(world: TraktWorld): Hono {
  const app = new Hono();
  const byCode = new Map<string, Authorization>();

  /** A code and a refresh token each work once. */
  function redeem(
    request: z.infer<typeof tokenRequest>,
  ): TraktAccount | undefined {
    if (request.grant_type === 'refresh_token') {
      const grant = world.byRefreshToken.get(request.refresh_token);
      world.byRefreshToken.delete(request.refresh_token);
      return grant?.account;
    }
    const authorization = byCode.get(request.code);
    byCode.delete(request.code);
    const challenge = createHash('sha256').update(request.code_verifier);
    return authorization?.code_challenge === challenge.digest('base64url') &&
      authorization.redirect_uri === request.redirect_uri
      ? authorization.account
      : undefined;
  }

  app.get('/oauth/authorize', c => {
    const query = authorizeQuery.parse(c.req.query());
    if (!query.login) {
      const choices = [
        ...Object.entries(TEST_LOGINS),
        ['deny', { label: 'Deny access' }] as const,
      ];
      const links = choices.map(
        ([login, { label }]) =>
          html`<a class="choice" href="${c.req.url}&login=${login}"
            >${label}</a
          >`,
      );
      return c.html(
        page(
          'Trakt stand-in',
          html`<p>Let Reeltally use a test login:</p>
            ${links}`,
        ),
      );
    }

    const account =
      world.accounts.get(query.login) ??
      TEST_LOGINS[query.login]?.signIn(world);
    const answer = new URLSearchParams({ state: query.state });
    if (account) {
      const code = randomUUID();
      byCode.set(code, { ...query, account });
      answer.set('code', code);
    } else {
      answer.set('error', 'access_denied');
    }
    return c.redirect(`${query.redirect_uri}?${answer}`);
  });

  // A phone's web view stops before this page. The preview's frame cannot, so
  // the page reports its own address.
  app.get('/linked', c =>
    c.html(
      html`<script>
        parent.postMessage({ url: location.href }, '*');
      </script>`,
    ),
  );

  app.post('/oauth/token', async c => {
    const account = redeem(tokenRequest.parse(await c.req.json()));
    if (!account) {
      return c.json(
        { error: 'invalid_grant', error_description: 'session not found' },
        400,
      );
    }
    const grant = world.grant(account);
    return c.json({
      access_token: grant.accessToken,
      refresh_token: grant.refreshToken,
      token_type: 'bearer',
      expires_in: TOKEN_LIFETIME_SECONDS,
      created_at: Math.floor(world.now() / 1000),
      scope: 'public offline_access',
    });
  });

  app.post('/oauth/revoke', async c => {
    const { token } = z.object({ token: z.string() }).parse(await c.req.json());
    const grant = world.byAccessToken.get(token);
    if (grant) {
      world.revoke(grant);
    }
    return c.body(null, 200);
  });

  return app;
}
