import {
  buildSearchCriteria,
  CITIES,
  getSearchSorts,
  LISTING_MODEL,
  LISTING_TYPE,
  readSearchPage,
  SEARCH_FILTER,
} from '@podmoga/domain';
import { SEEDED_VIEWER } from './bruteForce.js';
import { createMemoryReader } from './memoryReader.js';
import { createRandom } from './random.js';
import { ALL_RADII_KM, pickFilterFields } from './seededCriteria.js';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

/** Cells narrow towards the pole, so the two extreme cities bound the number of prefixes. */
function listExtremeCityIds() {
  const cities = [...CITIES].sort((first, second) => first.centerLat - second.centerLat);
  return [cities[0].id, cities.at(-1).id];
}

/** No filter, each filter, every pair of filters, and all of them. */
function listFilterFields(listingType) {
  const random = createRandom(1);
  const fieldsList = Object.values(SEARCH_FILTER).map((filter) =>
    pickFilterFields(random, listingType, filter),
  );
  const pairs = fieldsList.flatMap((first, index) =>
    fieldsList.slice(index).map((second) => ({ ...first, ...second })),
  );
  return [{}, ...pairs, Object.assign({}, ...fieldsList)];
}

/**
 * Runs every kind of search on an empty database.
 * @returns {Promise<import('@podmoga/domain').ListingQuery[]>} The queries that the engine built.
 */
export async function collectSearchQueries() {
  const { readListings, queries } = createMemoryReader([]);
  for (const listingType of Object.values(LISTING_TYPE)) {
    const areas = listExtremeCityIds().flatMap((cityId) =>
      ALL_RADII_KM.map((radiusKm) => ({ cityId, radiusKm })),
    );
    const searches = getSearchSorts(listingType).flatMap((sort) =>
      areas.map((area) => ({ listingType, sort, ...area })),
    );
    for (const filterFields of listFilterFields(listingType)) {
      for (const search of searches) {
        const criteria = buildSearchCriteria({ ...search, ...filterFields });
        await readSearchPage(readListings, { criteria, viewer: SEEDED_VIEWER });
      }
    }
  }
  return queries;
}

/**
 * @param {import('@podmoga/domain').ListingQuery} query
 * @returns {object} Its composite index as firestore.indexes.json declares it: the equality fields,
 *   then the order. The document id is implicit while it has the direction of the last field.
 */
export function getRequiredIndex({ listingType, conditions, order }) {
  const equalityFields = conditions
    .filter(([, operator]) => EQUALITY_OPERATORS.includes(operator))
    .map(([fieldPath, operator]) =>
      operator === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    );
  const isIdImplicit = order.at(-1)[1] === order.at(-2)[1];
  const orderFields = (isIdImplicit ? order.slice(0, -1) : order).map(([field, direction]) => ({
    fieldPath: field === 'id' ? '__name__' : field,
    order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
  }));
  return {
    collectionGroup: LISTING_MODEL[listingType].collection,
    queryScope: 'COLLECTION',
    fields: [...equalityFields, ...orderFields],
  };
}

/**
 * @param {import('@podmoga/domain').ListingQuery} query
 * @returns {string[]} The fields that have a range condition.
 */
export function getRangeFields({ conditions }) {
  const rangeConditions = conditions.filter(
    ([, operator]) => !EQUALITY_OPERATORS.includes(operator),
  );
  return [...new Set(rangeConditions.map(([field]) => field))];
}
