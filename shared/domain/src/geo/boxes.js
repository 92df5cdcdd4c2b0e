import { calculateDistanceKm, PIN_STEP_DEGREES, roundDegrees } from './points.js';

/** @typedef {import('./points.js').Point} Point */

/**
 * A rectangle in degrees that includes its edges. Pins are rounded to a grid, so boxes with edges
 * on that grid divide the pins with no gap or overlap.
 * @typedef {{south: number, north: number, west: number, east: number}} Box
 */

const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_DEGREE = 6371 * RADIANS_PER_DEGREE;
/** Keeps a lower bound below the haversine distance in spite of floating-point rounding. */
const TOLERANCE_KM = 1e-6;

/** @type {Box} */
export const WORLD_BOX = { south: -90, north: 90, west: -180, east: 180 };

/**
 * @param {number} degrees On the grid of pins.
 * @param {number} stepCount
 * @returns {number} The grid line `stepCount` steps north or east of `degrees`.
 */
export function addGridSteps(degrees, stepCount) {
  return roundDegrees(degrees + stepCount * PIN_STEP_DEGREES);
}

/**
 * @param {Box} box
 * @returns {boolean} Whether `box` has no point, because an edge has passed the opposite one.
 */
export function isEmptyBox({ south, north, west, east }) {
  return south > north || west > east;
}

/**
 * @param {Point} origin
 * @param {number} radiusKm
 * @returns {Box} Holds every pin of the circle; `WORLD_BOX` when the circle reaches a pole.
 */
export function calculateBoundingBox({ lat, lng }, radiusKm) {
  const latOffset = radiusKm / KM_PER_DEGREE;
  const polewardLat = Math.abs(lat) + latOffset;
  if (polewardLat >= WORLD_BOX.north) return WORLD_BOX;
  const lngOffset = latOffset / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  return {
    south: roundDegrees(lat - latOffset),
    north: roundDegrees(lat + latOffset),
    west: roundDegrees(lng - lngOffset),
    east: roundDegrees(lng + lngOffset),
  };
}

/**
 * @param {Point} origin
 * @param {Box} box
 * @returns {number} A lower bound of the distance from `origin` to any point of `box`.
 */
export function calculateBoxDistanceKm(origin, { south, north, west, east }) {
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
 * @param {Box} box
 * @returns {number} The approximate area whose points round to a pin of `box`.
 */
export function calculateBoxAreaKm2({ south, north, west, east }) {
  const squareDegrees = (north - south + PIN_STEP_DEGREES) * (east - west + PIN_STEP_DEGREES);
  return squareDegrees * KM_PER_DEGREE ** 2 * Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
}

/**
 * @param {Box} first
 * @param {Box} second
 * @returns {Box} Empty when they share no point.
 */
export function intersectBoxes(first, second) {
  return {
    south: Math.max(first.south, second.south),
    north: Math.min(first.north, second.north),
    west: Math.max(first.west, second.west),
    east: Math.min(first.east, second.east),
  };
}

/**
 * @param {Box} box
 * @param {Box} clipBox
 * @returns {Box[]} The pins of `box` as its part inside `clipBox` and at most 4 parts around that.
 */
export function splitBox(box, clipBox) {
  const inner = intersectBoxes(box, clipBox);
  if (isEmptyBox(inner)) return [box];
  const { south, north, west, east } = box;
  return [
    inner,
    { west, east, south, north: addGridSteps(inner.south, -1) },
    { west, east, south: addGridSteps(inner.north, 1), north },
    { ...inner, west, east: addGridSteps(inner.west, -1) },
    { ...inner, west: addGridSteps(inner.east, 1), east },
  ].filter((part) => !isEmptyBox(part));
}
