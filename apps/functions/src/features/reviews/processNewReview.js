import { COLLECTION, NOTIFICATION_KIND, ROLE } from '@podmoga/domain';
import { defineTrigger } from '@podmoga/functions/core/definitions.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { syncReviewMarks } from './syncReviewMarks.js';

/**
 * Marks a new review and notifies the worker. A block list does not stop the notification, because
 * the review is public and the worker can reply to it.
 */
export const processNewReview = defineTrigger({
  document: `${COLLECTION.REVIEWS}/{reviewId}`,
  async handler(context, { before, after }) {
    if (before || !after) return;
    const { authorId, workerId } = after;
    const review = await syncReviewMarks(context, { employerId: authorId, workerId });
    if (!review || review.hidden) return;
    await notifyUser(context, {
      id: `review_created_${review.id}`,
      userId: workerId,
      kind: NOTIFICATION_KIND.REVIEW_CREATED,
      actorId: authorId,
      params: { rating: review.rating },
      target: { role: ROLE.WORKER, screen: 'MyReviews' },
    });
  },
});
