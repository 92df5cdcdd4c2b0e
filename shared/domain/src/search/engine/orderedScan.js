import { buildOrderedQuery } from './listingQueries.js';

/**
 * Pages through one query that Firestore returns in the order of the result set.
 * @typedef {object} OrderedScan
 * @property {'ordered'} kind
 * @property {boolean} hasPin Reads the pinned listings, or else the address-only ones.
 * @property {unknown[] | null} cursor
 */

/** A circle fills 79% of its box; the rest of the margin saves a round trip in most searches. */
const READ_MARGIN = 1.5;

/**
 * @param {{hasPin: boolean}} options
 * @returns {OrderedScan}
 */
export function createOrderedScan({ hasPin }) {
  return { kind: 'ordered', hasPin, cursor: null };
}

/**
 * Makes one round trip.
 * @param {OrderedScan} scan
 * @param {import('./readSearchPage.js').Round} round
 * @returns {Promise<{scan: OrderedScan | null, results: object[]}>} `scan` is `null` at the end.
 */
export async function advanceOrderedScan(scan, round) {
  const limit = Math.min(Math.ceil(round.expectedListingCount * READ_MARGIN), round.readBudget);
  const query = buildOrderedQuery(round.criteria, { ...scan, limit });
  const { listings, matches } = await round.runQuery(query);
  if (listings.length < limit) return { scan: null, results: matches };
  const cursor = query.order.map(([field]) => listings.at(-1)[field]);
  return { scan: { ...scan, cursor }, results: matches };
}
