import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveQuery, usePagedQuery } from '@podmoga/mobile/core/query/index.js';
import { readReviewPage, subscribeToLatestReviews } from '../services/reviewService.js';

export { LATEST_REVIEW_COUNT } from '../services/reviewService.js';

/**
 * @param {string} workerId
 * @returns {import('@tanstack/react-query').UseQueryResult<import('@podmoga/domain').Review[]>}
 */
export function useLatestReviews(workerId) {
  const firebase = useFirebase();
  return useLiveQuery({
    queryKey: ['reviews', 'latest', workerId],
    subscribe: (onData, onError) => subscribeToLatestReviews(firebase, workerId, onData, onError),
  });
}

/**
 * @param {string} workerId
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult} `data` is the loaded reviews.
 */
export function useReviewPages(workerId) {
  const firebase = useFirebase();
  const readItems = (cursor) => readReviewPage(firebase, { workerId, cursor });
  // A notification about a new review opens this list, so each visit reads again.
  return usePagedQuery(['reviews', 'pages', workerId], readItems, { staleTime: 0 });
}
