import { disableNetwork, enableNetwork } from 'firebase/firestore';

/**
 * Reports a change of connectivity to Firestore. The SDK learns of one only from the browser's
 * events, so on a phone it would fail reads and hold writes for the rest of a backoff of up to 60 s.
 * @param {import('./createFirebaseClient.js').FirebaseClient} firebase
 * @param {boolean} isConnected
 * @returns {Promise<void>}
 */
export function setFirestoreConnected({ firestore }, isConnected) {
  return isConnected ? enableNetwork(firestore) : disableNetwork(firestore);
}
