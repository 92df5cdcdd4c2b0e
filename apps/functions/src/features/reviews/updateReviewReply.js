import {
  COLLECTION,
  DomainError,
  ERROR_CODE,
  isWithinEditWindow,
  reviewReplySchema,
  ROLE,
} from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readReceivedReview } from './readReceivedReview.js';

/** Edits a reply within 7 days of posting it. An edit does not extend the window. */
export const updateReviewReply = defineCallable({
  schema: reviewReplySchema,
  role: ROLE.WORKER,
  async handler({ db, clock }, { input: { reviewId, text }, user }) {
    const reference = db.collection(COLLECTION.REVIEWS).doc(reviewId);
    await db.runTransaction(async (transaction) => {
      const { reply, replyAt } = await readReceivedReview(transaction, reference, user.id);
      if (reply === null) throw new DomainError(ERROR_CODE.NOT_FOUND);
      if (!isWithinEditWindow(replyAt.toMillis(), clock.now())) {
        throw new DomainError(ERROR_CODE.EDIT_WINDOW_CLOSED);
      }
      transaction.update(reference, { reply: text });
    });
  },
});
