import type { FirebaseApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import {
  type Firestore as FirestoreLite,
  getFirestore as getFirestoreLite,
} from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  /** For bulk reads: plain requests, with no cache to fill or to answer in the server's place. */
  firestoreLite: FirestoreLite;
  functions: Functions;
}

export function connectFirebase(
  app: FirebaseApp,
  persistence: Persistence,
): FirebaseConnection {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app),
  };
}
