import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { FailureError } from '../../../contract/failure';
import { MINUTE } from '../../../contract/time';
import { userDoc } from '../account/documents';
import { createHttp, type HttpFactory } from '../sources/http';

export const CALLS_PER_WINDOW = 200;
export const WINDOW_MS = 5 * MINUTE;

async function spendOneCall(db: Firestore, uid: string): Promise<void> {
  const now = Date.now();
  const window = Math.floor(now / WINDOW_MS);
  const endsAt = (window + 1) * WINDOW_MS;
  const usage = userDoc(db, uid).collection('usage').doc(String(window));

  await usage.set(
    { calls: FieldValue.increment(1), deleteAt: new Date(endsAt) },
    { merge: true },
  );
  if ((await usage.get()).get('calls') > CALLS_PER_WINDOW) {
    throw new FailureError('tooManyCalls', { retryAfterMs: endsAt - now });
  }
}

/**
 * All users share our quotas at the outside services, so each has an allowance.
 * A call counts once, and not at all when our caches answer it.
 */
export function meteredHttp(db: Firestore, uid: string): HttpFactory {
  let spent: Promise<void> | undefined;
  return defaults => {
    const http = createHttp(defaults);
    http.interceptors.request.use(async request => {
      spent ??= spendOneCall(db, uid);
      await spent;
      return request;
    });
    return http;
  };
}
