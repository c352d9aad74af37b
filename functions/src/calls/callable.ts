import {
  type CallableOptions,
  type FunctionsErrorCode,
  HttpsError,
  type HttpsFunction,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';
import {
  type CallableName,
  CALLABLES,
  type ReplyOf,
  type RequestOf,
} from '../../../contract/callables';
import {
  type Failure,
  FailureError,
  type Reason,
} from '../../../contract/failure';
import type { FunctionsConfig } from '../config';
import { meteredHttp } from './allowance';
import type { CallContext } from './context';

type Backend = Pick<CallContext, 'db' | 'auth'> &
  Pick<FunctionsConfig, 'readSources'>;

type DefineCallable = <Name extends CallableName>(
  name: Name,
  handle: (
    context: CallContext,
    request: RequestOf<Name>,
  ) => Promise<ReplyOf<Name>>,
  options?: CallableOptions,
) => HttpsFunction;

/** The app reads the reason. These give each an HTTP status that fits it. */
const ERROR_CODES: Partial<Record<Reason, FunctionsErrorCode>> = {
  signInRequired: 'unauthenticated',
  notLinked: 'unauthenticated',
  linkExpired: 'unauthenticated',
  invalidRequest: 'invalid-argument',
  proRequired: 'permission-denied',
  notFound: 'not-found',
  checkInConflict: 'already-exists',
  busy: 'aborted',
  tooManyCalls: 'resource-exhausted',
  rateLimited: 'resource-exhausted',
  upstreamUnavailable: 'unavailable',
  linkUnconfirmed: 'unavailable',
  storeUnavailable: 'unavailable',
};

function refusal(failure: Failure, message?: string): HttpsError {
  const code = ERROR_CODES[failure.reason] ?? 'failed-precondition';
  return new HttpsError(code, message ?? failure.reason, failure);
}

/** Every callable checks its caller and its input, and fails with a reason. */
export function callableFactory({
  db,
  auth,
  readSources,
}: Backend): DefineCallable {
  return (name, handle, options = {}) =>
    onCall(options, async call => {
      const uid = call.auth?.uid;
      if (!uid) {
        throw refusal({ reason: 'signInRequired' });
      }
      const request = CALLABLES[name].request.safeParse(call.data);
      if (!request.success) {
        const problems = z.prettifyError(request.error);
        throw refusal({ reason: 'invalidRequest' }, problems);
      }
      const sources = readSources();
      const http = meteredHttp(db, uid);
      try {
        return await handle({ uid, db, auth, sources, http }, request.data);
      } catch (error) {
        throw error instanceof FailureError ? refusal(error.failure) : error;
      }
    });
}
