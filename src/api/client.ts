import { FirebaseError } from 'firebase/app';
import { signInAnonymously } from 'firebase/auth';
import { FunctionsError, httpsCallable } from 'firebase/functions';
import {
  type CallableName,
  CALLABLES,
  type ReplyOf,
  type RequestOf,
} from '../../contract/callables';
import { FailureError, failureSchema } from '../../contract/failure';
import type { FirebaseConnection } from '../services/firebase';

/** Calls a Cloud Function. It rejects only with a `FailureError`. */
export type Call = <Name extends CallableName>(
  name: Name,
  request: RequestOf<Name>,
) => Promise<ReplyOf<Name>>;

const UNREACHABLE_CODES = [
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'unavailable',
];

export function toFailureError(error: unknown): FailureError {
  if (!(error instanceof FirebaseError)) {
    return new FailureError('serverError');
  }
  const details = error instanceof FunctionsError ? error.details : null;
  const failure = failureSchema.safeParse(details).data;
  if (failure) {
    return new FailureError(failure.reason, failure);
  }
  // A call that got no reply at all differs from a crash only by this ending.
  if (UNREACHABLE_CODES.includes(error.code) || error.message.endsWith('[0]')) {
    return new FailureError('unreachable');
  }
  return new FailureError(
    error.code === 'functions/unauthenticated'
      ? 'signInRequired'
      : 'serverError',
  );
}

export function createCall(
  { auth, functions }: FirebaseConnection,
  isOnline: () => boolean,
): Call {
  let signingIn: Promise<unknown> | undefined;

  /** Every call carries an ID token, so a casual viewer gets an anonymous one. */
  async function ensureSignedIn(): Promise<void> {
    await auth.authStateReady();
    if (!auth.currentUser) {
      signingIn ??= signInAnonymously(auth).finally(() => {
        signingIn = undefined;
      });
      await signingIn;
    }
  }

  return async (name, request) => {
    if (!isOnline()) {
      throw new FailureError('offline');
    }
    try {
      await ensureSignedIn();
      const { data } = await httpsCallable(functions, name)(request);
      return CALLABLES[name].reply.parse(data);
    } catch (error) {
      throw isOnline() ? toFailureError(error) : new FailureError('offline');
    }
  };
}
