import { FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID } from '@env';
import { initializeApp } from 'firebase/app';
import { requireSettings } from '../../utils/requireSettings';
import { connectFirebase, type FirebaseConnection } from '../firebase';
import { signInPersistence } from './signInPersistence';

export function connectToConfiguredProject(): FirebaseConnection {
  requireSettings({ FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID });
  const app = initializeApp({
    apiKey: FIREBASE_API_KEY,
    appId: FIREBASE_APP_ID,
    projectId: FIREBASE_PROJECT_ID,
  });
  return connectFirebase(app, signInPersistence);
}
