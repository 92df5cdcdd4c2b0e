import { createFirebaseClient } from '@podmoga/mobile/core/firebase/createFirebaseClient.js';
import { version } from '@podmoga/mobile/package.json';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

const PROJECT_ID = 'demo-podmoga';
const REGION = 'europe-west1';

/**
 * Returns App's `firebase` and `settings` props for the emulators. The ports default to those of
 * `npm run dev`.
 * @param {object} options
 * @param {import('firebase/auth').Persistence} options.authPersistence
 * @param {string} options.host
 * @param {number} [options.authPort]
 * @param {number} [options.firestorePort]
 * @param {number} [options.functionsPort]
 * @returns {{firebase: object, settings: object}}
 */
export function createEmulatorBackend({
  authPersistence,
  host,
  authPort = Number(process.env.EXPO_PUBLIC_AUTH_PORT ?? 20000),
  firestorePort = Number(process.env.EXPO_PUBLIC_FIRESTORE_PORT ?? 20001),
  functionsPort = Number(process.env.EXPO_PUBLIC_FUNCTIONS_PORT ?? 20002),
}) {
  const firebase = createFirebaseClient({
    options: { apiKey: 'demo-api-key', projectId: PROJECT_ID },
    region: REGION,
    authPersistence,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, firestorePort);
  connectFunctionsEmulator(firebase.functions, host, functionsPort);

  const settings = {
    functionsUrl: `http://${host}:${functionsPort}/${PROJECT_ID}/${REGION}`,
    supportEmail: 'support@example.com',
    appVersion: version,
  };
  return { firebase, settings };
}
