import { FailureError, hasReason } from '../../../contract/failure';
import { MINUTE, SECOND } from '../../../contract/time';
import type { CallContext } from '../calls/context';
import { systemClock } from '../clock';
import { createTraktOAuth, type TraktTokens } from '../sources/trakt/oauth';
import {
  createTraktUserApi,
  type TraktUserApi,
  type UserAccess,
} from '../sources/trakt/userApi';
import type { SyncState } from '../sync/libraryCopy';
import { traktLinkDoc } from './documents';
import { withUserLock } from './lock';
import { endLink } from './unlink';

const LOCK_PATIENCE_MS = 3 * SECOND;

interface TraktLink {
  tokens: TraktTokens;
  lastWriteAt: number;
  sync: SyncState;
}

function isUsable(tokens: TraktTokens): boolean {
  return tokens.expiresAt > Date.now() + MINUTE;
}

/** The only place that refreshes: a refresh token works once, so it needs the lock. */
async function refreshTokens(
  context: CallContext,
  tokens: TraktTokens,
): Promise<TraktTokens> {
  const oauth = createTraktOAuth(context.sources.trakt, context.http);
  const renewed = await oauth.refresh(tokens).catch((error: unknown) => {
    throw hasReason(error, 'upstreamUnavailable')
      ? new FailureError('linkUnconfirmed')
      : error;
  });
  if (!renewed) {
    await endLink(context);
    throw new FailureError('linkExpired');
  }
  await traktLinkDoc(context.db, context.uid).update({ tokens: renewed });
  return renewed;
}

/** Refreshes at most once, however many requests find the token expired. */
function createAccess(context: CallContext, link: TraktLink): UserAccess {
  let renewal: Promise<TraktTokens> | undefined;

  async function renewedAccessToken(): Promise<string> {
    renewal ??= refreshTokens(context, link.tokens);
    return (await renewal).accessToken;
  }

  async function accessToken(): Promise<string> {
    return renewal || !isUsable(link.tokens)
      ? renewedAccessToken()
      : link.tokens.accessToken;
  }

  return { accessToken, renewedAccessToken, lastWriteAt: link.lastWriteAt };
}

/** Runs `work` against the caller's Trakt account, holding their lock. */
export function withTraktSession<T>(
  context: CallContext,
  work: (api: TraktUserApi, syncState: SyncState) => Promise<T>,
): Promise<T> {
  const { db, uid, sources, http } = context;
  return withUserLock(db, uid, LOCK_PATIENCE_MS, async () => {
    const saved = await traktLinkDoc(db, uid).get();
    if (!saved.exists) {
      throw new FailureError('notLinked');
    }
    const link = saved.data() as TraktLink;
    const access = createAccess(context, link);
    const api = createTraktUserApi(sources.trakt, http, access, systemClock);
    try {
      return await work(api, link.sync);
    } finally {
      if (access.lastWriteAt !== link.lastWriteAt) {
        // The link may have just ended. Losing this costs one 429 at worst.
        await saved.ref
          .update({ lastWriteAt: access.lastWriteAt })
          .catch(() => null);
      }
    }
  });
}

/** For browsing, which takes no lock and therefore never refreshes. */
export async function findUsableAccessToken({
  db,
  uid,
}: CallContext): Promise<string | null> {
  const link = await traktLinkDoc(db, uid).get();
  const tokens: TraktTokens | undefined = link.get('tokens');
  return tokens && isUsable(tokens) ? tokens.accessToken : null;
}
