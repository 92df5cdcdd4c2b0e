import { SEARCH_SORT } from './criteria.js';
import { LISTING_MODEL } from './listingTypes.js';

/** @typedef {import('./criteria.js').SearchCriteria} SearchCriteria */

/**
 * @typedef {object} SearchResult
 * @property {import('./listingTypes.js').Listing} listing
 * @property {number | null} distanceKm `null` for a listing without a pin.
 */

/** Row by row from the south-west, and by id at one pin. */
export const PIN_ORDER = ['lat', 'lng', 'id'].map((field) => [field, 'asc']);

const compareValues = (first, second) => Number(first > second) - Number(first < second);

/**
 * The stored fields that order listings when distance does not. Ties among pinned listings fall to
 * `lat` and `lng`, because Firestore orders a query by every field that has a range condition.
 * @param {SearchCriteria} criteria
 * @param {{hasPin: boolean}} options
 * @returns {Array<[string, 'asc' | 'desc']>}
 */
export function getListingOrder({ listingType, sort }, { hasPin }) {
  const ratingFields = sort === SEARCH_SORT.RATING ? ['ratingAvg', 'ratingCount'] : [];
  const sortFields = [...ratingFields, LISTING_MODEL[listingType].freshnessField];
  const tieBreakers = hasPin ? PIN_ORDER : [['id', 'desc']];
  return [...sortFields.map((field) => [field, 'desc']), ...tieBreakers];
}

/**
 * @param {SearchResult} first Has a pin.
 * @param {SearchResult} second Has a pin.
 * @returns {number} Nearest first, then by id.
 */
export function compareResultDistances(first, second) {
  return (
    compareValues(first.distanceKm, second.distanceKm) ||
    compareValues(first.listing.id, second.listing.id)
  );
}

/**
 * @param {SearchCriteria} criteria
 * @returns {(first: SearchResult, second: SearchResult) => number} The total order of a result
 *   set. Listings without a pin follow the pinned ones.
 */
export function createResultComparator(criteria) {
  return (first, second) => {
    const hasPin = first.distanceKm !== null;
    if (hasPin !== (second.distanceKm !== null)) return hasPin ? -1 : 1;
    if (hasPin && criteria.sort === SEARCH_SORT.DISTANCE) {
      return compareResultDistances(first, second);
    }
    for (const [field, direction] of getListingOrder(criteria, { hasPin })) {
      const order = compareValues(first.listing[field], second.listing[field]);
      if (order !== 0) return direction === 'asc' ? order : -order;
    }
    return 0;
  };
}
