import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { IconButton } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';
import { useFavorite } from '../hooks/useFavorite.js';

/**
 * The heart that adds a worker or a vacancy to the favourites, and removes it.
 * @param {{listingType: string, listingId: string}} props
 * @returns {import('react').ReactNode}
 */
export function FavoriteButton({ listingType, listingId }) {
  const { t } = useTranslation('favorites');
  const { system } = useAdapters();
  const { isFavorite, toggleFavorite } = useFavorite(listingType, listingId);

  function toggleWithHaptic() {
    system.playLightHaptic();
    toggleFavorite();
  }

  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      tone={isFavorite ? 'favorite' : 'secondary'}
      label={isFavorite ? t('remove') : t('add')}
      onPress={toggleWithHaptic}
    />
  );
}
