import {
  calculateAreaKm2,
  calculateCellDistanceKm,
  findCells,
  splitCell,
  WORLD_CELL,
} from './cells.js';

/** @typedef {import('./points.js').Point} Point */

/**
 * The geohash keys `[start, end)`, which one Firestore query can read.
 * @typedef {{start: number, end: number}} KeyRange
 */

/** A circle is covered with cells of at most this share of its area. */
const CELL_AREA_SHARE = 1 / 32;
/** Reading a gap below this share of the circle's area costs less than one more query. */
const GAP_AREA_SHARE = 1 / 6;

/**
 * @param {Point} origin
 * @param {number} radiusKm Positive; `Infinity` covers the world.
 * @returns {KeyRange[]} A few ranges, in key order, that together contain the circle.
 */
export function coverCircle(origin, radiusKm) {
  const circleKeyCount = (Math.PI * radiusKm ** 2) / calculateAreaKm2(1, origin.lat);
  const isSmallEnough = ({ start, end }) => end - start <= circleKeyCount * CELL_AREA_SHARE;
  const ranges = [];
  for (const { start, end } of findCells(origin, radiusKm, isSmallEnough)) {
    const previous = ranges.at(-1);
    if (previous && start - previous.end <= circleKeyCount * GAP_AREA_SHARE) previous.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}

/**
 * @param {KeyRange} range
 * @param {KeyRange[]} cover In key order.
 * @returns {KeyRange[]} `range` cut at every boundary of `cover`, in key order.
 */
export function splitRange(range, cover) {
  const boundaries = cover
    .flatMap(({ start, end }) => [start, end])
    .filter((key) => key > range.start && key < range.end);
  return [range.start, ...boundaries].map((start, index) => ({
    start,
    end: boundaries[index] ?? range.end,
  }));
}

/**
 * @param {Point} origin
 * @param {KeyRange} range
 * @returns {number} A lower bound of the distance from `origin` to any point of `range`.
 */
export function calculateRangeDistanceKm(origin, { start, end }) {
  function visitCell(cell) {
    if (cell.end <= start || cell.start >= end) return Infinity;
    if (cell.start >= start && cell.end <= end) return calculateCellDistanceKm(origin, cell);
    return Math.min(...splitCell(cell).map(visitCell));
  }
  return visitCell(WORLD_CELL);
}
