import { COLLECTION } from '@podmoga/domain';
import { collection, doc, documentId, query, setDoc, where } from 'firebase/firestore';
import { awaitWrite } from './awaitWrite.js';
import { subscribeToFirstMatch } from './subscriptions.js';

/** @typedef {import('./createFirebaseClient.js').FirebaseClient} FirebaseClient */
/** @typedef {{userId: string, listId: string}} UserListKey `listId` is a `USER_LIST` value. */

function getListsReference({ firestore }, userId) {
  return collection(firestore, COLLECTION.USERS, userId, COLLECTION.LISTS);
}

/**
 * @param {FirebaseClient} firebase
 * @param {UserListKey} key
 * @param {(list: object | null) => void} onData Includes unacknowledged changes. `null` before the
 *   first write.
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToUserList(firebase, { userId, listId }, onData, onError) {
  const listQuery = query(getListsReference(firebase, userId), where(documentId(), '==', listId));
  return subscribeToFirstMatch(listQuery, onData, onError);
}

/**
 * Merges `fields` into the list's document, which the first write creates.
 * @param {FirebaseClient} firebase
 * @param {UserListKey} key
 * @param {object} fields
 * @returns {Promise<void>}
 */
export function updateUserList(firebase, { userId, listId }, fields) {
  const reference = doc(getListsReference(firebase, userId), listId);
  return awaitWrite(setDoc(reference, fields, { merge: true }));
}
