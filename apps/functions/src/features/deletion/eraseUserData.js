import { COLLECTION, IMAGE_LIMITS, REPORT_TARGET_TYPE } from '@podmoga/domain';
import { cancelUpcomingInterviews } from '../chat/cancelUpcomingInterviews.js';
import { deleteMatches, updateMatches } from './batchWrites.js';
import { leaveConversations } from './leaveConversations.js';
import { notifyWaitingApplicants } from './notifyWaitingApplicants.js';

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
  [COLLECTION.CERTIFICATES, 'userId'],
  [COLLECTION.VERIFICATIONS, 'userId'],
  [COLLECTION.INTERVIEWS, 'employerId'],
  [COLLECTION.INTERVIEWS, 'workerId'],
  [COLLECTION.REVIEWS, 'workerId'],
  [COLLECTION.RATE_LIMITS, 'subjectId'],
];

/** A review that the user wrote stays public, so its reports stay for a moderator to decide. */
const ERASED_TARGET_TYPES = Object.values(REPORT_TARGET_TYPE).filter(
  (targetType) => targetType !== REPORT_TARGET_TYPE.REVIEW,
);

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
  await notifyWaitingApplicants(context, userId);
  await cancelUpcomingInterviews(context, userId);

  for (const [collectionName, ownerField] of OWNER_FIELDS) {
    await deleteMatches(db.collection(collectionName).where(ownerField, '==', userId));
  }
  const images = db.collection(COLLECTION.IMAGES).where('ownerId', '==', userId);
  await deleteMatches(images, IMAGE_LIMITS.DELETION_BATCH_SIZE);
  for (const collectionName of [COLLECTION.MODERATION_CASES, COLLECTION.REPORTS]) {
    const ownTargets = db.collection(collectionName).where('targetOwnerId', '==', userId);
    await deleteMatches(ownTargets.where('targetType', 'in', ERASED_TARGET_TYPES));
    // Reviews of the user are deleted above; a reply to the user's own review stays with it.
    const subjectTargets = db.collection(collectionName).where('subjectId', '==', userId);
    await deleteMatches(subjectTargets.where('targetType', '==', REPORT_TARGET_TYPE.REVIEW));
  }
  for (const collection of await db.collection(COLLECTION.USERS).doc(userId).listCollections()) {
    await deleteMatches(collection);
  }
  await deleteMatches(db.collectionGroup(COLLECTION.NOTIFICATIONS).where('actorId', '==', userId));

  const ownReports = db.collection(COLLECTION.REPORTS).where('reporterId', '==', userId);
  await updateMatches(ownReports, { comment: '' });
  await leaveConversations(context, userId);
}
