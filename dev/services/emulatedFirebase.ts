import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  connectFirebase,
  type FirebaseConnection,
} from '../../src/services/firebase';
import { HOST, type Ports, PROJECT_ID, urlOf } from '../addresses';

export function connectToEmulators(
  ports: Ports,
  persistence: Persistence,
  appName?: string,
): FirebaseConnection {
  const app = initializeApp(
    { apiKey: 'emulator', projectId: PROJECT_ID },
    appName,
  );
  const firebase = connectFirebase(app, persistence);
  connectAuthEmulator(firebase.auth, urlOf(ports.auth), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, HOST, ports.firestore);
  connectLiteEmulator(firebase.firestoreLite, HOST, ports.firestore);
  connectFunctionsEmulator(firebase.functions, HOST, ports.functions);
  return firebase;
}
