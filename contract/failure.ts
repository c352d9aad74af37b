import { z } from 'zod';

/** Every way a call or a change can fail. The app has a sentence for each. */
const reasonSchema = z.enum([
  'offline',
  'unreachable',
  'serverError',
  'signInRequired',
  'invalidRequest',
  'tooManyCalls',
  'upstreamUnavailable',
  'rateLimited',
  'notFound',
  'busy',
  'notLinked',
  'linkExpired',
  'linkUnconfirmed',
  'linkAttemptInvalid',
  'traktAccountLocked',
  'accountLimit',
  'rejected',
  'notWatched',
  'morePlays',
  'listMissing',
  'duplicateListName',
  'checkInConflict',
  'notReleased',
  'proRequired',
  'storeUnavailable',
  'purchasePending',
  'countryNotServed',
  'unknownCity',
]);
export type Reason = z.infer<typeof reasonSchema>;

export const failureSchema = z.object({
  reason: reasonSchema,
  retryAfterMs: z.number().nullish(),
  /** With `accountLimit`: how many the Trakt account may hold. */
  limit: z.number().nullish(),
});
export type Failure = z.infer<typeof failureSchema>;

export class FailureError extends Error {
  readonly failure: Failure;

  constructor(reason: Reason, details: Omit<Failure, 'reason'> = {}) {
    super(reason);
    this.failure = { ...details, reason };
  }
}

export function failureOf(error: unknown): Failure {
  return error instanceof FailureError
    ? error.failure
    : { reason: 'serverError' };
}

export function hasReason(error: unknown, ...reasons: Reason[]): boolean {
  return reasons.includes(failureOf(error).reason);
}
