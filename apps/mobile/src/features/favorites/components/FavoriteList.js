import { Banner, EmptyState, PagedList } from '@podmoga/mobile/core/components/index.js';
import { useListingDistance } from '@podmoga/mobile/features/search/hooks/useListingDistance.js';
import { useResultRenderer } from '@podmoga/mobile/features/search/hooks/useResultRenderer.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFavorites } from '../hooks/useFavorites.js';
import { UnavailableFavoriteCard } from './UnavailableFavoriteCard.js';

function FavoriteCard({ listing, renderResult }) {
  return renderResult({ listing, distanceKm: useListingDistance(listing) });
}

/**
 * The favourite workers or vacancies, with the cards of the search.
 * @param {{listingType: string, favoriteIds: string[]}} props
 * @returns {import('react').ReactNode}
 */
export function FavoriteList({ listingType, favoriteIds }) {
  const { t } = useTranslation('favorites');
  const navigation = useNavigation();
  const { query, favorites, isStoredCopy } = useFavorites(listingType, favoriteIds);
  const availableFavorites = favorites.filter(({ listing }) => listing !== null);
  const renderResult = useResultRenderer(listingType, availableFavorites);

  const renderFavorite = ({ item: { id, listing } }) =>
    listing ? (
      <FavoriteCard listing={listing} renderResult={renderResult} />
    ) : (
      <UnavailableFavoriteCard listingType={listingType} listingId={id} />
    );

  const retryAction = query.isError ? { label: t('ui:retry'), onPress: query.refetch } : undefined;

  return (
    <PagedList
      // A list of no ids is known to be empty without an answer from the server.
      query={favoriteIds.length === 0 ? { ...query, data: favorites } : query}
      header={
        isStoredCopy && (
          <Banner icon="time-outline" message={t('storedCopy')} action={retryAction} />
        )
      }
      items={favorites}
      renderItem={renderFavorite}
      empty={
        <EmptyState
          icon="heart"
          title={t(`${listingType}.emptyTitle`)}
          message={t(`${listingType}.emptyMessage`)}
          action={{
            label: t('search'),
            onPress: () => navigation.popTo('Home', { screen: 'Search' }),
          }}
        />
      }
    />
  );
}
