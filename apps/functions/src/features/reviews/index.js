export { createReviewReply } from './createReviewReply.js';
export { markReviewOnHire, markReviewOnInterview } from './markTriggers.js';
export { processNewReview } from './processNewReview.js';
export { recomputeWorkerRating } from './recomputeWorkerRating.js';
export { updateReviewReply } from './updateReviewReply.js';
