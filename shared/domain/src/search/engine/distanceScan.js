import { calculateBoundingBox, calculateBoxAreaKm2 } from '../../geo/boxes.js';
import { compareResultDistances } from '../ordering.js';
import { buildBoxQuery, getSearchBox } from './listingQueries.js';
import { addDistance, getBoxRemainder, joinBoxes, precedesBox, splitBoxes } from './unreadBoxes.js';

/** @typedef {import('../ordering.js').SearchResult} SearchResult */

/**
 * Reads boxes outwards from the origin. A match is final once no unread box is nearer.
 * @typedef {object} DistanceScan
 * @property {'distance'} kind
 * @property {import('./unreadBoxes.js').UnreadBox[]} unreadBoxes Nearest first.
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
const EMPTY_AREA_LISTING_COUNT = 0.2;
/** About one pin of the grid. A round that stays within a pin covers no area. */
const MIN_AREA_KM2 = 0.01;
const MIN_RING_WIDTH_KM = 0.03;
/** Beyond this radius a whole-city search queries every unread box at once. */
const CITY_RADIUS_KM = 40;
const CITY_AREA_KM2 = Math.PI * CITY_RADIUS_KM ** 2;

const sumValues = (values) => values.reduce((total, value) => total + value, 0);
const sumAreasKm2 = (boxes) => sumValues(boxes.map(calculateBoxAreaKm2));

/**
 * @param {import('../criteria.js').SearchCriteria} criteria
 * @returns {DistanceScan}
 */
export function createDistanceScan(criteria) {
  const unreadBoxes = [addDistance(getSearchBox(criteria), criteria.origin)];
  return { kind: 'distance', unreadBoxes, candidates: [], density: INITIAL_DENSITY };
}

/**
 * @param {DistanceScan} scan
 * @returns {number} Every listing nearer than this has been read.
 */
export function getSearchedRadiusKm(scan) {
  return Math.max(0, scan.unreadBoxes[0].distanceKm);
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

/** Shares a round's reads among its boxes: half by area, and half equally for dense spots. */
function assignLimits(boxes, { expectedListingCount, readBudget }) {
  const sharedCount = Math.min(
    expectedListingCount * LIMIT_MARGIN,
    readBudget - boxes.length * MIN_LIMIT,
  );
  const areaKm2 = sumAreasKm2(boxes);
  return boxes.map((box) => {
    const share = (calculateBoxAreaKm2(box) / areaKm2 + 1 / boxes.length) / 2;
    return { box, limit: MIN_LIMIT + Math.floor(sharedCount * share) };
  });
}

async function readBox({ box, limit }, { criteria, runQuery }) {
  const { listings, matches } = await runQuery(buildBoxQuery(criteria, box, limit));
  const remainder = listings.length < limit ? [] : getBoxRemainder(box, listings, criteria.origin);
  const areaKm2 = calculateBoxAreaKm2(box) - sumAreasKm2(remainder);
  return { matches, remainder, areaKm2, listingCount: listings.length };
}

function estimateDensity(batches) {
  const listingCount = sumValues(batches.map((batch) => batch.listingCount));
  const areaKm2 = sumValues(batches.map((batch) => batch.areaKm2));
  return (
    (listingCount + EMPTY_AREA_LISTING_COUNT) /
    Math.min(Math.max(areaKm2, MIN_AREA_KM2), CITY_AREA_KM2)
  );
}

/**
 * Makes one round trip of parallel box queries.
 * @param {DistanceScan} scan
 * @param {import('./readSearchPage.js').Round} round
 * @returns {Promise<{scan: DistanceScan | null, results: SearchResult[]}>} `scan` is `null` at the end.
 */
export async function advanceDistanceScan(scan, round) {
  const { origin, radiusKm: maxRadiusKm } = round.criteria;
  const radiusKm = chooseRadiusKm(scan, round);
  const boxes = splitBoxes(scan.unreadBoxes, calculateBoundingBox(origin, radiusKm), origin);
  const nearBoxes = boxes
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .slice(0, Math.floor(round.readBudget / MIN_LIMIT));
  const batches = await Promise.all(
    assignLimits(joinBoxes(nearBoxes), round).map((request) => readBox(request, round)),
  );

  const unreadBoxes = joinBoxes([
    ...boxes.slice(nearBoxes.length),
    ...batches.flatMap((batch) => batch.remainder),
  ]).filter(({ distanceKm }) => distanceKm <= (maxRadiusKm ?? Infinity));
  const matches = [...scan.candidates, ...batches.flatMap((batch) => batch.matches)];
  matches.sort(compareResultDistances);
  if (unreadBoxes.length === 0) return { scan: null, results: matches };

  const density = estimateDensity(batches);
  const isEmptySoFar =
    round.checkedCount === 0 && batches.every((batch) => batch.listingCount === 0);
  // One query reads an empty centre again at no cost, while the ring around it would take four.
  if (isEmptySoFar) return { scan: { ...scan, density }, results: [] };

  const results = matches.filter((match) => unreadBoxes.every((box) => precedesBox(match, box)));
  const candidates = matches.slice(results.length);
  return { scan: { ...scan, unreadBoxes, candidates, density }, results };
}
