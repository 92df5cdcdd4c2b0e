import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveQuery } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { subscribeToFavoriteIds } from '../services/favoritesService.js';

/**
 * The ids of the user's favourites, newest first. All callers share one Firestore listener.
 * @param {string} listingType
 * @returns {import('@tanstack/react-query').UseQueryResult<string[]>}
 */
export function useFavoriteIds(listingType) {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: ['favoriteIds', listingType],
    subscribe: (onData, onError) =>
      subscribeToFavoriteIds(firebase, { userId, listingType }, onData, onError),
    meta: { persist: true },
  });
}
