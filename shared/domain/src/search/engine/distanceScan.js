import { calculateAreaKm2, WORLD_CELL } from '../../geo/cells.js';
import { compareResultDistances } from '../ordering.js';
import { buildRangeQuery } from './listingQueries.js';
import {
  getRangeRemainder,
  precedesRange,
  sortRanges,
  splitRangesAtCircle,
} from './unreadRanges.js';

/** @typedef {import('../ordering.js').SearchResult} SearchResult */

/**
 * Reads geohash ranges outwards from the origin. A match is final once no unread range is nearer.
 * @typedef {object} DistanceScan
 * @property {'distance'} kind
 * @property {import('./unreadRanges.js').UnreadRange[]} unreadRanges Nearest first.
 * @property {SearchResult[]} candidates Matches that are not final yet, nearest first.
 * @property {number} density Listings per square kilometre in the last round.
 */

// These constants decide the cost of a search, never its results.
const INITIAL_DENSITY = 30;
/** A round aims at this many times the expected listings, to finish the page more often. */
const AREA_MARGIN = 1.3;
/** The limits of a round add up to this many times the expected listings, plus their minimums. */
const LIMIT_MARGIN = 2.5;
const MIN_LIMIT = 6;
/** An empty area counts as this many listings, which bounds the growth of the next circle. */
const EMPTY_AREA_LISTING_COUNT = 0.5;
const MIN_RING_WIDTH_KM = 0.03;
/** Beyond this radius a whole-city search queries every unread range at once. */
const CITY_RADIUS_KM = 40;

const sumValues = (values) => values.reduce((total, value) => total + value, 0);
const countKeys = (ranges) => sumValues(ranges.map(({ start, end }) => end - start));

/** @returns {DistanceScan} */
export function createDistanceScan() {
  const unreadRanges = [{ start: WORLD_CELL.start, end: WORLD_CELL.end, distanceKm: 0 }];
  return { kind: 'distance', unreadRanges, candidates: [], density: INITIAL_DENSITY };
}

/**
 * @param {DistanceScan} scan
 * @returns {number} Every listing nearer than this has been read.
 */
export function getSearchedRadiusKm(scan) {
  return Math.max(0, scan.unreadRanges[0].distanceKm);
}

/** The radius that is expected, or known from the candidates, to hold the missing results. */
function chooseRadiusKm(scan, { criteria, missingCount, expectedListingCount, readBudget }) {
  const searchedKm = getSearchedRadiusKm(scan);
  const listingCount = Math.min(expectedListingCount * AREA_MARGIN, readBudget / LIMIT_MARGIN);
  const expectedKm = Math.sqrt(searchedKm ** 2 + listingCount / scan.density / Math.PI);
  const radiusKm = Math.min(
    expectedKm > CITY_RADIUS_KM ? Infinity : expectedKm,
    scan.candidates[missingCount - 1]?.distanceKm ?? Infinity,
    criteria.radiusKm ?? Infinity,
  );
  return Math.max(radiusKm, searchedKm + MIN_RING_WIDTH_KM);
}

/** Shares a round's reads among its ranges: half by area, and half equally for dense spots. */
function assignLimits(ranges, { expectedListingCount, readBudget }) {
  const sharedCount = Math.min(
    expectedListingCount * LIMIT_MARGIN,
    readBudget - ranges.length * MIN_LIMIT,
  );
  const keyCount = countKeys(ranges);
  return ranges.map((range) => {
    const share = (countKeys([range]) / keyCount + 1 / ranges.length) / 2;
    return { ...range, limit: MIN_LIMIT + Math.floor(sharedCount * share) };
  });
}

async function readRange(range, { criteria, runQuery }) {
  const { listings, matches } = await runQuery(buildRangeQuery(criteria, range));
  const remainder =
    listings.length < range.limit ? [] : getRangeRemainder(range, listings, criteria.origin);
  const keyCount = countKeys([range]) - countKeys(remainder);
  return { matches, remainder, keyCount, listingCount: listings.length };
}

function estimateDensity(batches, origin) {
  const listingCount = sumValues(batches.map((batch) => batch.listingCount));
  const keyCount = sumValues(batches.map((batch) => batch.keyCount));
  const areaKm2 = calculateAreaKm2(Math.max(1, keyCount), origin.lat);
  return (
    (listingCount + EMPTY_AREA_LISTING_COUNT) / Math.min(areaKm2, Math.PI * CITY_RADIUS_KM ** 2)
  );
}

/**
 * Makes one round trip of parallel range queries.
 * @param {DistanceScan} scan
 * @param {import('./readSearchPage.js').Round} round
 * @returns {Promise<{scan: DistanceScan | null, results: SearchResult[]}>} `scan` is `null` at the end.
 */
export async function advanceDistanceScan(scan, round) {
  const { origin, radiusKm: maxRadiusKm } = round.criteria;
  const radiusKm = chooseRadiusKm(scan, round);
  const ranges = splitRangesAtCircle(scan.unreadRanges, origin, radiusKm);
  const selectedRanges = ranges
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .slice(0, Math.floor(round.readBudget / MIN_LIMIT));
  const batches = await Promise.all(
    assignLimits(selectedRanges, round).map((range) => readRange(range, round)),
  );

  const unreadRanges = sortRanges([
    ...ranges.slice(selectedRanges.length),
    ...batches.flatMap((batch) => batch.remainder),
  ]).filter(({ distanceKm }) => distanceKm <= (maxRadiusKm ?? Infinity));
  const matches = [...scan.candidates, ...batches.flatMap((batch) => batch.matches)];
  matches.sort(compareResultDistances);
  if (unreadRanges.length === 0) return { scan: null, results: matches };

  const results = matches.filter((match) =>
    unreadRanges.every((range) => precedesRange(match, range)),
  );
  const candidates = matches.slice(results.length);
  return {
    scan: { ...scan, unreadRanges, candidates, density: estimateDensity(batches, origin) },
    results,
  };
}
