import { mixed, object } from 'yup';
import { LIMITS, VALIDATION_CODE, createIdSchema, createTextSchema } from '../core/index.js';
import { RATINGS } from './ratingSummary.js';

/**
 * @typedef {object} Review
 * @property {string} id
 * @property {string} authorId
 * @property {string} workerId
 * @property {number} rating
 * @property {string} text
 * @property {number} createdAt
 * @property {string | null} reply
 * @property {number | null} replyAt The time of the first version of `reply`.
 * @property {string[]} [replyHiddenReasons] Absent until moderation first changes the reply. While it has any, `reply` is empty.
 * @property {boolean} hadInterview
 * @property {boolean} wasHired
 * @property {boolean} hidden
 * @property {string[]} hiddenReasons
 */

/** What an employer can do about their review of one worker. */
export const REVIEW_ACCESS = {
  CREATE: 'create',
  EDIT: 'edit',
  READ_ONLY: 'read_only',
  CONVERSATION_REQUIRED: 'conversation_required',
};

/** Maximum length of a worker's reply. */
export const REVIEW_REPLY_MAX_LENGTH = 2000;

/** The review form. */
export const reviewFormSchema = object({
  rating: mixed()
    .required(VALIDATION_CODE.RATING_REQUIRED)
    .oneOf(RATINGS, VALIDATION_CODE.RATING_REQUIRED),
  text: createTextSchema({ min: LIMITS.REVIEW_MIN_LENGTH, max: LIMITS.REVIEW_MAX_LENGTH }),
});

/** The reply form. */
export const reviewReplyFormSchema = object({
  text: createTextSchema({ min: 1, max: REVIEW_REPLY_MAX_LENGTH }),
});

/** Input of `createReviewReply` and `updateReviewReply`. */
export const reviewReplySchema = reviewReplyFormSchema.shape({ reviewId: createIdSchema() });

/**
 * @param {number} postedAtMs `createdAt` of a review, or `replyAt` of its reply.
 * @returns {number} The first instant at which the text can no longer be edited.
 */
export function getEditDeadline(postedAtMs) {
  return postedAtMs + LIMITS.REVIEW_EDIT_WINDOW_MS;
}

/**
 * @param {number} postedAtMs `createdAt` of a review, or `replyAt` of its reply.
 * @param {number} nowMs
 * @returns {boolean}
 */
export function isWithinEditWindow(postedAtMs, nowMs) {
  return nowMs < getEditDeadline(postedAtMs);
}

/**
 * @param {{review: Review | null, conversation: {lastMessageAt: number | null} | null}} state The
 *   employer's review of the worker, and the conversation in which they are the employer.
 * @param {number} nowMs
 * @returns {string} A `REVIEW_ACCESS` value.
 */
export function getReviewAccess({ review, conversation }, nowMs) {
  if (review) {
    const isEditable = isWithinEditWindow(review.createdAt, nowMs);
    return isEditable ? REVIEW_ACCESS.EDIT : REVIEW_ACCESS.READ_ONLY;
  }
  return conversation?.lastMessageAt ? REVIEW_ACCESS.CREATE : REVIEW_ACCESS.CONVERSATION_REQUIRED;
}
