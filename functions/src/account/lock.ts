import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { FailureError } from '../../../contract/failure';
import { SECOND } from '../../../contract/time';

/** A function that dies stops renewing, and its lock lapses after this long. */
const LEASE_MS = 20 * SECOND;
const RENEW_EVERY_MS = 5 * SECOND;
const POLL_EVERY_MS = 250;

/** Runs `work` while no other function acts on this user's Trakt account. */
export async function withUserLock<T>(
  db: Firestore,
  uid: string,
  patienceMs: number,
  work: () => Promise<T>,
): Promise<T> {
  const lock = db.collection('locks').doc(uid);
  const holder = randomUUID();

  function lease(transaction: Transaction): void {
    transaction.set(lock, { holder, expiresAt: Date.now() + LEASE_MS });
  }

  function tryToTake(): Promise<boolean> {
    return db.runTransaction(async transaction => {
      const current = await transaction.get(lock);
      const isFree = !current.exists || current.get('expiresAt') <= Date.now();
      if (isFree) {
        lease(transaction);
      }
      return isFree;
    });
  }

  /** Failing to renew or release must not hide the outcome of the work. */
  function ifStillOurs(act: (transaction: Transaction) => void): Promise<void> {
    return db
      .runTransaction(async transaction => {
        if ((await transaction.get(lock)).get('holder') === holder) {
          act(transaction);
        }
      })
      .catch(logger.error);
  }

  const giveUpAt = Date.now() + patienceMs;
  while (!(await tryToTake())) {
    if (Date.now() >= giveUpAt) {
      throw new FailureError('busy', { retryAfterMs: 2 * SECOND });
    }
    await sleep(POLL_EVERY_MS);
  }

  const renewal = setInterval(() => ifStillOurs(lease), RENEW_EVERY_MS);
  try {
    return await work();
  } finally {
    clearInterval(renewal);
    await ifStillOurs(transaction => transaction.delete(lock));
  }
}
