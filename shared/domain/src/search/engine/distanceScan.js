import { calculateAreaKm2, parseGeohash, WORLD_CELL } from '../../geo/cells.js';
import { calculateRangeDistanceKm, coverCircle, partitionRange } from '../../geo/keyRanges.js';
import { calculateListingDistanceKm } from '../matching.js';
import { compareResultDistances } from '../ordering.js';
import { buildRangeQuery } from './listingQueries.js';

/** @typedef {import('../ordering.js').SearchResult} SearchResult */

/**
 * @typedef {object} UnreadRange
 * @property {number} start
 * @property {number} end
 * @property {number} distanceKm No listing in the range is nearer.
 * @property {string} [afterId] The last listing already read at the key `start`.
 */

/**
 * Reads geohash ranges outwards from the origin. A match is final once no unread range is nearer.
 * The constants below decide only the cost of a search, never its results.
 * @typedef {object} DistanceScan
 * @property {'distance'} kind
 * @property {UnreadRange[]} unreadRanges Nearest first.
 * @property {SearchResult[]} candidates Matches that are not final yet, nearest first.
 * @property {number} density Estimated listings per square kilometre.
 */

const T = globalThis.T ?? {};
const INITIAL_DENSITY = T.d ?? 20;
const AREA_MARGIN = T.a ?? 1.3;
const LIMIT_MARGIN = T.l ?? 2.5;
const MIN_LIMIT = T.m ?? 6;
const MIN_RADIUS_KM = 0.05;
/** Beyond this radius a whole-city search queries every unread range at once. */
const CITY_RADIUS_KM = 40;

const sum = (values) => values.reduce((total, value) => total + value, 0);
const countKeys = (ranges) => sum(ranges.map(({ start, end }) => end - start));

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
  const listingCount = Math.min(expectedListingCount * AREA_MARGIN, readBudget / LIMIT_MARGIN);
  const ringAreaKm2 = listingCount / scan.density;
  const expectedKm = Math.sqrt(getSearchedRadiusKm(scan) ** 2 + ringAreaKm2 / Math.PI);
  const radiusKm = Math.min(
    expectedKm > CITY_RADIUS_KM ? Infinity : expectedKm,
    scan.candidates[missingCount - 1]?.distanceKm ?? Infinity,
    criteria.radiusKm ?? Infinity,
  );
  return Math.max(radiusKm, MIN_RADIUS_KM);
}

/** Divides the unread ranges into those that this round reads and those that it leaves. */
function selectRanges(unreadRanges, origin, radiusKm) {
  const cover = coverCircle(origin, radiusKm);
  const parts = unreadRanges.flatMap((range) => {
    const { inside, outside } = partitionRange(range, cover);
    if (inside.length === 0 || outside.length === 0)
      return [{ range, isInside: inside.length > 0 }];
    return [...inside, ...outside].map((part) => ({
      range: {
        ...(part.start === range.start && range),
        ...part,
        distanceKm: calculateRangeDistanceKm(origin, part),
      },
      isInside: inside.includes(part),
    }));
  });
  const isSelected = ({ range, isInside }) => isInside && range.distanceKm <= radiusKm;
  return {
    selected: parts.filter(isSelected).map(({ range }) => range),
    skipped: parts.filter((part) => !isSelected(part)).map(({ range }) => range),
  };
}

function getRemainder(range, listings, origin) {
  if (listings.length < range.limit) return [];
  const last = listings.at(-1);
  const start = parseGeohash(last.geohash);
  const withDistance = (part) => ({ ...part, distanceKm: calculateRangeDistanceKm(origin, part) });
  if (listings[0].geohash !== last.geohash) {
    return [withDistance({ start, end: range.end, afterId: last.id })];
  }
  const distanceKm = calculateListingDistanceKm(last, origin);
  return [
    { start, end: start + 1, afterId: last.id, distanceKm, isPoint: true },
    withDistance({ start: start + 1, end: range.end }),
  ];
}

/**
 * Makes one round trip of parallel range queries.
 * @param {DistanceScan} scan
 * @param {import('./readSearchPage.js').Round} round
 * @returns {Promise<{scan: DistanceScan | null, results: SearchResult[]}>} `scan` is `null` at the end.
 */
export async function advanceDistanceScan(scan, round) {
  const { criteria, readBudget } = round;
  const { origin } = criteria;
  const radiusKm = chooseRadiusKm(scan, round);
  const { selected, skipped } = selectRanges(scan.unreadRanges, origin, radiusKm);
  selected.sort((a, b) => a.distanceKm - b.distanceKm);
  skipped.push(...selected.splice(Math.floor(readBudget / MIN_LIMIT)));
  const spare = Math.min(
    round.expectedListingCount * LIMIT_MARGIN,
    readBudget - selected.length * MIN_LIMIT,
  );
  const keyCount = countKeys(selected);
  const ranges = selected.map((range) => ({
    ...range,
    limit:
      MIN_LIMIT +
      Math.floor(
        spare * (radiusKm === Infinity ? 1 / selected.length : countKeys([range]) / keyCount),
      ),
  }));
  const batches = await Promise.all(
    ranges.map((range) => round.runQuery(buildRangeQuery(criteria, range))),
  );
  const remainders = ranges.flatMap((range, index) =>
    getRemainder(range, batches[index].listings, origin),
  );
  const unreadRanges = [...skipped, ...remainders]
    .filter(({ distanceKm }) => distanceKm <= (criteria.radiusKm ?? Infinity))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  const matches = [...scan.candidates, ...batches.flatMap((batch) => batch.matches)].sort(
    compareResultDistances,
  );
  if (unreadRanges.length === 0) return { scan: null, results: matches };

  const isFinal = ({ distanceKm, listing }) =>
    unreadRanges.every(
      (range) =>
        distanceKm < range.distanceKm ||
        (range.isPoint && distanceKm === range.distanceKm && listing.id <= range.afterId),
    );
  const areaKm2 = Math.min(
    calculateAreaKm2(keyCount - countKeys(remainders), origin.lat),
    Math.PI * CITY_RADIUS_KM ** 2,
  );
  const count = sum(batches.map(({ listings }) => listings.length));
  const w = T.w ?? 0.5;
  const density = (count + w) / (areaKm2 + w / scan.density / (T.k ?? 10));
  return {
    scan: { ...scan, unreadRanges, density, candidates: matches.filter((m) => !isFinal(m)) },
    results: matches.filter(isFinal),
  };
}
