import { calculateBoxDistanceKm, intersectBoxes, isEmptyBox, WORLD_BOX } from './boxes.js';

/** @typedef {import('./boxes.js').Box} Box */

const ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
const BITS_PER_CHARACTER = 5;

function formatGeohash(bits) {
  const groups = bits.match(new RegExp(`.{${BITS_PER_CHARACTER}}`, 'g'));
  return groups.map((group) => ALPHABET[parseInt(group, 2)]).join('');
}

/** Halves the world down to the cells of `length` characters. Bits alternate, longitude first. */
function findPrefixes(length, isTouched) {
  function visitCell(cell, bits) {
    if (!isTouched(cell)) return [];
    if (bits.length === length * BITS_PER_CHARACTER) return [formatGeohash(bits)];
    const [low, high] = bits.length % 2 === 0 ? ['west', 'east'] : ['south', 'north'];
    const middleDegrees = (cell[low] + cell[high]) / 2;
    return [
      ...visitCell({ ...cell, [high]: middleDegrees }, `${bits}0`),
      ...visitCell({ ...cell, [low]: middleDegrees }, `${bits}1`),
    ];
  }
  return visitCell(WORLD_BOX, '');
}

/**
 * @param {import('./points.js').Point} origin
 * @param {number} radiusKm
 * @param {number} length Characters in a prefix.
 * @returns {string[]} The geohash prefixes of every point within `radiusKm` of `origin`.
 */
export function findGeohashPrefixes(origin, radiusKm, length) {
  return findPrefixes(length, (cell) => calculateBoxDistanceKm(origin, cell) <= radiusKm);
}

/**
 * @param {Box} box
 * @param {number} length Characters in a prefix.
 * @returns {string[]} The geohash prefixes of every point of `box`.
 */
export function findBoxPrefixes(box, length) {
  return findPrefixes(length, (cell) => !isEmptyBox(intersectBoxes(cell, box)));
}
