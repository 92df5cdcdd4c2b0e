import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/**
 * Connects the client SDK to the emulators, as a guest under the real security rules.
 * @param {{projectId: string, functionsUrl: string}} options
 * @returns {{app: object, auth: object, firestore: object, functions: object}}
 */
export function createFirebaseClient({ projectId, functionsUrl }) {
  const app = initializeApp({ projectId, apiKey: 'emulator' }, randomUUID());
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  const firestore = getFirestore(app);
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectFirestoreEmulator(firestore, host, Number(port));
  return { app, auth, firestore, functions: getFunctions(app, functionsUrl) };
}
