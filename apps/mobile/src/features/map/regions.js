import { calculateDistanceKm, SEARCH_RADII_KM } from '@podmoga/domain';

/** @typedef {import('@podmoga/domain').Point} Point */
/** @typedef {import('@podmoga/mobile/core/adapters/types.js').MapRegion} MapRegion */

/** The side of a map tile in points. */
export const TILE_SIZE = 256;

const KM_PER_LATITUDE_DEGREE = 111.2;
const WHOLE_CITY_RADIUS_KM = 15;
/** Leaves a margin around the radius circle. */
const REGION_MARGIN = 1.12;
/** How much wider than a circle the view may be while that radius still describes it. */
const RADIUS_TOLERANCE = 1.3;
/** A pan by less than this part of the radius is still the same area. */
const MIN_SHIFT_RATIO = 0.25;

const getLongitudeScale = ({ lat }) => Math.cos((lat * Math.PI) / 180);

function createSquareRegion({ lat, lng }, lngDelta) {
  return { lat, lng, latDelta: lngDelta * getLongitudeScale({ lat }), lngDelta };
}

/**
 * @param {{origin: Point, radiusKm: number | null}} area
 * @returns {MapRegion} The region that shows the whole circle.
 */
export function getAreaRegion({ origin, radiusKm }) {
  const widthKm = 2 * (radiusKm ?? WHOLE_CITY_RADIUS_KM) * REGION_MARGIN;
  return createSquareRegion(origin, widthKm / KM_PER_LATITUDE_DEGREE / getLongitudeScale(origin));
}

/**
 * @param {MapRegion} region
 * @param {{origin: Point, radiusKm: number | null}} currentArea
 * @returns {{origin: Point, radiusKm: number} | null} The circle that fits the width of `region`;
 *   `null` when it is about the same as `currentArea`.
 */
export function findChangedArea(region, currentArea) {
  const origin = { lat: region.lat, lng: region.lng };
  const halfWidthKm = (region.lngDelta / 2) * KM_PER_LATITUDE_DEGREE * getLongitudeScale(region);
  const radiusKm =
    SEARCH_RADII_KM.find((candidateKm) => candidateKm * RADIUS_TOLERANCE >= halfWidthKm) ??
    SEARCH_RADII_KM.at(-1);
  const isShifted = calculateDistanceKm(origin, currentArea.origin) > radiusKm * MIN_SHIFT_RATIO;
  return isShifted || radiusKm !== currentArea.radiusKm ? { origin, radiusKm } : null;
}

/**
 * @param {MapRegion} region
 * @param {number} mapWidth In points.
 * @returns {number} The fractional Web Mercator zoom.
 */
export function getRegionZoom({ lngDelta }, mapWidth) {
  return Math.log2((360 * mapWidth) / (lngDelta * TILE_SIZE));
}

/**
 * @param {Point} center
 * @param {number} zoom
 * @param {number} mapWidth In points.
 * @returns {MapRegion}
 */
export function getZoomRegion(center, zoom, mapWidth) {
  return createSquareRegion(center, (360 * mapWidth) / (TILE_SIZE * 2 ** zoom));
}
