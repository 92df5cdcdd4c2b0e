import { isListingVisible } from '@podmoga/domain';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useSearchViewer } from '@podmoga/mobile/features/search/hooks/useSearchViewer.js';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { readFavorites } from '../services/favoritesService.js';
import { useStoredFavorites } from './useStoredFavorites.js';

const PAGE_SIZE = 30;

/** A listing can expire, or its owner can be blocked, after it was stored. */
function selectStoredFavorites(storedFavorites, { listingType, listingIds, viewer }) {
  return listingIds
    .flatMap((listingId) => storedFavorites.filter(({ id }) => id === listingId))
    .map(({ id, listing }) => ({
      id,
      listing: listing && isListingVisible(listingType, listing, viewer) ? listing : null,
    }));
}

/**
 * Pages through the listings of `favoriteIds`. An available listing stays in `favorites` after its
 * removal until the screen closes, so that a second tap on the heart undoes a mistaken one.
 * Offline or after a failure the favourites come from the stored copy.
 * @param {string} listingType
 * @param {string[]} favoriteIds
 * @returns {{query: import('@tanstack/react-query').UseInfiniteQueryResult,
 *   favorites: import('../services/favoritesService.js').Favorite[], isStoredCopy: boolean}}
 */
export function useFavorites(listingType, favoriteIds) {
  const firebase = useFirebase();
  const viewer = useSearchViewer();
  const isOnline = useIsOnline();
  const { storedFavorites, storeFavorites } = useStoredFavorites(listingType);
  const [listedIds, setListedIds] = useState(favoriteIds);
  if (favoriteIds.some((id) => !listedIds.includes(id))) setListedIds(favoriteIds);

  const query = useInfiniteQuery({
    queryKey: ['favorites', listingType, listedIds, viewer.blockedUserIds],
    queryFn: ({ pageParam: offset }) =>
      readFavorites(firebase, {
        listingType,
        listingIds: listedIds.slice(offset, offset + PAGE_SIZE),
        viewer: { ...viewer, nowMs: Date.now() },
      }),
    initialPageParam: 0,
    getNextPageParam: (_page, _pages, offset) =>
      offset + PAGE_SIZE < listedIds.length ? offset + PAGE_SIZE : null,
  });

  const pages = query.data?.pages;
  useEffect(() => {
    if (pages) storeFavorites(pages.flat());
  }, [pages, storeFavorites]);

  const fallbackFavorites =
    !isOnline || query.isError
      ? selectStoredFavorites(storedFavorites, { listingType, listingIds: listedIds, viewer })
      : [];
  const favorites = (pages?.flat() ?? fallbackFavorites).filter(
    ({ id, listing }) => listing !== null || favoriteIds.includes(id),
  );
  return { query, favorites, isStoredCopy: !pages && favorites.length > 0 };
}
