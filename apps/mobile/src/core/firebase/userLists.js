import { COLLECTION, USER_LIST } from '@podmoga/domain';
import { collection, doc, limit, query, setDoc } from 'firebase/firestore';
import { awaitWrite } from './awaitWrite.js';
import { subscribeToQuery } from './subscriptions.js';

/** @typedef {import('./createFirebaseClient.js').FirebaseClient} FirebaseClient */
/** @typedef {{userId: string, listId: string}} UserListKey `listId` is a `USER_LIST` value. */

const LIST_COUNT = Object.keys(USER_LIST).length;

function getListsReference({ firestore }, userId) {
  return collection(firestore, COLLECTION.USERS, userId, COLLECTION.LISTS);
}

/**
 * All lists of a user share one query, which also reports a list's creation.
 * @param {FirebaseClient} firebase
 * @param {UserListKey} key
 * @param {(list: object | null) => void} onData Includes unacknowledged changes. `null` before the
 *   first write.
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToUserList(firebase, { userId, listId }, onData, onError) {
  return subscribeToQuery(
    query(getListsReference(firebase, userId), limit(LIST_COUNT)),
    (lists) => onData(lists.find(({ id }) => id === listId) ?? null),
    onError,
  );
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
