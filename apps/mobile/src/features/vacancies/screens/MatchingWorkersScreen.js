import { LISTING_TYPE } from '@podmoga/domain';
import {
  Banner,
  Button,
  EmptyState,
  PagedList,
  QueryBoundary,
  Screen,
  SkeletonList,
} from '@podmoga/mobile/core/components/index.js';
import { useOpenConversation } from '@podmoga/mobile/features/chat/hooks/useOpenConversation.js';
import { WorkerCard } from '@podmoga/mobile/features/profile/components/WorkerCard.js';
import { useOpenListing } from '@podmoga/mobile/features/search/hooks/useOpenListing.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { VacancyUnavailableState } from '../components/VacancyUnavailableState.js';
import { useMatchingWorkers } from '../hooks/useMatchingWorkers.js';
import { useVacancy } from '../hooks/useVacancyQueries.js';

function MatchingWorkerCard({ result: { listing, distanceKm }, vacancy }) {
  const { t } = useTranslation('vacancies');
  const openProfile = useOpenListing(LISTING_TYPE.WORKER);
  const openConversation = useOpenConversation();
  const vacancyId = vacancy.id;
  return (
    <WorkerCard
      worker={listing}
      // Without a pin the search measures from the city centre, which is not the workplace.
      distanceKm={vacancy.lat === null ? null : distanceKm}
      onPress={() => openProfile(listing, { vacancyId })}
      footer={
        <Button
          variant="tonal"
          size="small"
          icon="chatbubble"
          label={t('profile:view.write')}
          accessibilityHint={listing.displayName}
          onPress={() => openConversation({ workerId: listing.id, vacancyId })}
        />
      }
    />
  );
}

function MatchingWorkerList({ vacancy, header }) {
  const { t } = useTranslation('vacancies');
  const navigation = useNavigation();
  const query = useMatchingWorkers(vacancy);
  // A page can end at the read limit with no match, which does not mean that there is nobody.
  const emptyState = query.hasNextPage ? (
    <EmptyState
      icon="telescope-outline"
      title={t('search:partial.title')}
      action={{ label: t('search:partial.continue'), onPress: query.fetchNextPage }}
    />
  ) : (
    <EmptyState
      icon="people"
      categories={[vacancy.category]}
      title={t('matches.emptyTitle')}
      message={t('matches.emptyMessage')}
      secondaryAction={{
        label: t('matches.search'),
        icon: 'search',
        onPress: () => navigation.popTo('Home', { screen: 'Search' }),
      }}
    />
  );
  return (
    <PagedList
      query={query}
      items={query.data}
      header={header}
      keyExtractor={({ listing }) => listing.id}
      renderItem={({ item }) => <MatchingWorkerCard result={item} vacancy={vacancy} />}
      empty={emptyState}
    />
  );
}

/**
 * Workers near a vacancy. `isNewlyPublished` makes it the confirmation of a publication.
 * @param {{route: {params: {vacancyId: string, isNewlyPublished?: boolean}}, navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function MatchingWorkersScreen({ route, navigation }) {
  const { t } = useTranslation('vacancies');
  const { vacancyId, isNewlyPublished = false } = route.params;
  const query = useVacancy(vacancyId);
  const header = isNewlyPublished && (
    <Banner
      tone="success"
      title={t('matches.publishedTitle')}
      message={t('matches.publishedMessage')}
    />
  );
  const footer = isNewlyPublished && (
    <Button
      label={t('common:action.done')}
      onPress={() => navigation.popTo('Home', { screen: 'MyItems' })}
    />
  );
  return (
    <Screen title={t('matches.title')} subtitle={query.data?.title} footer={footer}>
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList />}
        unavailable={<VacancyUnavailableState />}
      >
        {(vacancy) => <MatchingWorkerList vacancy={vacancy} header={header} />}
      </QueryBoundary>
    </Screen>
  );
}
