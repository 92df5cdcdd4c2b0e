import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { readDocument } from '@podmoga/functions/core/documents.js';

/**
 * Reads a review that its worker is replying to. Throws `NOT_FOUND`, `FORBIDDEN` for a review of
 * someone else, or `CONTENT_HIDDEN`.
 * @param {FirebaseFirestore.Transaction} transaction
 * @param {FirebaseFirestore.DocumentReference} reference
 * @param {string} workerId
 * @returns {Promise<object>}
 */
export async function readReceivedReview(transaction, reference, workerId) {
  const review = await readDocument(reference, transaction);
  if (!review) throw new DomainError(ERROR_CODE.NOT_FOUND);
  if (review.workerId !== workerId) throw new DomainError(ERROR_CODE.FORBIDDEN);
  if (review.hidden || review.replyHiddenReasons?.length > 0) {
    throw new DomainError(ERROR_CODE.CONTENT_HIDDEN);
  }
  return review;
}
