import { COLLECTION, USER_LIST } from '@podmoga/domain';
import { awaitWrite, subscribeToDocument } from '@podmoga/mobile/core/firebase/index.js';
import { arrayRemove, arrayUnion, doc, setDoc } from 'firebase/firestore';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */

function getListReference({ firestore }, userId) {
  return doc(firestore, COLLECTION.USERS, userId, COLLECTION.LISTS, USER_LIST.BLOCKED_USERS);
}

/**
 * @param {FirebaseClient} firebase
 * @param {string} userId
 * @param {(blockedUserIds: string[]) => void} onData Newest first; includes unacknowledged changes.
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToBlockedUserIds(firebase, userId, onData, onError) {
  return subscribeToDocument(
    getListReference(firebase, userId),
    (list) => onData([...(list?.userIds ?? [])].reverse()),
    onError,
  );
}

/**
 * @param {FirebaseClient} firebase
 * @param {{userId: string, otherUserId: string, isBlocked: boolean}} change
 * @returns {Promise<void>}
 */
export function updateBlockList(firebase, { userId, otherUserId, isBlocked }) {
  const userIds = (isBlocked ? arrayUnion : arrayRemove)(otherUserId);
  return awaitWrite(setDoc(getListReference(firebase, userId), { userIds }, { merge: true }));
}
