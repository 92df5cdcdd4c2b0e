import {
  AVAILABILITY,
  buildSearchCriteria,
  getListingPoint,
  getUpcomingStartDate,
  LISTING_TYPE,
  SCHEDULE,
} from '@podmoga/domain';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useSearchViewer } from '@podmoga/mobile/features/search/hooks/useSearchViewer.js';
import { searchListings } from '@podmoga/mobile/features/search/services/searchService.js';
import { useInfiniteQuery } from '@tanstack/react-query';

const MATCH_RADIUS_KM = 25;
const PERMANENT_SCHEDULES = [SCHEDULE.FULL_TIME, SCHEDULE.ROTATION];

function buildMatchCriteria(vacancy, nowMs) {
  const origin = getListingPoint(vacancy);
  return buildSearchCriteria({
    listingType: LISTING_TYPE.WORKER,
    cityId: vacancy.cityId,
    origin,
    radiusKm: origin ? MATCH_RADIUS_KM : null,
    category: vacancy.category,
    availableBy: getUpcomingStartDate(vacancy, nowMs),
    availabilities: PERMANENT_SCHEDULES.includes(vacancy.schedule)
      ? [AVAILABILITY.LOOKING]
      : [AVAILABILITY.LOOKING, AVAILABILITY.SIDE_JOBS],
  });
}

/**
 * Workers of the vacancy's category who are available by its start date, nearest first. Without
 * a pin it searches the city.
 * @param {import('@podmoga/domain').Vacancy} vacancy
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult} `data` is the search results.
 */
export function useMatchingWorkers(vacancy) {
  const firebase = useFirebase();
  const viewer = useSearchViewer();
  const criteria = buildMatchCriteria(vacancy, viewer.nowMs);
  return useInfiniteQuery({
    queryKey: ['search', 'matchingWorkers', criteria, viewer.blockedUserIds],
    queryFn: ({ pageParam }) =>
      searchListings(firebase, {
        criteria,
        viewer: { ...viewer, nowMs: Date.now() },
        continuation: pageParam,
      }),
    initialPageParam: null,
    getNextPageParam: (page) => page.continuation,
    select: ({ pages }) => pages.flatMap((page) => page.results),
  });
}
