import { COLLECTION } from '@podmoga/domain';
import { awaitWrite } from '@podmoga/mobile/core/firebase/index.js';
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */
/** @typedef {{userId: string, installationId: string}} Installation */

function getTokenReference({ firestore }, { userId, installationId }) {
  return doc(firestore, COLLECTION.DEVICE_TOKENS, `${userId}_${installationId}`);
}

/**
 * @param {FirebaseClient} firebase
 * @param {Installation} installation
 * @param {{token: string, platform: string}} registration
 * @returns {Promise<void>}
 */
export function saveDeviceToken(firebase, installation, { token, platform }) {
  const fields = { userId: installation.userId, token, platform, updatedAt: serverTimestamp() };
  return awaitWrite(setDoc(getTokenReference(firebase, installation), fields));
}

/**
 * @param {FirebaseClient} firebase
 * @param {Installation} installation
 * @returns {Promise<void>}
 */
export function deleteDeviceToken(firebase, installation) {
  return awaitWrite(deleteDoc(getTokenReference(firebase, installation)));
}
