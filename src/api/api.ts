import type { FirebaseConnection } from '../services/firebase';
import { type Call, createCall } from './client';
import { createLibraryRows, type LibraryRows } from './resources/libraryRows';
import { createSignIn, type SignIn } from './resources/signIn';
import {
  createUserDocuments,
  type UserDocuments,
} from './resources/userDocuments';

/** All of the app's dealings with Firebase. */
export interface Api {
  call: Call;
  signIn: SignIn;
  libraryRows: LibraryRows;
  user: UserDocuments;
}

export function createApi(
  firebase: FirebaseConnection,
  isOnline: () => boolean,
): Api {
  return {
    call: createCall(firebase, isOnline),
    signIn: createSignIn(firebase.auth),
    libraryRows: createLibraryRows(firebase.firestoreLite),
    user: createUserDocuments(firebase.firestore),
  };
}
