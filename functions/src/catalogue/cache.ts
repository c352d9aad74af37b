import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Cached } from '../../../contract/catalogue';
import { hasReason } from '../../../contract/failure';
import { DAY, MINUTE } from '../../../contract/time';
import { sha256 } from '../sha256';

/** How soon a phone asks again after getting an old copy or one with a gap. */
export const RETRY_SOON_MS = MINUTE;
/** Old copies are kept for outages. TMDB's terms allow six months at most. */
const KEEP_MS = 90 * DAY;

interface CacheEntry<Data> {
  key: (string | number)[];
  schema: z.ZodType<Data>;
  maxAgeMs: number;
  load: () => Promise<Data>;
}

/** Reads through the cache that all users share. A failure is never cached. */
export async function readThrough<Data>(
  db: Firestore,
  { key, schema, maxAgeMs, load }: CacheEntry<Data>,
): Promise<Cached<Data>> {
  const document = db.collection('cache').doc(sha256(JSON.stringify(key)));
  const copy = z
    .object({ data: schema, cachedAt: z.number() })
    .safeParse((await document.get()).data()).data;

  const freshForMs = copy ? copy.cachedAt + maxAgeMs - Date.now() : 0;
  if (copy && freshForMs > 0) {
    return { data: copy.data, stale: false, freshForMs };
  }

  try {
    const data = await load();
    const cachedAt = Date.now();
    const deleteAt = new Date(cachedAt + KEEP_MS);
    await document.set({ key, data, cachedAt, deleteAt });
    return { data, stale: false, freshForMs: maxAgeMs };
  } catch (error) {
    const isPassing = hasReason(
      error,
      'upstreamUnavailable',
      'rateLimited',
      'tooManyCalls',
    );
    if (copy && isPassing) {
      return { data: copy.data, stale: true, freshForMs: RETRY_SOON_MS };
    }
    throw error;
  }
}
