import { calculateDistanceKm } from './points.js';

/** @typedef {import('./points.js').Point} Point */

/**
 * A rectangle of the geohash grid. A key is a 9-character geohash as a 45-bit integer, so the keys
 * of one cell are the interval `[start, end)`.
 * @typedef {object} Cell
 * @property {number} start
 * @property {number} end
 * @property {number} bitCount
 * @property {number} south
 * @property {number} north
 * @property {number} west
 * @property {number} east
 */

const ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
const BITS_PER_CHARACTER = 5;
const GEOHASH_LENGTH = 9;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_DEGREE = 6371 * RADIANS_PER_DEGREE;
/** Keeps a lower bound below the haversine distance in spite of floating-point rounding. */
const TOLERANCE_KM = 1e-6;

/** @type {Cell} */
export const WORLD_CELL = {
  start: 0,
  end: ALPHABET.length ** GEOHASH_LENGTH,
  bitCount: 0,
  south: -90,
  north: 90,
  west: -180,
  east: 180,
};

/**
 * @param {string} geohash 9 characters.
 * @returns {number}
 */
export function parseGeohash(geohash) {
  return [...geohash].reduce((key, digit) => key * ALPHABET.length + ALPHABET.indexOf(digit), 0);
}

/**
 * @param {number} key
 * @returns {string} 9 characters; for `WORLD_CELL.end`, a string that sorts after every geohash.
 */
export function formatGeohash(key) {
  if (key === WORLD_CELL.end) return '~';
  const digits = key.toString(ALPHABET.length).padStart(GEOHASH_LENGTH, '0');
  return [...digits].map((digit) => ALPHABET[parseInt(digit, ALPHABET.length)]).join('');
}

/**
 * @param {Cell} cell
 * @returns {[Cell, Cell]} The two halves in key order. Geohash bits alternate, longitude first.
 */
export function splitCell(cell) {
  const middleKey = (cell.start + cell.end) / 2;
  const [low, high] = cell.bitCount % 2 === 0 ? ['west', 'east'] : ['south', 'north'];
  const middleDegrees = (cell[low] + cell[high]) / 2;
  const bitCount = cell.bitCount + 1;
  return [
    { ...cell, bitCount, end: middleKey, [high]: middleDegrees },
    { ...cell, bitCount, start: middleKey, [low]: middleDegrees },
  ];
}

/**
 * @param {Point} origin
 * @param {Cell} cell
 * @returns {number} A lower bound of the distance from `origin` to any point of `cell`.
 */
export function calculateCellDistanceKm(origin, { south, north, west, east }) {
  const centerOffset = Math.abs(origin.lng - (west + east) / 2);
  const lngOffset = Math.max(0, Math.min(centerOffset, 360 - centerOffset) - (east - west) / 2);
  // The nearest point of a meridian lies closer to the pole than the origin does.
  const latRadians = origin.lat * RADIANS_PER_DEGREE;
  const nearestLat =
    Math.atan2(
      Math.sin(latRadians),
      Math.cos(latRadians) * Math.cos(lngOffset * RADIANS_PER_DEGREE),
    ) / RADIANS_PER_DEGREE;
  const nearestPoint = { lat: Math.min(north, Math.max(south, nearestLat)), lng: lngOffset };
  return calculateDistanceKm({ lat: origin.lat, lng: 0 }, nearestPoint) - TOLERANCE_KM;
}

/**
 * @param {number} keyCount
 * @param {number} lat
 * @returns {number} The area that `keyCount` keys cover near latitude `lat`.
 */
export function calculateAreaKm2(keyCount, lat) {
  const squareDegrees = (keyCount / WORLD_CELL.end) * 360 * 180;
  return squareDegrees * KM_PER_DEGREE ** 2 * Math.cos(lat * RADIANS_PER_DEGREE);
}

/**
 * Subdivides the world into the cells that a circle touches.
 * @param {Point} origin
 * @param {number} radiusKm
 * @param {(cell: Cell) => boolean} isSmallEnough
 * @returns {Cell[]} In key order.
 */
export function findCells(origin, radiusKm, isSmallEnough) {
  function visitCell(cell) {
    if (calculateCellDistanceKm(origin, cell) > radiusKm) return [];
    return isSmallEnough(cell) ? [cell] : splitCell(cell).flatMap(visitCell);
  }
  return visitCell(WORLD_CELL);
}

/**
 * @param {Point} origin
 * @param {number} radiusKm
 * @param {number} length Characters in a prefix.
 * @returns {string[]} The geohash prefixes of every point within `radiusKm` of `origin`.
 */
export function findGeohashPrefixes(origin, radiusKm, length) {
  return findCells(origin, radiusKm, (cell) => cell.bitCount === length * BITS_PER_CHARACTER).map(
    (cell) => formatGeohash(cell.start).slice(0, length),
  );
}

/**
 * @param {Point} origin
 * @param {number} radiusKm
 * @returns {{south: number, north: number, west: number, east: number}} Encloses the circle.
 */
export function calculateBoundingBox({ lat, lng }, radiusKm) {
  const latOffset = (radiusKm + TOLERANCE_KM) / KM_PER_DEGREE;
  const lngOffset = latOffset / Math.cos((Math.abs(lat) + latOffset) * RADIANS_PER_DEGREE);
  return {
    south: lat - latOffset,
    north: lat + latOffset,
    west: lng - lngOffset,
    east: lng + lngOffset,
  };
}
