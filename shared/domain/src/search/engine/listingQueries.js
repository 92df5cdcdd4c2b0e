import { calculateBoundingBox, WORLD_BOX } from '../../geo/boxes.js';
import { findBoxPrefixes } from '../../geo/cells.js';
import { SEARCH_SORT } from '../criteria.js';
import { LISTING_MODEL } from '../listingTypes.js';
import { getListingOrder, PIN_ORDER } from '../ordering.js';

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

function buildPrefixCondition(box) {
  const prefixes = findBoxPrefixes(box, 4);
  return prefixes.length <= MAX_PREFIX_COUNT
    ? ['geohash4', 'in', prefixes]
    : ['geohash3', 'in', findBoxPrefixes(box, 3)];
}

/** The geohash prefixes, or the city, confine the index scan to the region of `box`. */
function buildBoxConditions({ radiusKm }, box) {
  return [
    ...(radiusKm === null ? [] : [buildPrefixCondition(box)]),
    ['lat', '>=', box.south],
    ['lat', '<=', box.north],
    ['lng', '>=', box.west],
    ['lng', '<=', box.east],
  ];
}

/**
 * @param {SearchCriteria} criteria
 * @returns {import('../../geo/boxes.js').Box} Holds every pin that can match.
 */
export function getSearchBox({ origin, radiusKm }) {
  return radiusKm === null ? WORLD_BOX : calculateBoundingBox(origin, radiusKm);
}

/**
 * The listings of a box, row by row from its south-west corner.
 * @param {SearchCriteria} criteria
 * @param {import('./unreadBoxes.js').UnreadBox} box
 * @param {number} limit
 * @returns {ListingQuery}
 */
export function buildBoxQuery(criteria, box, limit) {
  return {
    listingType: criteria.listingType,
    conditions: [...buildEqualityConditions(criteria), ...buildBoxConditions(criteria, box)],
    order: PIN_ORDER,
    cursor: box.afterId ? [box.south, box.west, box.afterId] : null,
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
      ...(hasPin
        ? buildBoxConditions(criteria, getSearchBox(criteria))
        : [['geohash', '==', null]]),
      ...(hasRatingFloor ? [['ratingAvg', '>=', criteria.minRating]] : []),
    ],
    order: getListingOrder(criteria, { hasPin }),
    cursor,
    limit,
  };
}
