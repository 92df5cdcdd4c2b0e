import { COLLECTION, DomainError, ERROR_CODE, USER_LIST } from '@podmoga/domain';

/**
 * @param {FirebaseFirestore.DocumentSnapshot} user A `users` document.
 * @returns {boolean} Whether the account exists and is neither blocked nor being deleted.
 */
export function isAccountActive(user) {
  return user.exists && !user.get('blocked') && !user.get('deleting');
}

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
  const includesUser = (list, userId) => (list.get('userIds') ?? []).includes(userId);
  return (
    isAccountActive(firstUser) &&
    isAccountActive(secondUser) &&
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
