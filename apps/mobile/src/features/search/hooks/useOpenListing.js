import { LISTING_TYPE } from '@podmoga/domain';
import { getWorkerProfileQueryKey } from '@podmoga/mobile/features/profile/hooks/useWorkerProfile.js';
import { getVacancyQueryKey } from '@podmoga/mobile/features/vacancies/hooks/useVacancyQueries.js';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

const DETAIL_SCREENS = {
  [LISTING_TYPE.WORKER]: {
    routeName: 'WorkerProfile',
    idParam: 'workerId',
    getQueryKey: getWorkerProfileQueryKey,
  },
  [LISTING_TYPE.VACANCY]: {
    routeName: 'VacancyDetail',
    idParam: 'vacancyId',
    getQueryKey: getVacancyQueryKey,
  },
};

/**
 * Opens a listing's screen with the card's copy as its first data, so that it appears at once and
 * also offline. The screen's listener then replaces the copy.
 * @param {string} listingType
 * @returns {(listing: import('@podmoga/domain').Listing, params?: object) => void} `params` are
 *   added to the route's.
 */
export function useOpenListing(listingType) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useCallback(
    (listing, params) => {
      const { routeName, idParam, getQueryKey } = DETAIL_SCREENS[listingType];
      queryClient.setQueryData(getQueryKey(listing.id), (cached) => cached ?? listing);
      navigation.navigate(routeName, { [idParam]: listing.id, ...params });
    },
    [navigation, queryClient, listingType],
  );
}
