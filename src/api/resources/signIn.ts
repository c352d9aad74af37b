import { type Auth, signInWithCustomToken, signOut } from 'firebase/auth';
import { toFailureError } from '../client';

export interface SignIn {
  withToken(customToken: string): Promise<void>;
  /** The next call signs in anonymously. */
  end(): Promise<void>;
}

export function createSignIn(auth: Auth): SignIn {
  return {
    async withToken(customToken) {
      try {
        await signInWithCustomToken(auth, customToken);
      } catch (error) {
        throw toFailureError(error);
      }
    },
    end: () => signOut(auth),
  };
}
