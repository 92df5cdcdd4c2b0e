import { COLLECTION } from '@podmoga/domain';
import { getIdTokenResult, onAuthStateChanged, signOut } from 'firebase/auth';
import { collection, doc } from 'firebase/firestore';
import { readDocumentsByIds, subscribeToDocument } from '../firebase/index.js';

/** @typedef {import('../firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */

/**
 * @param {FirebaseClient} firebase
 * @param {(userId: string | null) => void} onChange First called once the stored session is read.
 * @returns {() => void}
 */
export function subscribeToUserId({ auth }, onChange) {
  return onAuthStateChanged(auth, (authUser) => onChange(authUser?.uid ?? null));
}

/**
 * @param {FirebaseClient} firebase
 * @param {string} userId
 * @param {(user: import('./useSession.js').User | null) => void} onData `null` once deleted.
 * @returns {() => void}
 */
export function subscribeToUser({ auth, firestore }, userId, onData) {
  return subscribeToDocument(doc(firestore, COLLECTION.USERS, userId), (user) => {
    // A sign-out also denies the read, which must not be reported as a deleted account.
    if (auth.currentUser?.uid === userId) onData(user);
  });
}

/**
 * Refreshes an ID token that was issued before its user became a moderator.
 * @param {FirebaseClient} firebase
 * @returns {Promise<boolean>} Whether the token has the moderator claim.
 */
export async function refreshModeratorClaim({ auth }) {
  const { claims } = await getIdTokenResult(auth.currentUser);
  if (claims.moderator === true) return true;
  const refreshedToken = await getIdTokenResult(auth.currentUser, true);
  return refreshedToken.claims.moderator === true;
}

/**
 * @param {FirebaseClient} firebase
 * @returns {Promise<void>}
 */
export function endSession({ auth }) {
  return signOut(auth);
}

/**
 * @param {FirebaseClient} firebase
 * @param {string[]} userIds
 * @returns {Promise<import('./usePublicUsers.js').PublicUser[]>} Deleted users are absent.
 */
export function readPublicUsers({ firestore }, userIds) {
  return readDocumentsByIds(collection(firestore, COLLECTION.PUBLIC_USERS), userIds);
}
