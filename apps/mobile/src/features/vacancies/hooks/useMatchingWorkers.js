import {
  AVAILABILITY,
  buildSearchCriteria,
  getListingPoint,
  LISTING_TYPE,
  SCHEDULE,
} from '@podmoga/domain';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useBlockedUsers } from '@podmoga/mobile/features/blocking/hooks/useBlockedUsers.js';
import { searchListings } from '@podmoga/mobile/features/search/services/searchService.js';
import { useInfiniteQuery } from '@tanstack/react-query';

const MATCH_RADIUS_KM = 25;
const PERMANENT_SCHEDULES = [SCHEDULE.FULL_TIME, SCHEDULE.ROTATION];

function buildMatchCriteria(vacancy) {
  const origin = getListingPoint(vacancy);
  return buildSearchCriteria({
    listingType: LISTING_TYPE.WORKER,
    cityId: vacancy.cityId,
    origin,
    radiusKm: origin ? MATCH_RADIUS_KM : null,
    category: vacancy.category,
    availabilities: PERMANENT_SCHEDULES.includes(vacancy.schedule)
      ? [AVAILABILITY.LOOKING]
      : [AVAILABILITY.LOOKING, AVAILABILITY.SIDE_JOBS],
  });
}

/**
 * Available workers of the vacancy's category, nearest first. Without a pin it searches the city.
 * @param {import('@podmoga/domain').Vacancy} vacancy
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult} `data` is the search results.
 */
export function useMatchingWorkers(vacancy) {
  const firebase = useFirebase();
  const { userId } = useSession();
  const { blockedUserIds } = useBlockedUsers();
  const criteria = buildMatchCriteria(vacancy);
  return useInfiniteQuery({
    queryKey: ['search', 'matchingWorkers', criteria, blockedUserIds],
    queryFn: ({ pageParam }) =>
      searchListings(firebase, {
        criteria,
        viewer: { userId, blockedUserIds, nowMs: Date.now() },
        continuation: pageParam,
      }),
    initialPageParam: null,
    getNextPageParam: (page) => page.continuation,
    select: ({ pages }) => pages.flatMap((page) => page.results),
  });
}
