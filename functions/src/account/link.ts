import { randomBytes } from 'node:crypto';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import {
  type LinkAttempt,
  type LinkGrant,
  profileSchema,
} from '../../../contract/account';
import type { ReplyOf } from '../../../contract/callables';
import { FailureError } from '../../../contract/failure';
import { MINUTE, SECOND } from '../../../contract/time';
import type { CallContext } from '../calls/context';
import { sha256 } from '../sha256';
import { createTraktOAuth, type TraktTokens } from '../sources/trakt/oauth';
import type { SyncState } from '../sync/libraryCopy';
import { FORMAT_VERSION, traktLinkDoc, userDoc } from './documents';
import { withUserLock } from './lock';

const ATTEMPT_LIFETIME_MS = 10 * MINUTE;
/** Long, because giving up here would waste the user's sign-in. */
const LOCK_PATIENCE_MS = 30 * SECOND;

function attemptDoc(db: Firestore, state: string): DocumentReference {
  return db.collection('linkAttempts').doc(state);
}

export async function beginLink(context: CallContext): Promise<LinkAttempt> {
  const { db, uid, sources, http } = context;
  const state = randomBytes(32).toString('hex');
  const verifier = randomBytes(48).toString('base64url');
  const deleteAt = new Date(Date.now() + ATTEMPT_LIFETIME_MS);
  await attemptDoc(db, state).create({ uid, verifier, deleteAt });
  return {
    signInUrl: createTraktOAuth(sources.trakt, http).signInUrl(state, verifier),
    redirectUri: sources.trakt.redirectUri,
  };
}

/** A state works once, while it is young, and only for whoever asked for it. */
function redeemVerifier(
  { db, uid }: CallContext,
  state: string,
): Promise<string> {
  return db.runTransaction(async transaction => {
    const attempt = await transaction.get(attemptDoc(db, state));
    if (
      attempt.get('uid') !== uid ||
      attempt.get('deleteAt').toMillis() <= Date.now()
    ) {
      throw new FailureError('linkAttemptInvalid');
    }
    transaction.delete(attempt.ref);
    return attempt.get('verifier');
  });
}

async function saveLink(
  db: Firestore,
  uid: string,
  tokens: TraktTokens,
): Promise<void> {
  const previous = await traktLinkDoc(db, uid).get();
  const sync: SyncState = {
    // Counting on from the time means that no revision is ever used twice,
    // even after the user's data has been deleted.
    revision: Date.now(),
    stamps: {},
    unsureAt: {},
    relistings: previous.get('sync.relistings') ?? [],
    inDoubt: previous.get('sync.inDoubt') ?? [],
  };
  const profile = { formatVersion: FORMAT_VERSION, linked: true };
  await db
    .batch()
    .set(previous.ref, { tokens, lastWriteAt: 0, sync })
    .set(userDoc(db, uid), profile, { merge: true })
    .commit();
}

export async function linkAccount(
  context: CallContext,
  { code, state }: LinkGrant,
): Promise<ReplyOf<'linkAccount'>> {
  const { db, auth, sources, http } = context;
  const oauth = createTraktOAuth(sources.trakt, http);
  const verifier = await redeemVerifier(context, state);
  const tokens = await oauth.exchangeCode(code, verifier);
  if (!tokens) {
    throw new FailureError('linkAttemptInvalid');
  }

  const { uuid, username } = await oauth.identify(tokens);
  const uid = `trakt-${sha256(uuid).slice(0, 32)}`;
  await withUserLock(db, uid, LOCK_PATIENCE_MS, () =>
    saveLink(db, uid, tokens),
  );

  const user = await userDoc(db, uid).get();
  return {
    customToken: await auth.createCustomToken(uid),
    account: { uid, username },
    settings: profileSchema.parse(user.data()).settings,
  };
}
