import { z } from 'zod';
import { type Failure, failureSchema } from '../../../contract/failure';
import { entryKey, keyOf } from '../../../contract/library';
import {
  changeSchema,
  MAX_BATCH_SIZE,
  severityOf,
} from '../../../contract/sync';
import { MINUTE, SECOND } from '../../../contract/time';

export const MAX_ATTEMPTS = 3;

export const queuedChangeSchema = z.object({
  change: changeSchema,
  attempts: z.number(),
  /** Why the last try did not deliver it. */
  failure: failureSchema.nullable(),
});
export type QueuedChange = z.infer<typeof queuedChangeSchema>;

/** Trakt said no, so sending it again unasked would be futile. */
export function isRefused({ failure }: QueuedChange): boolean {
  return failure !== null && severityOf(failure) === 'final';
}

export function hasFailed(queued: QueuedChange): boolean {
  return isRefused(queued) || queued.attempts >= MAX_ATTEMPTS;
}

export function afterFailure(
  queued: QueuedChange,
  failure: Failure,
): QueuedChange {
  const cost = severityOf(failure) === 'passing' ? 1 : 0;
  return { ...queued, attempts: queued.attempts + cost, failure };
}

export function inTapOrder(queue: QueuedChange[]): QueuedChange[] {
  return [...queue].sort((a, b) => a.change.sequence - b.change.sequence);
}

/** A rating needs its film's play, and an item its list. */
function prerequisiteKey({ change: { entry } }: QueuedChange): string | null {
  switch (entry.kind) {
    case 'rating':
      return keyOf({ shelf: 'watched', id: entry.movie.id });
    case 'item':
      return keyOf({ shelf: 'lists', id: entry.listId });
    case 'list':
      return null;
  }
}

/** The oldest pending changes. Each brings along what it needs, even if that has failed. */
export function nextBatch(queue: QueuedChange[]): QueuedChange[] {
  const sendable = new Map<string | null, QueuedChange>(
    queue
      .filter(queued => !isRefused(queued))
      .map(queued => [entryKey(queued.change.entry), queued]),
  );
  const pending = inTapOrder(queue.filter(queued => !hasFailed(queued)));
  const batch = pending.flatMap(queued => [
    sendable.get(prerequisiteKey(queued)) ?? queued,
    queued,
  ]);
  return [...new Set(batch)].slice(0, MAX_BATCH_SIZE);
}

/** 2 s, 4 s, 8 s and so on, unless the server named a time. */
export function retryDelayMs(failure: Failure, setbacksInARow: number): number {
  return (
    failure.retryAfterMs ?? Math.min(2 ** setbacksInARow * SECOND, 5 * MINUTE)
  );
}
