import { COLLECTION } from '@podmoga/domain';
import {
  awaitWrite,
  callFunction,
  subscribeToFirstMatch,
} from '@podmoga/mobile/core/firebase/index.js';
import { collection, doc, documentId, query, updateDoc, where } from 'firebase/firestore';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */

/**
 * @param {FirebaseClient} firebase
 * @param {string} userId
 * @param {{displayName?: string, cityId?: string, showPhone?: boolean, language?: string}} fields
 * @returns {Promise<void>}
 */
export function updateUser({ firestore }, userId, fields) {
  return awaitWrite(updateDoc(doc(firestore, COLLECTION.USERS, userId), fields));
}

/**
 * @param {FirebaseClient} firebase
 * @param {string[]} roles Every `SELECTABLE_ROLE` that the user is to hold.
 * @returns {Promise<void>}
 */
export async function setUserRoles(firebase, roles) {
  await callFunction(firebase, 'setUserRoles', { roles });
}

/**
 * @param {FirebaseClient} firebase
 * @returns {Promise<null>}
 */
export function recordActivity(firebase) {
  return callFunction(firebase, 'recordActivity');
}

/**
 * @param {FirebaseClient} firebase
 * @param {string} userId
 * @param {(publicUser: object | null) => void} onData
 * @param {(error: Error) => void} onError
 * @returns {() => void}
 */
export function subscribeToPublicUser({ firestore }, userId, onData, onError) {
  const publicUsers = collection(firestore, COLLECTION.PUBLIC_USERS);
  return subscribeToFirstMatch(
    query(publicUsers, where(documentId(), '==', userId)),
    onData,
    onError,
  );
}
