import { parseGeohash } from '../../geo/cells.js';
import { calculateRangeDistanceKm, coverCircle, splitRange } from '../../geo/keyRanges.js';
import { calculateListingDistanceKm } from '../matching.js';

/** @typedef {import('../../geo/points.js').Point} Point */

/**
 * Geohash keys `[start, end)` that a search by distance has not read yet.
 * @typedef {object} UnreadRange
 * @property {number} start
 * @property {number} end
 * @property {number} distanceKm No listing in the range is nearer to the origin.
 * @property {string} [afterId] The last listing already read at the key `start`.
 */

function addDistance(range, origin) {
  return { ...range, distanceKm: calculateRangeDistanceKm(origin, range) };
}

/**
 * Cuts ranges along the cover of a circle, so that each part is either near it or clear of it.
 * @param {UnreadRange[]} ranges
 * @param {Point} origin
 * @param {number} radiusKm
 * @returns {UnreadRange[]} The same keys, nearest first.
 */
export function splitRangesAtCircle(ranges, origin, radiusKm) {
  const cover = coverCircle(origin, radiusKm);
  const parts = ranges.flatMap((range) => {
    const keyRanges = splitRange(range, cover);
    if (keyRanges.length === 1) return [range];
    keyRanges[0].afterId = range.afterId;
    return keyRanges.map((keyRange) => addDistance(keyRange, origin));
  });
  return sortRanges(parts);
}

/**
 * @param {UnreadRange[]} ranges
 * @returns {UnreadRange[]} Nearest first.
 */
export function sortRanges(ranges) {
  return [...ranges].sort((first, second) => first.distanceKm - second.distanceKm);
}

/**
 * What is left of `range` after a query stopped at its limit.
 * @param {UnreadRange} range
 * @param {import('../listingTypes.js').Listing[]} listings The query's results.
 * @param {Point} origin
 * @returns {UnreadRange[]}
 */
export function getRangeRemainder({ end }, listings, origin) {
  const last = listings.at(-1);
  const start = parseGeohash(last.geohash);
  if (listings[0].geohash !== last.geohash) {
    return [addDistance({ start, end, afterId: last.id }, origin)];
  }
  // Many listings share one pin. As a range of its own, the pin has an exact distance and is read
  // in id order, so its first listings are final without reading the rest.
  const distanceKm = calculateListingDistanceKm(last, origin);
  const pin = { start, end: start + 1, afterId: last.id, distanceKm };
  return pin.end === end ? [pin] : [pin, addDistance({ start: pin.end, end }, origin)];
}

/**
 * @param {import('../ordering.js').SearchResult} result
 * @param {UnreadRange} range
 * @returns {boolean} Whether `result` sorts before every listing that `range` can hold.
 */
export function precedesRange({ listing, distanceKm }, range) {
  return distanceKm === range.distanceKm
    ? listing.id <= (range.afterId ?? '')
    : distanceKm < range.distanceKm;
}
