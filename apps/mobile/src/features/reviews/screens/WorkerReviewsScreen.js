import { EmptyState, Screen } from '@podmoga/mobile/core/components/index.js';
import { usePublicUser } from '@podmoga/mobile/core/session/index.js';
import { useTranslation } from 'react-i18next';

import { ReviewList } from '../components/ReviewList.js';

/**
 * All reviews of a worker. Route params: `workerId`.
 * @param {{route: object}} props
 * @returns {import('react').ReactNode}
 */
export function WorkerReviewsScreen({ route }) {
  const { workerId } = route.params;
  const { t } = useTranslation('reviews');
  const worker = usePublicUser(workerId);
  return (
    <Screen title={t('title')} subtitle={worker?.displayName}>
      <ReviewList
        workerId={workerId}
        empty={<EmptyState icon="star" title={t('empty.title')} message={t('empty.message')} />}
      />
    </Screen>
  );
}
