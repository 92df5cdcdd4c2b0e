import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { readDocument } from '@podmoga/functions/core/documents.js';

/**
 * Reads a vacancy, and throws `FORBIDDEN` when `userId` is not its owner.
 * @param {FirebaseFirestore.Transaction} transaction
 * @param {FirebaseFirestore.DocumentReference} reference
 * @param {string} userId
 * @returns {Promise<object | null>} The result of `readVacancy`.
 */
export async function readOwnVacancy(transaction, reference, userId) {
  const vacancy = await readVacancy(transaction, reference);
  if (vacancy && vacancy.employerId !== userId) throw new DomainError(ERROR_CODE.FORBIDDEN);
  return vacancy;
}

/**
 * @param {FirebaseFirestore.Transaction} transaction
 * @param {FirebaseFirestore.DocumentReference} reference
 * @returns {Promise<object | null>} `null` for a missing vacancy. `expiresAt` is in milliseconds,
 *   as the domain's status rules expect.
 */
export async function readVacancy(transaction, reference) {
  const vacancy = await readDocument(reference, transaction);
  return vacancy && { ...vacancy, expiresAt: vacancy.expiresAt?.toMillis() ?? null };
}
