import { z } from 'zod';
import { type Failure, failureSchema } from '../../../contract/failure';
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

/**
 * Changes that failed on a passing fault ride along with pending ones, which
 * may depend on them: a rating on its play, or an item on its new list.
 */
export function nextBatch(queue: QueuedChange[]): QueuedChange[] {
  if (queue.every(hasFailed)) {
    return [];
  }
  const sendable = queue.filter(queued => !isRefused(queued));
  return inTapOrder(sendable).slice(0, MAX_BATCH_SIZE);
}

/** 2 s, 4 s, 8 s and so on, unless the server named a time. */
export function retryDelayMs(failure: Failure, setbacksInARow: number): number {
  return (
    failure.retryAfterMs ?? Math.min(2 ** setbacksInARow * SECOND, 5 * MINUTE)
  );
}
