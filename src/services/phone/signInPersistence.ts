import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { storage } from './storage';

/** Keeps the Firebase sign-in across launches. */
export const signInPersistence: Persistence = getReactNativePersistence({
  getItem: async key => storage.getString(key) ?? null,
  setItem: async (key, value) => storage.set(key, value),
  removeItem: async key => storage.remove(key),
});
