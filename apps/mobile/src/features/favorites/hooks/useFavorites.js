import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useSearchViewer } from '@podmoga/mobile/features/search/hooks/useSearchViewer.js';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { readFavorites } from '../services/favoritesService.js';

const PAGE_SIZE = 30;

/**
 * Pages through the listings of `favoriteIds`. An available listing stays in `favorites` after its
 * removal until the screen closes, so that a second tap on the heart undoes a mistaken one.
 * @param {string} listingType
 * @param {string[]} favoriteIds
 * @returns {{query: import('@tanstack/react-query').UseInfiniteQueryResult,
 *   favorites: import('../services/favoritesService.js').Favorite[]}}
 */
export function useFavorites(listingType, favoriteIds) {
  const firebase = useFirebase();
  const viewer = useSearchViewer();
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

  const favorites = (query.data?.pages.flat() ?? []).filter(
    ({ id, listing }) => listing !== null || favoriteIds.includes(id),
  );
  return { query, favorites };
}
