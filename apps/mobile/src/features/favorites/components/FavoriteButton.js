import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { IconButton } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';
import { useFavorite } from '../hooks/useFavorite.js';
import { useStoredFavorites } from '../hooks/useStoredFavorites.js';

/**
 * The heart that adds a worker or a vacancy to the favourites, and removes it.
 * @param {{listingType: string, listing: import('@podmoga/domain').Listing}} props
 * @returns {import('react').ReactNode}
 */
export function FavoriteButton({ listingType, listing }) {
  const { t } = useTranslation('favorites');
  const { system } = useAdapters();
  const { isFavorite, toggleFavorite } = useFavorite(listingType, listing.id);
  const { storeFavorites } = useStoredFavorites(listingType);

  function changeFavorite() {
    system.playLightHaptic();
    if (!isFavorite) storeFavorites([{ id: listing.id, listing }]);
    toggleFavorite();
  }

  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      tone={isFavorite ? 'favorite' : 'secondary'}
      label={isFavorite ? t('remove') : t('add')}
      onPress={changeFavorite}
    />
  );
}
