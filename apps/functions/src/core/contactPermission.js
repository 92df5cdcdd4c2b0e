import { COLLECTION, DomainError, ERROR_CODE, USER_LIST } from '@podmoga/domain';

/**
 * Whether two users may reach each other: both accounts are active and neither blocked the other.
 * @param {import('../createFunctions.js').Context} context
 * @param {string} firstUserId
 * @param {string} secondUserId
 * @returns {Promise<boolean>}
 */
export async function isContactAllowed({ db }, firstUserId, secondUserId) {
  const userIds = [firstUserId, secondUserId];
  const userReferences = userIds.map((userId) => db.collection(COLLECTION.USERS).doc(userId));
  const listReferences = userReferences.map((reference) =>
    reference.collection(COLLECTION.LISTS).doc(USER_LIST.BLOCKED_USERS),
  );
  const [firstUser, secondUser, firstList, secondList] = await db.getAll(
    ...userReferences,
    ...listReferences,
  );
  const isActive = (user) => user.exists && !user.get('blocked') && !user.get('deleting');
  const includesUser = (list, userId) => (list.get('userIds') ?? []).includes(userId);
  return (
    isActive(firstUser) &&
    isActive(secondUser) &&
    !includesUser(firstList, secondUserId) &&
    !includesUser(secondList, firstUserId)
  );
}

/**
 * Throws `USER_UNAVAILABLE` unless `isContactAllowed`; the error does not reveal who blocked whom.
 * @param {import('../createFunctions.js').Context} context
 * @param {string} firstUserId
 * @param {string} secondUserId
 * @returns {Promise<void>}
 */
export async function assertContactAllowed(context, firstUserId, secondUserId) {
  if (!(await isContactAllowed(context, firstUserId, secondUserId))) {
    throw new DomainError(ERROR_CODE.USER_UNAVAILABLE);
  }
}
