import {
  calculateBoundingBox,
  findGeohashPrefixes,
  formatGeohash,
  WORLD_CELL,
} from '../../geo/cells.js';
import { SEARCH_SORT } from '../criteria.js';
import { LISTING_MODEL } from '../listingTypes.js';
import { getListingOrder } from '../ordering.js';

/** @typedef {import('../criteria.js').SearchCriteria} SearchCriteria */

/**
 * A Firestore query as plain data. The field `id` stands for the document id.
 * @typedef {object} ListingQuery
 * @property {string} listingType
 * @property {Array<[string, string, unknown]>} conditions Field, operator and value.
 * @property {Array<[string, 'asc' | 'desc']>} order
 * @property {unknown[] | null} cursor The `order` values of the listing to start after.
 * @property {number} limit
 */

/** Firestore allows 100 conditions and orders in a query, and `in` multiplies the conditions. */
const MAX_PREFIX_COUNT = 9;

/** The rules require the first two conditions. Each of the others doubles the indexes. */
function buildEqualityConditions({ listingType, cityId, radiusKm, category, verifiedOnly }) {
  const { publishedCondition, categoryCondition } = LISTING_MODEL[listingType];
  const [publishedField, publishedValue] = publishedCondition;
  return [
    [publishedField, '==', publishedValue],
    ['hidden', '==', false],
    category !== null && [...categoryCondition, category],
    verifiedOnly && ['verified', '==', true],
    radiusKm === null && ['cityId', '==', cityId],
  ].filter(Boolean);
}

function buildBoxConditions({ south, north, west, east }) {
  return [
    ['lat', '>=', south],
    ['lat', '<=', north],
    ['lng', '>=', west],
    ['lng', '<=', east],
  ];
}

/** The prefixes confine the index scan to the region; the box drops the far parts of their cells. */
function buildPinConditions({ origin, radiusKm }) {
  if (radiusKm === null) return buildBoxConditions(WORLD_CELL);
  const prefixes = findGeohashPrefixes(origin, radiusKm, 4);
  return [
    prefixes.length <= MAX_PREFIX_COUNT
      ? ['geohash4', 'in', prefixes]
      : ['geohash3', 'in', findGeohashPrefixes(origin, radiusKm, 3)],
    ...buildBoxConditions(calculateBoundingBox(origin, radiusKm)),
  ];
}

/**
 * The listings of a geohash range, in key order.
 * @param {SearchCriteria} criteria
 * @param {{start: number, end: number, afterId?: string, limit: number}} range `afterId` is the
 *   last listing already read at the key `start`.
 * @returns {ListingQuery}
 */
export function buildRangeQuery(criteria, { start, end, afterId, limit }) {
  return {
    listingType: criteria.listingType,
    conditions: [
      ...buildEqualityConditions(criteria),
      ['geohash', '>=', formatGeohash(start)],
      ['geohash', '<', formatGeohash(end)],
    ],
    order: [
      ['geohash', 'asc'],
      ['id', 'asc'],
    ],
    cursor: afterId ? [formatGeohash(start), afterId] : null,
    limit,
  };
}

/**
 * The pinned or the address-only listings of the search area, by freshness or rating.
 * @param {SearchCriteria} criteria
 * @param {{hasPin: boolean, cursor: unknown[] | null, limit: number}} page
 * @returns {ListingQuery}
 */
export function buildOrderedQuery(criteria, { hasPin, cursor, limit }) {
  const hasRatingFloor = criteria.sort === SEARCH_SORT.RATING && criteria.minRating !== null;
  return {
    listingType: criteria.listingType,
    conditions: [
      ...buildEqualityConditions(criteria),
      ...(hasPin ? buildPinConditions(criteria) : [['geohash', '==', null]]),
      ...(hasRatingFloor ? [['ratingAvg', '>=', criteria.minRating]] : []),
    ],
    order: getListingOrder(criteria, { hasPin }),
    cursor,
    limit,
  };
}
