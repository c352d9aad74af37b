import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { SourcesConfig } from '../config';
import type { HttpFactory } from '../sources/http';

/** What a handler gets for one call by one signed-in user. */
export interface CallContext {
  uid: string;
  db: Firestore;
  auth: Auth;
  sources: SourcesConfig;
  /** Its first request counts this call against the user's allowance. */
  http: HttpFactory;
}
