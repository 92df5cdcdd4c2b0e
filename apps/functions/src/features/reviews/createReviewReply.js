import {
  COLLECTION,
  DomainError,
  ERROR_CODE,
  NOTIFICATION_KIND,
  reviewReplySchema,
  ROLE,
} from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { readReceivedReview } from './readReceivedReview.js';

/** Posts the worker's only reply to a review. A retry with the same text succeeds. */
export const createReviewReply = defineCallable({
  schema: reviewReplySchema,
  role: ROLE.WORKER,
  async handler(context, { input: { reviewId, text }, user }) {
    const { db, clock } = context;
    const reference = db.collection(COLLECTION.REVIEWS).doc(reviewId);
    const { authorId } = await db.runTransaction(async (transaction) => {
      const review = await readReceivedReview(transaction, reference, user.id);
      if (review.reply === null) {
        transaction.update(reference, { reply: text, replyAt: new Date(clock.now()) });
      } else if (review.reply !== text) {
        throw new DomainError(ERROR_CODE.ALREADY_REPLIED);
      }
      return review;
    });

    await notifyUser(context, {
      id: `review_replied_${reviewId}`,
      userId: authorId,
      kind: NOTIFICATION_KIND.REVIEW_REPLIED,
      actorId: user.id,
      target: { role: ROLE.EMPLOYER, screen: 'ReviewEditor', params: { workerId: user.id } },
    });
  },
});
