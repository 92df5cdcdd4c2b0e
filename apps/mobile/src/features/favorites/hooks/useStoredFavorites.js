import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** @typedef {import('../services/favoritesService.js').Favorite} Favorite */

/** The most favourites kept for reading offline, for each listing type. */
const STORED_FAVORITE_LIMIT = 60;

const getQueryKey = (listingType) => ['storedFavorites', listingType];

/**
 * The copy of the newest favourites that outlasts a restart.
 * @param {string} listingType
 * @returns {{storedFavorites: Favorite[], storeFavorites: (favorites: Favorite[]) => void}}
 *   `storeFavorites` puts its argument ahead of the other stored entries.
 */
export function useStoredFavorites(listingType) {
  const queryClient = useQueryClient();
  const { data: storedFavorites = [] } = useQuery({
    queryKey: getQueryKey(listingType),
    queryFn: skipToken,
    meta: { persist: true },
  });

  const storeFavorites = useCallback(
    (favorites) => {
      queryClient.setQueryData(getQueryKey(listingType), (previousFavorites = []) => {
        const newIds = new Set(favorites.map(({ id }) => id));
        const otherFavorites = previousFavorites.filter(({ id }) => !newIds.has(id));
        return [...favorites, ...otherFavorites].slice(0, STORED_FAVORITE_LIMIT);
      });
    },
    [queryClient, listingType],
  );

  return { storedFavorites, storeFavorites };
}
