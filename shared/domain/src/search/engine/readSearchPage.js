import { SEARCH_SORT } from '../criteria.js';
import { calculateListingDistanceKm, matchesSearchCriteria } from '../matching.js';
import { advanceDistanceScan, createDistanceScan, getSearchedRadiusKm } from './distanceScan.js';
import { advanceOrderedScan, createOrderedScan } from './orderedScan.js';

/** @typedef {import('../criteria.js').SearchCriteria} SearchCriteria */
/** @typedef {import('../listingTypes.js').Listing} Listing */
/** @typedef {import('../ordering.js').SearchResult} SearchResult */
/** @typedef {import('./listingQueries.js').ListingQuery} ListingQuery */
/** @typedef {(query: ListingQuery) => Promise<Listing[]>} ListingReader */

/**
 * Where a search stopped, as plain JSON. It is valid only with the criteria that produced it.
 * @typedef {object} SearchContinuation
 * @property {object[]} scans The unfinished scans, in the order of their results.
 * @property {SearchResult[]} pendingResults Final, but not returned yet.
 * @property {string[]} matchedIds Every match so far, so that an edited listing is not repeated.
 * @property {number} checkedCount Listings read so far.
 */

/**
 * @typedef {object} SearchRequest
 * @property {SearchCriteria} criteria
 * @property {import('../matching.js').SearchViewer} viewer
 * @property {SearchContinuation | null} [continuation] From the previous page.
 * @property {number} [pageSize] May differ from page to page.
 * @property {number} [readBudget] The most documents that this page reads.
 */

/**
 * @typedef {object} SearchPage
 * @property {SearchResult[]} results
 * @property {SearchContinuation | null} continuation `null` after the last result.
 * @property {number | null} totalCount The size of the whole result set, once it is known exactly.
 * @property {boolean} isPartial The read budget ran out before the page was full.
 * @property {number} checkedCount Listings read since the first page.
 * @property {number | null} searchedRadiusKm While a search by distance is unfinished, the radius
 *   within which every listing has been checked.
 */

/**
 * What a scan needs for one round trip.
 * @typedef {object} Round
 * @property {SearchCriteria} criteria
 * @property {number} checkedCount Listings read before this round.
 * @property {number} missingCount Results that the page still lacks.
 * @property {number} expectedListingCount Listings to read for them, at the match rate so far.
 * @property {number} readBudget
 * @property {(query: ListingQuery) => Promise<{listings: Listing[], matches: SearchResult[]}>} runQuery
 */

/** Results in a page of the list. */
export const SEARCH_PAGE_SIZE = 20;

/** The most results on the map. */
export const SEARCH_MAP_RESULT_LIMIT = 300;

/** The most documents that one page reads before it reports how far it has searched. */
export const SEARCH_READ_BUDGET = 1000;

const MIN_ROUND_BUDGET = 20;
/** Read ahead, so that the last missing result does not take several round trips. */
const SPARE_RESULT_COUNT = 2;
/** Assumed matches before the first read, so that a few misses do not inflate the next limit. */
const PRIOR_MATCH_COUNT = 5;

const ADVANCE_SCAN = { distance: advanceDistanceScan, ordered: advanceOrderedScan };

function createContinuation(criteria) {
  const { sort, radiusKm } = criteria;
  const scans = [
    sort === SEARCH_SORT.DISTANCE
      ? createDistanceScan(criteria)
      : createOrderedScan({ hasPin: true }),
  ];
  if (radiusKm === null) scans.push(createOrderedScan({ hasPin: false }));
  return { scans, pendingResults: [], matchedIds: [], checkedCount: 0 };
}

/**
 * Reads the next results of a search, exactly as a sort of every match would give them.
 * @param {ListingReader} readListings
 * @param {SearchRequest} request
 * @returns {Promise<SearchPage>}
 */
export async function readSearchPage(
  readListings,
  { criteria, viewer, continuation, pageSize = SEARCH_PAGE_SIZE, readBudget = SEARCH_READ_BUDGET },
) {
  const previous = continuation ?? createContinuation(criteria);
  const matchedIds = new Set(previous.matchedIds);
  const results = [...previous.pendingResults];
  const scans = [...previous.scans];
  let { checkedCount } = previous;
  let remainingBudget = readBudget;

  async function runQuery(query) {
    const listings = await readListings(query);
    checkedCount += listings.length;
    // Firestore bills an empty query as one read.
    remainingBudget -= Math.max(1, listings.length);
    const matches = listings
      .filter((listing) => !matchedIds.has(listing.id))
      .filter((listing) => matchesSearchCriteria(listing, criteria, viewer))
      .map((listing) => ({
        listing,
        distanceKm: calculateListingDistanceKm(listing, criteria.origin),
      }));
    matches.forEach(({ listing }) => matchedIds.add(listing.id));
    return { listings, matches };
  }

  while (scans.length > 0 && results.length < pageSize && remainingBudget >= MIN_ROUND_BUDGET) {
    const missingCount = pageSize - results.length;
    const matchRate = (matchedIds.size + PRIOR_MATCH_COUNT) / (checkedCount + PRIOR_MATCH_COUNT);
    const scan = scans.shift();
    const outcome = await ADVANCE_SCAN[scan.kind](scan, {
      criteria,
      checkedCount,
      missingCount,
      expectedListingCount: (missingCount + SPARE_RESULT_COUNT) / matchRate,
      readBudget: remainingBudget,
      runQuery,
    });
    results.push(...outcome.results);
    if (outcome.scan) scans.unshift(outcome.scan);
  }

  const pendingResults = results.splice(pageSize);
  const isScanning = scans.length > 0;
  return {
    results,
    continuation:
      isScanning || pendingResults.length > 0
        ? { scans, pendingResults, matchedIds: [...matchedIds], checkedCount }
        : null,
    totalCount: isScanning ? null : matchedIds.size,
    isPartial: isScanning && results.length < pageSize,
    checkedCount,
    searchedRadiusKm: scans[0]?.kind === 'distance' ? getSearchedRadiusKm(scans[0]) : null,
  };
}
