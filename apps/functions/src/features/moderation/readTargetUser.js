import { COLLECTION, DomainError, ERROR_CODE } from '@podmoga/domain';

/**
 * Reads the account that a moderator acts on. Throws `OWN_CASE` for their own, and `NOT_FOUND` for
 * a deleted one.
 * @param {FirebaseFirestore.Firestore} db
 * @param {{userId: string, moderatorId: string | null}} ids
 * @param {FirebaseFirestore.Transaction} [transaction]
 * @returns {Promise<FirebaseFirestore.DocumentSnapshot>}
 */
export async function readTargetUser(db, { userId, moderatorId }, transaction) {
  if (userId === moderatorId) throw new DomainError(ERROR_CODE.OWN_CASE);
  const [user] = await (transaction ?? db).getAll(db.collection(COLLECTION.USERS).doc(userId));
  if (!user.exists || user.get('deleting')) throw new DomainError(ERROR_CODE.NOT_FOUND);
  return user;
}
