import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** The layout of everything under `users/{uid}`; see docs/data.md. */
export const FORMAT_VERSION = 1;

export function userDoc(db: Firestore, uid: string): DocumentReference {
  return db.collection('users').doc(uid);
}

/** Trakt's tokens and the state of sync. The rules let no phone near it. */
export function traktLinkDoc(db: Firestore, uid: string): DocumentReference {
  return userDoc(db, uid).collection('private').doc('trakt');
}

export function checkInDoc(db: Firestore, uid: string): DocumentReference {
  return userDoc(db, uid).collection('checkins').doc('current');
}
