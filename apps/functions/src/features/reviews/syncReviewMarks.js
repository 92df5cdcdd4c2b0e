import { COLLECTION, getReviewId } from '@podmoga/domain';
import { hasChangedFields, readDocument } from '@podmoga/functions/core/documents.js';

/**
 * Derives `hadInterview` and `wasHired` of an employer's review from `interviews` and `responses`.
 * Account deletion removes both sources, so the marks of a deleted author are left as they are.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {{employerId: string, workerId: string}} parties
 * @returns {Promise<object | null>} The review, or `null` when it or its author does not exist.
 */
export function syncReviewMarks({ db }, { employerId, workerId }) {
  const reviewId = getReviewId({ workerId, authorId: employerId });
  const reference = db.collection(COLLECTION.REVIEWS).doc(reviewId);
  const queryParties = (collectionName) =>
    db
      .collection(collectionName)
      .where('employerId', '==', employerId)
      .where('workerId', '==', workerId);

  return db.runTransaction(async (transaction) => {
    const review = await readDocument(reference, transaction);
    if (!review) return null;
    const author = await readDocument(db.collection(COLLECTION.USERS).doc(employerId), transaction);
    if (!author || author.deleting) return null;

    const hasMatch = async (query) => !(await transaction.get(query.limit(1))).empty;
    const marks = {
      hadInterview: await hasMatch(queryParties(COLLECTION.INTERVIEWS)),
      wasHired: await hasMatch(queryParties(COLLECTION.RESPONSES).where('hired', '==', true)),
    };
    if (hasChangedFields(review, marks, Object.keys(marks))) transaction.update(reference, marks);
    return review;
  });
}
