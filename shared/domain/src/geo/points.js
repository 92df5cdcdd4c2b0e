import { distanceBetween, geohashForLocation } from 'geofire-common';

/** @typedef {{lat: number, lng: number}} Point */

const GEOHASH_PRECISION = 9;
const PIN_STEPS_PER_DEGREE = 1000;

/** The spacing of the grid that pins are rounded to. */
export const PIN_STEP_DEGREES = 1 / PIN_STEPS_PER_DEGREE;

/**
 * @param {number} degrees
 * @returns {number} The nearest line of the grid of pins.
 */
export function roundDegrees(degrees) {
  return Math.round(degrees * PIN_STEPS_PER_DEGREE) / PIN_STEPS_PER_DEGREE;
}

/**
 * Rounds to 3 decimals (about 100 m). Exact coordinates are never stored or sent.
 * @param {Point} point
 * @returns {Point}
 */
export function roundPoint({ lat, lng }) {
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

/**
 * @param {Point} from
 * @param {Point} to
 * @returns {number} Haversine kilometres.
 */
export function calculateDistanceKm(from, to) {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

/**
 * The location fields of a listing document.
 * @param {Point | null} point `null` for a listing without a pin.
 * @returns {object}
 */
export function buildGeoFields(point) {
  const { lat, lng } = point ? roundPoint(point) : { lat: null, lng: null };
  const geohash = point ? geohashForLocation([lat, lng], GEOHASH_PRECISION) : null;
  return {
    lat,
    lng,
    geohash,
    geohash3: geohash?.slice(0, 3) ?? null,
    geohash4: geohash?.slice(0, 4) ?? null,
  };
}

/**
 * @param {{lat: number | null, lng: number | null}} listing
 * @returns {Point | null} `null` for a listing without a pin.
 */
export function getListingPoint({ lat, lng }) {
  return lat === null ? null : { lat, lng };
}
