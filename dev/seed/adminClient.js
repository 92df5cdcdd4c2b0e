import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { retryClosedTransactions } from './retryClosedTransactions.js';

/**
 * Connects the Admin SDK to the emulators that `startEmulators` put in the environment.
 * @param {string} [projectId]
 * @returns {{
 *   firebaseApp: import('firebase-admin/app').App,
 *   db: FirebaseFirestore.Firestore,
 *   auth: import('firebase-admin/auth').Auth
 * }}
 */
export function createAdminClient(projectId = process.env.GCLOUD_PROJECT) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. Use an npm script, which sets it.');
  }
  const firebaseApp = initializeApp({ projectId }, randomUUID());
  // getFirestore returns one instance per app, so the functions built on the app share this one.
  const db = getFirestore(firebaseApp);
  retryClosedTransactions(db);
  return { firebaseApp, db, auth: getAuth(firebaseApp) };
}
