import { initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/**
 * @typedef {object} FirebaseClient
 * @property {import('firebase/auth').Auth} auth
 * @property {import('firebase/firestore').Firestore} firestore
 * @property {import('firebase/functions').Functions} functions
 */

/**
 * @param {object} settings
 * @param {import('firebase/app').FirebaseOptions} settings.options
 * @param {string} settings.region The region of the Cloud Functions.
 * @param {import('firebase/auth').Persistence} [settings.authPersistence] In memory by default.
 * @param {string} [settings.appName] Distinguishes several clients in one process.
 * @returns {FirebaseClient}
 */
export function createFirebaseClient({
  options,
  region,
  authPersistence = inMemoryPersistence,
  appName,
}) {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, region),
  };
}
