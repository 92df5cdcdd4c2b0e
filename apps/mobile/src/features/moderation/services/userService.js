import { COLLECTION } from '@podmoga/domain';
import { callFunction, readDocument, readPage } from '@podmoga/mobile/core/firebase/index.js';
import { collection, doc, query, where } from 'firebase/firestore';

/**
 * @param {object} firebase
 * @param {string} userId
 * @returns {Promise<object | null>} The `users` document, or `null` for a deleted account.
 */
export async function readUser({ firestore }, userId) {
  const user = await readDocument(doc(firestore, COLLECTION.USERS, userId));
  return user?.deleting ? null : user;
}

/**
 * @param {object} firebase
 * @param {{kind: string, value: string} | null} contact Finds its account; `null` lists blocked ones.
 * @param {object | null} [cursor]
 * @returns {Promise<{items: object[], nextCursor: object | null}>}
 */
export function readUserPage({ firestore }, contact, cursor) {
  const usersQuery = query(
    collection(firestore, COLLECTION.USERS),
    contact ? where(contact.kind, '==', contact.value) : where('blocked', '==', true),
    where('deleting', '==', false),
  );
  return readPage(usersQuery, { cursor });
}

/**
 * @param {object} firebase
 * @param {{userId: string, blocked: boolean}} change
 * @returns {Promise<void>}
 */
export function setUserBlocked(firebase, change) {
  return callFunction(firebase, 'setUserBlocked', change);
}

/**
 * @param {object} firebase
 * @param {{userId: string, isModerator: boolean}} change
 * @returns {Promise<void>}
 */
export function setModeratorRole(firebase, change) {
  return callFunction(firebase, 'setModeratorRole', change);
}
