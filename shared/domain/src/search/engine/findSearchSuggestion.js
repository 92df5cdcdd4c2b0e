import { SEARCH_RADII_KM, SEARCH_SORT } from '../criteria.js';
import { getActiveSearchFilters, removeSearchFilter } from '../filters.js';
import { readSearchPage, SEARCH_READ_BUDGET } from './readSearchPage.js';

/** @typedef {import('../criteria.js').SearchCriteria} SearchCriteria */

/**
 * A change that is known to give results.
 * @typedef {object} SearchSuggestion
 * @property {SearchCriteria} criteria The changed criteria.
 * @property {string | null} filter The `SEARCH_FILTER` to drop; `null` when the radius is wider.
 * @property {number | null} totalCount The number of results, when it is known exactly.
 */

const MAX_RADIUS_KM = SEARCH_RADII_KM.at(-1);
/** The three attempts together read no more than one page may. */
const ATTEMPT_BUDGET = Math.floor(SEARCH_READ_BUDGET / 3);

async function suggestWiderRadius(readPage, criteria) {
  if (criteria.radiusKm === null || criteria.radiusKm === MAX_RADIUS_KM) return null;
  const { results, totalCount } = await readPage(
    { ...criteria, radiusKm: MAX_RADIUS_KM, sort: SEARCH_SORT.DISTANCE },
    ATTEMPT_BUDGET,
  );
  if (results.length === 0) return null;
  const radiusKm = SEARCH_RADII_KM.find((candidateKm) => candidateKm >= results[0].distanceKm);
  const matchCount = results.filter(({ distanceKm }) => distanceKm <= radiusKm).length;
  const isExact = matchCount < results.length || matchCount === totalCount;
  return {
    criteria: { ...criteria, radiusKm },
    filter: null,
    totalCount: isExact ? matchCount : null,
  };
}

async function suggestCriteria(readPage, { criteria, filter }, readBudget) {
  const { results, totalCount } = await readPage(
    { ...criteria, sort: SEARCH_SORT.FRESHNESS },
    readBudget,
  );
  return results.length > 0 ? { criteria, filter, totalCount } : null;
}

async function suggestWholeCity(readPage, criteria) {
  if (criteria.radiusKm === null) return null;
  const change = { criteria: { ...criteria, radiusKm: null }, filter: null };
  return suggestCriteria(readPage, change, ATTEMPT_BUDGET);
}

async function suggestFilterRemoval(readPage, criteria) {
  const filters = getActiveSearchFilters(criteria);
  const suggestions = await Promise.all(
    filters.map((filter) =>
      suggestCriteria(
        readPage,
        { criteria: removeSearchFilter(criteria, filter), filter },
        Math.floor(ATTEMPT_BUDGET / filters.length),
      ),
    ),
  );
  // Filters are listed from the most essential, the category, to the least.
  return suggestions.filter(Boolean).at(-1) ?? null;
}

/**
 * For a search with no results, finds the smallest wider radius that has some, or else a filter to
 * drop.
 * @param {import('./readSearchPage.js').ListingReader} readListings
 * @param {{criteria: SearchCriteria, viewer: import('../matching.js').SearchViewer}} request
 * @returns {Promise<SearchSuggestion | null>} `null` when no single change was found to help.
 */
export async function findSearchSuggestion(readListings, { criteria, viewer }) {
  const readPage = (pageCriteria, readBudget) =>
    readSearchPage(readListings, { criteria: pageCriteria, viewer, readBudget });
  return (
    (await suggestWiderRadius(readPage, criteria)) ??
    (await suggestWholeCity(readPage, criteria)) ??
    (await suggestFilterRemoval(readPage, criteria))
  );
}
