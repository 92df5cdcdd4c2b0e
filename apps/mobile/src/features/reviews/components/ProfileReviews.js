import { ROLE } from '@podmoga/domain';
import {
  QueryBoundary,
  Section,
  SkeletonList,
  Text,
} from '@podmoga/mobile/core/components/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LATEST_REVIEW_COUNT, useLatestReviews } from '../hooks/useReviewQueries.js';
import { RatingSummary } from './RatingSummary.js';
import { ReviewAction } from './ReviewAction.js';
import { ReviewCard } from './ReviewCard.js';

function LatestReviews({ workerId }) {
  const query = useLatestReviews(workerId);
  return (
    <QueryBoundary query={query} skeleton={<SkeletonList count={1} />} compact>
      {(reviews) => reviews.map((review) => <ReviewCard key={review.id} review={review} />)}
    </QueryBoundary>
  );
}

/**
 * The reviews section of a worker's profile.
 * @param {{worker: import('@podmoga/domain').WorkerProfile}} props
 * @returns {import('react').ReactNode}
 */
export function ProfileReviews({ worker }) {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const { userId, user } = useSession();
  const isOwn = worker.id === userId;
  const hasReviews = worker.ratingCount > 0;

  const showAllAction = {
    label: t('showAll', { total: worker.ratingCount }),
    onPress: () =>
      isOwn
        ? navigation.navigate('MyReviews')
        : navigation.navigate('WorkerReviews', { workerId: worker.id }),
  };

  return (
    <Section
      title={t('title')}
      action={worker.ratingCount > LATEST_REVIEW_COUNT ? showAllAction : undefined}
    >
      {hasReviews ? (
        <>
          <RatingSummary worker={worker} />
          <LatestReviews workerId={worker.id} />
        </>
      ) : (
        <Text tone="secondary">{t('empty.title')}</Text>
      )}
      {!isOwn && user.roles.includes(ROLE.EMPLOYER) && <ReviewAction workerId={worker.id} />}
    </Section>
  );
}
