import { COLLECTION, DomainError } from '@podmoga/domain';

/**
 * Throws `errorCode` with `{max}` when the employer already has `max` vacancies in `statuses`.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {FirebaseFirestore.Transaction} transaction
 * @param {{employerId: string, statuses: string[], max: number, errorCode: string}} countLimit
 * @returns {Promise<void>}
 */
export async function assertVacancyCount(
  { db },
  transaction,
  { employerId, statuses, max, errorCode },
) {
  const { size } = await transaction.get(
    db
      .collection(COLLECTION.VACANCIES)
      .where('employerId', '==', employerId)
      .where('status', 'in', statuses)
      .limit(max)
      .select(),
  );
  if (size >= max) throw new DomainError(errorCode, { max });
}
