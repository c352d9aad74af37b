import { FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { SECOND } from '../../../contract/time';
import type { CallContext } from '../calls/context';
import { releaseReceipts } from '../pro/receipts';
import { createTraktOAuth } from '../sources/trakt/oauth';
import { checkInDoc, traktLinkDoc, userDoc } from './documents';
import { withUserLock } from './lock';

const LOCK_PATIENCE_MS = 25 * SECOND;

/** Unlinks every phone. The caller holds the user's lock. */
export async function endLink({ db, auth, uid }: CallContext): Promise<void> {
  await db
    .batch()
    .delete(traktLinkDoc(db, uid))
    .delete(checkInDoc(db, uid))
    .update(userDoc(db, uid), { linked: false, pushToken: FieldValue.delete() })
    .commit();
  await auth.revokeRefreshTokens(uid);
}

async function revokeAndEndLink(context: CallContext): Promise<void> {
  const link = await traktLinkDoc(context.db, context.uid).get();
  if (!link.exists) {
    return;
  }
  // A fault at Trakt must not trap the user: we delete the only copy anyway.
  await createTraktOAuth(context.sources.trakt, context.http)
    .revoke(link.get('tokens'))
    .catch(() => logger.warn('Trakt did not confirm a revocation'));
  await endLink(context);
}

export async function unlinkAccount(context: CallContext): Promise<null> {
  await withUserLock(context.db, context.uid, LOCK_PATIENCE_MS, () =>
    revokeAndEndLink(context),
  );
  return null;
}

export async function deleteMyData(context: CallContext): Promise<null> {
  const { db, auth, uid } = context;
  await withUserLock(db, uid, LOCK_PATIENCE_MS, async () => {
    await revokeAndEndLink(context);
    await releaseReceipts(db, uid);
    const writer = db.bulkWriter({ throttling: false });
    await db.recursiveDelete(userDoc(db, uid), writer);
    await writer.close();
    await auth.deleteUser(uid);
  });
  return null;
}
