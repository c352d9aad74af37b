import {
  deleteField,
  doc,
  type DocumentReference,
  type Firestore,
  onSnapshot,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { type Profile, profileSchema } from '../../../contract/account';
import { type CheckIn, checkInSchema } from '../../../contract/checkIn';
import type { Settings } from '../../../contract/settings';
import type { Stop } from '../../services/clock';

/** A write settles only once Firestore has it, so no screen may wait on one. */
export interface UserDocuments {
  watchProfile(uid: string, listener: (profile: Profile) => void): Stop;
  watchCheckIn(uid: string, listener: (checkIn: CheckIn | null) => void): Stop;
  saveSettings(uid: string, settings: Partial<Settings>): Promise<void>;
  savePushToken(uid: string, token: string | null): Promise<void>;
}

function watch(
  document: DocumentReference,
  listener: (data: unknown) => void,
): Stop {
  return onSnapshot(
    document,
    { includeMetadataChanges: true },
    snapshot => {
      // Only the server's word counts. Firestore's own cache starts out empty.
      const { fromCache, hasPendingWrites } = snapshot.metadata;
      if (!fromCache && !hasPendingWrites) {
        listener(snapshot.data());
      }
    },
    () => {
      // Refused, so the sign-in has ended. The next sync learns why, and acts.
    },
  );
}

export function createUserDocuments(firestore: Firestore): UserDocuments {
  const userDoc = (uid: string): DocumentReference =>
    doc(firestore, 'users', uid);

  return {
    watchProfile: (uid, listener) =>
      watch(userDoc(uid), data => listener(profileSchema.parse(data ?? {}))),
    watchCheckIn: (uid, listener) =>
      watch(doc(userDoc(uid), 'checkins', 'current'), data =>
        listener(checkInSchema.safeParse(data).data ?? null),
      ),
    saveSettings: (uid, settings) =>
      setDoc(userDoc(uid), { settings }, { merge: true }),
    savePushToken: (uid, token) =>
      updateDoc(userDoc(uid), { pushToken: token ?? deleteField() }),
  };
}
