import {
  calculateListingDistanceKm,
  createResultComparator,
  matchesSearchCriteria,
} from '@podmoga/domain';
import { SEEDED_NOW_MS } from './seededListings.js';

/** A viewer who owns no seeded listing and has blocked nobody. */
export const SEEDED_VIEWER = { userId: 'viewer', blockedUserIds: [], nowMs: SEEDED_NOW_MS };

/**
 * The reference result set: every listing is tested, and the matches are sorted.
 * @param {import('@podmoga/domain').Listing[]} listings
 * @param {import('@podmoga/domain').SearchCriteria} criteria
 * @param {import('@podmoga/domain').SearchViewer} [viewer]
 * @returns {import('@podmoga/domain').SearchResult[]}
 */
export function searchByBruteForce(listings, criteria, viewer = SEEDED_VIEWER) {
  return listings
    .filter((listing) => matchesSearchCriteria(listing, criteria, viewer))
    .map((listing) => ({
      listing,
      distanceKm: calculateListingDistanceKm(listing, criteria.origin),
    }))
    .sort(createResultComparator(criteria));
}

/**
 * @param {import('@podmoga/domain').SearchResult[]} results
 * @returns {string[]}
 */
export function getResultIds(results) {
  return results.map(({ listing }) => listing.id);
}

/**
 * Follows a search to its end. Each continuation passes through JSON, as a stored one does.
 * @param {(continuation: object | null) => Promise<import('@podmoga/domain').SearchPage>} readPage
 * @param {number} [maxPageCount]
 * @returns {Promise<import('@podmoga/domain').SearchPage[]>}
 */
export async function readAllPages(readPage, maxPageCount = Infinity) {
  const pages = [await readPage(null)];
  while (pages.at(-1).continuation !== null && pages.length < maxPageCount) {
    pages.push(await readPage(JSON.parse(JSON.stringify(pages.at(-1).continuation))));
  }
  return pages;
}
