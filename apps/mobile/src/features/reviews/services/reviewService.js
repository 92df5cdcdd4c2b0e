import { COLLECTION, DomainError, ERROR_CODE, getReviewId } from '@podmoga/domain';
import {
  awaitWrite,
  callFunction,
  readPage,
  subscribeToFirstMatch,
  subscribeToQuery,
} from '@podmoga/mobile/core/firebase/index.js';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
} from 'firebase/firestore';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */
/** @typedef {import('@podmoga/domain').Review} Review */

/** The reviews that a profile shows. */
export const LATEST_REVIEW_COUNT = 3;

function buildVisibleReviewsQuery(firestore, workerId) {
  return query(
    collection(firestore, COLLECTION.REVIEWS),
    where('workerId', '==', workerId),
    where('hidden', '==', false),
    orderBy('createdAt', 'desc'),
  );
}

function buildNewReview(fields) {
  return {
    ...fields,
    createdAt: serverTimestamp(),
    reply: null,
    replyAt: null,
    hadInterview: false,
    wasHired: false,
    hidden: false,
    hiddenReasons: [],
  };
}

/**
 * @param {FirebaseClient} firebase
 * @param {{workerId: string, cursor?: object | null}} request
 * @returns {Promise<{items: Review[], nextCursor: object | null}>} Visible reviews, newest first.
 */
export function readReviewPage({ firestore }, { workerId, cursor }) {
  return readPage(buildVisibleReviewsQuery(firestore, workerId), { cursor });
}

/**
 * Listens to the three newest visible reviews of a worker.
 * @param {FirebaseClient} firebase
 * @param {string} workerId
 * @param {(reviews: Review[]) => void} onData
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToLatestReviews({ firestore }, workerId, onData, onError) {
  const reviews = query(buildVisibleReviewsQuery(firestore, workerId), limit(LATEST_REVIEW_COUNT));
  return subscribeToQuery(reviews, onData, onError);
}

/**
 * @param {FirebaseClient} firebase
 * @param {{workerId: string, authorId: string}} ids
 * @param {(review: Review | null) => void} onData
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToReview({ firestore }, { workerId, authorId }, onData, onError) {
  const reviewQuery = query(
    collection(firestore, COLLECTION.REVIEWS),
    where('workerId', '==', workerId),
    where('authorId', '==', authorId),
  );
  return subscribeToFirstMatch(reviewQuery, onData, onError);
}

/**
 * Creates the author's review of a worker, or edits it. A retry after a lost acknowledgement finds
 * the stored review and becomes an edit.
 * @param {FirebaseClient} firebase
 * @param {{workerId: string, authorId: string, rating: number, text: string}} review
 * @returns {Promise<void>}
 */
export async function saveReview({ firestore }, { workerId, authorId, rating, text }) {
  const reference = doc(firestore, COLLECTION.REVIEWS, getReviewId({ workerId, authorId }));
  let isEdit = false;
  const write = runTransaction(firestore, async (transaction) => {
    isEdit = (await transaction.get(reference)).exists();
    if (isEdit) transaction.update(reference, { rating, text });
    else transaction.set(reference, buildNewReview({ workerId, authorId, rating, text }));
  });
  try {
    await awaitWrite(write);
  } catch (error) {
    const isEditRefused = isEdit && error.code === ERROR_CODE.FORBIDDEN;
    throw isEditRefused ? new DomainError(ERROR_CODE.EDIT_WINDOW_CLOSED) : error;
  }
}

/**
 * Posts the worker's reply to `review`, or edits the reply that it has.
 * @param {FirebaseClient} firebase
 * @param {Review} review
 * @param {string} text
 * @returns {Promise<void>}
 */
export function saveReviewReply(firebase, review, text) {
  const name = review.reply === null ? 'createReviewReply' : 'updateReviewReply';
  return callFunction(firebase, name, { reviewId: review.id, text });
}
