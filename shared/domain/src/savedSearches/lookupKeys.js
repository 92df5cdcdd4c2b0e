import { findGeohashPrefixes } from '../geo/cells.js';
import { LISTING_MODEL } from '../search/listingTypes.js';

// A key names a listing type, a category and an area. A saved search and a listing that can match
// always share a key, so a publication reads only the saved searches with one of its keys.

const ANY_CATEGORY = 'any';
/** Geohash cells of about 3 × 5 km for a small radius, and 20 × 20 km for a large one. */
const FINE_PREFIX_LENGTH = 5;
const COARSE_PREFIX_LENGTH = 4;
const FINE_PREFIX_MAX_RADIUS_KM = 10;

const formatCityArea = (cityId) => `city/${cityId}`;

function buildKeys(listingType, categories, areas) {
  return categories.flatMap((category) =>
    areas.map((area) => `${listingType}:${category}:${area}`),
  );
}

/**
 * @param {import('../search/criteria.js').SearchCriteria} criteria
 * @returns {string[]}
 */
export function getSavedSearchLookupKeys({ listingType, category, cityId, origin, radiusKm }) {
  const length = radiusKm <= FINE_PREFIX_MAX_RADIUS_KM ? FINE_PREFIX_LENGTH : COARSE_PREFIX_LENGTH;
  const areas =
    radiusKm === null ? [formatCityArea(cityId)] : findGeohashPrefixes(origin, radiusKm, length);
  return buildKeys(listingType, [category ?? ANY_CATEGORY], areas);
}

/**
 * @param {string} listingType
 * @param {import('../search/listingTypes.js').Listing} listing
 * @returns {string[]} At most 27 keys, which fits the 30 values of one `array-contains-any`.
 */
export function getListingLookupKeys(listingType, listing) {
  const { cityId, geohash } = listing;
  const prefixes = geohash
    ? [FINE_PREFIX_LENGTH, COARSE_PREFIX_LENGTH].map((length) => geohash.slice(0, length))
    : [];
  const categories = LISTING_MODEL[listingType].getCategories(listing);
  return buildKeys(
    listingType,
    [ANY_CATEGORY, ...categories],
    [formatCityArea(cityId), ...prefixes],
  );
}
