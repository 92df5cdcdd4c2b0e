import { PagedList } from '@podmoga/mobile/core/components/index.js';
import { useWorkerProfile } from '@podmoga/mobile/features/profile/hooks/useWorkerProfile.js';

import { useReviewPages } from '../hooks/useReviewQueries.js';
import { RatingSummary } from './RatingSummary.js';
import { ReviewCard } from './ReviewCard.js';

/**
 * The rating summary and all visible reviews of a worker, newest first.
 * @param {{workerId: string, empty: import('react').ReactNode,
 *   renderFooter?: (review: import('@podmoga/domain').Review) => import('react').ReactNode}} props
 *   `renderFooter` gives the controls of a review's card.
 * @returns {import('react').ReactNode}
 */
export function ReviewList({ workerId, empty, renderFooter }) {
  const query = useReviewPages(workerId);
  const { data: worker } = useWorkerProfile(workerId);
  return (
    <PagedList
      query={query}
      items={query.data}
      renderItem={({ item }) => <ReviewCard review={item} footer={renderFooter?.(item)} />}
      header={worker?.ratingCount > 0 && <RatingSummary worker={worker} />}
      empty={empty}
    />
  );
}
