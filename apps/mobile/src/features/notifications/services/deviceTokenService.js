import { COLLECTION } from '@podmoga/domain';
import { awaitWrite } from '@podmoga/mobile/core/firebase/index.js';
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */

function getTokenReference({ firestore }, deviceId) {
  return doc(firestore, COLLECTION.DEVICE_TOKENS, deviceId);
}

/**
 * @param {FirebaseClient} firebase
 * @param {{deviceId: string, userId: string, token: string, platform: string}} registration
 * @returns {Promise<void>}
 */
export function saveDeviceToken(firebase, { deviceId, userId, token, platform }) {
  const fields = { userId, token, platform, updatedAt: serverTimestamp() };
  return awaitWrite(setDoc(getTokenReference(firebase, deviceId), fields));
}

/**
 * @param {FirebaseClient} firebase
 * @param {string} deviceId
 * @returns {Promise<void>}
 */
export function deleteDeviceToken(firebase, deviceId) {
  return awaitWrite(deleteDoc(getTokenReference(firebase, deviceId)));
}
