import { buildHiddenFields, COLLECTION, HIDDEN_REASON } from '@podmoga/domain';
import { forEachPage, readDocument } from '@podmoga/functions/core/documents.js';
import { cancelUpcomingInterviews } from '../chat/cancelUpcomingInterviews.js';

const OWNER_FIELD_BY_COLLECTION = {
  [COLLECTION.WORKER_PROFILES]: 'userId',
  [COLLECTION.VACANCIES]: 'employerId',
  [COLLECTION.REVIEWS]: 'authorId',
};

async function updateAuthUser(auth, userReference) {
  const user = await readDocument(userReference);
  if (!user) return;
  try {
    await auth.updateUser(user.id, { disabled: user.blocked });
    if (user.blocked) await auth.revokeRefreshTokens(user.id);
  } catch (error) {
    // The Auth user is created by the first sign-in, and removed by account deletion.
    if (error.code !== 'auth/user-not-found') throw error;
  }
  // Auth is outside any transaction, so a concurrent change of `blocked` is applied again.
  const currentUser = await readDocument(userReference);
  if (currentUser?.blocked !== user.blocked) await updateAuthUser(auth, userReference);
}

// Each page reads the account again, so that a slow run cannot undo a later unblocking.
function updateContentPage(db, userReference, page) {
  return db.runTransaction(async (transaction) => {
    const [user, ...items] = await transaction.getAll(userReference, ...page.map(({ ref }) => ref));
    if (!user.exists) return;
    const isBlocked = user.get('blocked');
    for (const item of items.filter(({ exists }) => exists)) {
      const hiddenReasons = item.get('hiddenReasons');
      if (hiddenReasons.includes(HIDDEN_REASON.BLOCKED) === isBlocked) continue;
      const changes = { [HIDDEN_REASON.BLOCKED]: isBlocked };
      transaction.update(item.ref, buildHiddenFields(hiddenReasons, changes));
    }
  });
}

/**
 * Brings a user's Auth record, profile, vacancies and reviews in line with `users.blocked`, and
 * cancels a blocked user's interviews. Another call finishes an interrupted one.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function applyUserBlock(context, userId) {
  const { db, auth } = context;
  const userReference = db.collection(COLLECTION.USERS).doc(userId);
  await updateAuthUser(auth, userReference);
  for (const [collectionName, ownerField] of Object.entries(OWNER_FIELD_BY_COLLECTION)) {
    const query = db.collection(collectionName).where(ownerField, '==', userId).select();
    await forEachPage(query, (page) => updateContentPage(db, userReference, page));
  }
  if ((await readDocument(userReference))?.blocked) await cancelUpcomingInterviews(context, userId);
}
