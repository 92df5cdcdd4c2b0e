import { DomainError, ERROR_CODE, LIMITS } from '@podmoga/domain';
import { useToast } from '@podmoga/mobile/core/components/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useMutation } from '@tanstack/react-query';
import { setFavorite } from '../services/favoritesService.js';
import { useFavoriteIds } from './useFavoriteIds.js';

/**
 * Firestore's listener shows a change at once and reverts a refused one, so there is no separate
 * optimistic state.
 * @param {string} listingType
 * @param {string} listingId
 * @returns {{isFavorite: boolean, toggleFavorite: () => void}} A failure is shown as a toast.
 */
export function useFavorite(listingType, listingId) {
  const firebase = useFirebase();
  const toast = useToast();
  const { userId } = useSession();
  const { data: favoriteIds = [] } = useFavoriteIds(listingType);
  const isFavorite = favoriteIds.includes(listingId);

  const { mutate } = useMutation({
    mutationFn: (change) => {
      if (change.isFavorite && favoriteIds.length >= LIMITS.FAVORITE_MAX_COUNT) {
        throw new DomainError(ERROR_CODE.LIST_FULL, { max: LIMITS.FAVORITE_MAX_COUNT });
      }
      return setFavorite(firebase, change);
    },
    onError: toast.showError,
  });

  function toggleFavorite() {
    mutate({ userId, listingType, listingId, isFavorite: !isFavorite });
  }

  return { isFavorite, toggleFavorite };
}
