import { COLLECTION } from '@podmoga/domain';
import { callFunction, subscribeToQuery } from '@podmoga/mobile/core/firebase/index.js';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */

/**
 * @param {FirebaseClient} firebase
 * @param {object} invitation The fields of `sendInvitationSchema`.
 * @returns {Promise<{conversationId: string}>}
 */
export function sendInvitation(firebase, invitation) {
  return callFunction(firebase, 'sendInvitation', invitation);
}

/**
 * @param {FirebaseClient} firebase
 * @param {{conversationId: string, messageId: string, status: string}} change
 * @returns {Promise<void>}
 */
export function setInvitationStatus(firebase, change) {
  return callFunction(firebase, 'setInvitationStatus', change);
}

/**
 * Listens to a user's accepted interviews after `fromMs`, soonest first.
 * @param {FirebaseClient} firebase
 * @param {{userId: string, fromMs: number, itemLimit: number}} request
 * @param {(interviews: import('@podmoga/domain').Interview[]) => void} onData
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToInterviews(
  { firestore },
  { userId, fromMs, itemLimit },
  onData,
  onError,
) {
  const interviewQuery = query(
    collection(firestore, COLLECTION.INTERVIEWS),
    where('participantIds', 'array-contains', userId),
    where('inviteAt', '>', new Date(fromMs)),
    orderBy('inviteAt'),
    limit(itemLimit),
  );
  return subscribeToQuery(interviewQuery, onData, onError);
}
