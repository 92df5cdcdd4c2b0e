import { USER_LIST } from '@podmoga/domain';
import { subscribeToUserList, updateUserList } from '@podmoga/mobile/core/firebase/index.js';
import { arrayRemove, arrayUnion } from 'firebase/firestore';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */

/**
 * @param {FirebaseClient} firebase
 * @param {string} userId
 * @param {(blockedUserIds: string[]) => void} onData Newest first; includes unacknowledged changes.
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToBlockedUserIds(firebase, userId, onData, onError) {
  return subscribeToUserList(
    firebase,
    { userId, listId: USER_LIST.BLOCKED_USERS },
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
  return updateUserList(firebase, { userId, listId: USER_LIST.BLOCKED_USERS }, { userIds });
}
