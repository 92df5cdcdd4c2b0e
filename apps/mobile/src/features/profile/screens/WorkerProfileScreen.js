import {
  Banner,
  QueryBoundary,
  Screen,
  UnavailableState,
} from '@podmoga/mobile/core/components/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { HiddenBanner } from '@podmoga/mobile/features/moderation/components/HiddenBanner.js';
import { ProfileReviews } from '@podmoga/mobile/features/reviews/components/ProfileReviews.js';
import { useListingDistance } from '@podmoga/mobile/features/search/hooks/useListingDistance.js';
import { useSearch } from '@podmoga/mobile/features/search/hooks/useSearch.js';
import { useTranslation } from 'react-i18next';

import { WorkerActions } from '../components/WorkerActions.js';
import { WorkerDetails } from '../components/WorkerDetails.js';
import { WorkerMenu } from '../components/WorkerMenu.js';
import { useWorkerProfile } from '../hooks/useWorkerProfile.js';

function OwnerBanner({ worker }) {
  const { t } = useTranslation('profile');
  if (worker.hidden) return <HiddenBanner hiddenReasons={worker.hiddenReasons} />;
  return worker.published ? (
    <Banner icon="eye-outline" message={t('view.ownPublished')} />
  ) : (
    <Banner tone="warning" icon="eye-off-outline" message={t('view.ownUnpublished')} />
  );
}

function ProfileBody({ worker, isOwn }) {
  const { origin } = useSearch();
  const km = useListingDistance(isOwn ? null : worker);
  const distance = km === null ? null : { km, originKind: origin.kind };
  return (
    <>
      {isOwn && <OwnerBanner worker={worker} />}
      <WorkerDetails
        worker={worker}
        distance={distance}
        reviews={<ProfileReviews worker={worker} />}
      />
    </>
  );
}

/**
 * A worker's profile as others see it. Route params: `workerId`, and `vacancyId` when it is opened
 * from a response.
 * @param {{route: object, navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function WorkerProfileScreen({ route, navigation }) {
  const { workerId, vacancyId } = route.params;
  const { t } = useTranslation('profile');
  const { userId } = useSession();
  const query = useWorkerProfile(workerId);
  const isOwn = workerId === userId;

  const unavailable = (
    <UnavailableState
      title={t('view.unavailableTitle')}
      message={t('view.unavailableMessage')}
      action={{
        label: t('view.toSearch'),
        onPress: () => navigation.popTo('Home', { screen: 'Search' }),
      }}
    />
  );

  return (
    <Screen
      scroll
      actions={query.data && !isOwn && <WorkerMenu worker={query.data} />}
      footer={query.data && <WorkerActions workerId={workerId} vacancyId={vacancyId} />}
    >
      <QueryBoundary query={query} unavailable={unavailable}>
        {(worker) => <ProfileBody worker={worker} isOwn={isOwn} />}
      </QueryBoundary>
    </Screen>
  );
}
