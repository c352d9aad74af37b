import { createHash } from 'node:crypto';
import { z } from 'zod';
import { SECOND } from '../../../../contract/time';
import type { TraktConfig } from '../../config';
import { hasStatus, type HttpFactory, UpstreamError } from '../http';
import { parseReply } from '../replies';
import { createTraktApi } from './api';

/** Generous: a refresh that we give up on may still spend the refresh token. */
const TIMEOUT_MS = 20 * SECOND;

export interface TraktTokens {
  accessToken: string;
  refreshToken: string;
  expiresAt: number;
}

export interface TraktOAuth {
  signInUrl(state: string, verifier: string): string;
  /** Null when Trakt definitely refuses the code. */
  exchangeCode(code: string, verifier: string): Promise<TraktTokens | null>;
  /** Null when Trakt definitely refuses the refresh token. */
  refresh(tokens: TraktTokens): Promise<TraktTokens | null>;
  revoke(tokens: TraktTokens): Promise<void>;
  identify(tokens: TraktTokens): Promise<{ uuid: string; username: string }>;
}

const tokensSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.number(),
});

const refusalSchema = z.object({
  error: z.enum([
    'invalid_grant',
    'invalid_client',
    'unauthorized_client',
    'invalid_scope',
    'access_denied',
    'login_required',
    'consent_required',
    'interaction_required',
  ]),
});

const identitySchema = z.object({
  user: z.object({
    username: z.string(),
    ids: z.object({ uuid: z.string().min(1) }),
  }),
});

function isDefiniteRefusal(error: unknown): boolean {
  return (
    error instanceof UpstreamError &&
    hasStatus(error, 400, 401, 403) &&
    refusalSchema.safeParse(error.body).success
  );
}

export function createTraktOAuth(
  config: TraktConfig,
  http: HttpFactory,
): TraktOAuth {
  const auth = http({ baseURL: config.authUrl, timeout: TIMEOUT_MS });
  const app = { client_id: config.clientId, redirect_uri: config.redirectUri };

  async function requestTokens(grant: object): Promise<TraktTokens | null> {
    try {
      const { data } = await auth.post('/oauth/token', { ...app, ...grant });
      const tokens = parseReply(tokensSchema, data);
      return {
        accessToken: tokens.access_token,
        refreshToken: tokens.refresh_token,
        expiresAt: Date.now() + tokens.expires_in * SECOND,
      };
    } catch (error) {
      if (isDefiniteRefusal(error)) {
        return null;
      }
      throw error;
    }
  }

  return {
    signInUrl(state, verifier) {
      const challenge = createHash('sha256').update(verifier);
      const query = new URLSearchParams({
        ...app,
        response_type: 'code',
        state,
        code_challenge: challenge.digest('base64url'),
        code_challenge_method: 'S256',
      });
      return `${config.authUrl}/oauth/authorize?${query}`;
    },
    exchangeCode: (code, verifier) =>
      requestTokens({
        grant_type: 'authorization_code',
        code,
        code_verifier: verifier,
      }),
    refresh: tokens =>
      requestTokens({
        grant_type: 'refresh_token',
        refresh_token: tokens.refreshToken,
      }),
    async revoke(tokens) {
      await auth.post('/oauth/revoke', {
        token: tokens.accessToken,
        client_id: config.clientId,
      });
    },
    async identify(tokens) {
      const headers = { Authorization: `Bearer ${tokens.accessToken}` };
      const api = createTraktApi(config, http);
      const { data } = await api.get('/users/settings', { headers });
      const { user } = parseReply(identitySchema, data);
      return { uuid: user.ids.uuid, username: user.username };
    },
  };
}
