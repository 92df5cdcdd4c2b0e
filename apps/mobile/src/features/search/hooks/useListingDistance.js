import { calculateListingDistanceKm } from '@podmoga/domain';

import { useSearch } from './useSearch.js';

/**
 * @param {import('@podmoga/domain').Listing | null | undefined} listing
 * @returns {number | null} Kilometres from the search's origin, as on the listing's card. `null`
 *   without a pin, and until the origin is known.
 */
export function useListingDistance(listing) {
  const { criteria, isReady } = useSearch();
  return listing && isReady ? calculateListingDistanceKm(listing, criteria.origin) : null;
}
