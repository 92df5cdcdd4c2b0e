import { COLLECTION } from '@podmoga/domain';
import { deleteMatches, updateMatches } from './batchWrites.js';
import { leaveConversations } from './leaveConversations.js';
import { notifyAffectedUsers } from './notifyAffectedUsers.js';

/**
 * The collections whose documents go with a user, and the field that holds the user's id.
 * Responses precede vacancies, so that `notifyPendingApplicants` finds no title to send.
 */
const OWNER_FIELDS = [
  [COLLECTION.WORKER_PROFILES, 'userId'],
  [COLLECTION.DEVICE_TOKENS, 'userId'],
  [COLLECTION.RESPONSES, 'employerId'],
  [COLLECTION.RESPONSES, 'workerId'],
  [COLLECTION.VACANCIES, 'employerId'],
  [COLLECTION.IMAGES, 'ownerId'],
  [COLLECTION.CERTIFICATES, 'userId'],
  [COLLECTION.VERIFICATIONS, 'userId'],
  [COLLECTION.INTERVIEWS, 'employerId'],
  [COLLECTION.INTERVIEWS, 'workerId'],
  [COLLECTION.REVIEWS, 'workerId'],
  [COLLECTION.MODERATION_CASES, 'targetOwnerId'],
  [COLLECTION.MODERATION_CASES, 'subjectId'],
  [COLLECTION.REPORTS, 'targetOwnerId'],
  [COLLECTION.REPORTS, 'subjectId'],
  [COLLECTION.RATE_LIMITS, 'subjectId'],
];

async function deleteAuthUser(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/**
 * Erases everything of a user whom `deleteAccount` has marked, except for the tombstone. Each step
 * finds its work by a query, so another call finishes an interrupted one.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function eraseUserData(context, userId) {
  const { db, auth } = context;
  await deleteAuthUser(auth, userId);
  await db.collection(COLLECTION.PUBLIC_USERS).doc(userId).delete();
  await notifyAffectedUsers(context, userId);

  for (const [collectionName, ownerField] of OWNER_FIELDS) {
    await deleteMatches(db.collection(collectionName).where(ownerField, '==', userId));
  }
  for (const collection of await db.collection(COLLECTION.USERS).doc(userId).listCollections()) {
    await deleteMatches(collection);
  }
  await deleteMatches(db.collectionGroup(COLLECTION.NOTIFICATIONS).where('actorId', '==', userId));

  const ownReports = db.collection(COLLECTION.REPORTS).where('reporterId', '==', userId);
  await updateMatches(ownReports, { comment: '' });
  await leaveConversations(context, userId);
}
