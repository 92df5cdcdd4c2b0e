import { MyReviewsScreen } from './screens/MyReviewsScreen.js';
import { ReviewEditorScreen } from './screens/ReviewEditorScreen.js';
import { ReviewReplyScreen } from './screens/ReviewReplyScreen.js';
import { WorkerReviewsScreen } from './screens/WorkerReviewsScreen.js';

/** Stack screens by route name. */
export const screens = {
  MyReviews: MyReviewsScreen,
  ReviewEditor: ReviewEditorScreen,
  ReviewReply: ReviewReplyScreen,
  WorkerReviews: WorkerReviewsScreen,
};
