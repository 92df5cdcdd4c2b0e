import { buildRatingSummary, COLLECTION, RATINGS } from '@podmoga/domain';
import { defineTrigger } from '@podmoga/functions/core/definitions.js';
import { hasChangedFields, updateDerivedFields } from '@podmoga/functions/core/documents.js';

async function computeRatingSummary(db, workerId) {
  const visibleReviews = db
    .collection(COLLECTION.REVIEWS)
    .where('workerId', '==', workerId)
    .where('hidden', '==', false);
  const counts = await Promise.all(
    RATINGS.map((rating) => visibleReviews.where('rating', '==', rating).count().get()),
  );
  return buildRatingSummary(counts.map((snapshot) => snapshot.data().count));
}

/** Recomputes the rating fields of a profile from its visible reviews. */
export const recomputeWorkerRating = defineTrigger({
  document: `${COLLECTION.REVIEWS}/{reviewId}`,
  async handler({ db }, { before, after }) {
    if (!hasChangedFields(before, after, ['rating', 'hidden'])) return;
    const { workerId } = after ?? before;
    const reference = db.collection(COLLECTION.WORKER_PROFILES).doc(workerId);
    await updateDerivedFields(reference, () => computeRatingSummary(db, workerId));
  },
});
