import { getCityCenter } from '../cities/index.js';
import { calculateDistanceKm, roundPoint } from '../geo/points.js';

/** @typedef {import('../geo/points.js').Point} Point */

/** Where distances are measured from. The user chooses among the first three. */
export const SEARCH_ORIGIN = {
  DEVICE: 'device',
  HOME: 'home',
  MAP_POINT: 'map_point',
  CITY_CENTER: 'city_center',
};

/** Why the city centre replaces the chosen origin. */
export const ORIGIN_FALLBACK_REASON = {
  PERMISSION_DENIED: 'permission_denied',
  /** No fix arrived, or the chosen home or map point does not exist. */
  NO_POSITION: 'no_position',
  FAR_FROM_CITY: 'far_from_city',
};

const MAX_DEVICE_DISTANCE_KM = 60;

function getFallbackReason({ kind, point, isPermissionDenied, cityCenter }) {
  const isDevice = kind === SEARCH_ORIGIN.DEVICE;
  if (isDevice && isPermissionDenied) return ORIGIN_FALLBACK_REASON.PERMISSION_DENIED;
  if (!point) return ORIGIN_FALLBACK_REASON.NO_POSITION;
  if (isDevice && calculateDistanceKm(point, cityCenter) > MAX_DEVICE_DISTANCE_KM) {
    return ORIGIN_FALLBACK_REASON.FAR_FROM_CITY;
  }
  return null;
}

/**
 * @param {object} choice
 * @param {import('../cities/index.js').City} choice.city
 * @param {string} choice.kind The chosen `SEARCH_ORIGIN`.
 * @param {Point | null} choice.point The device's position, the home or the map point, by `kind`.
 * @param {boolean} [choice.isPermissionDenied] Of the device's location.
 * @returns {{kind: string, point: Point, fallbackReason: string | null}} `point` is rounded.
 */
export function resolveSearchOrigin({ city, kind, point, isPermissionDenied = false }) {
  const cityCenter = getCityCenter(city);
  const fallbackReason = getFallbackReason({ kind, point, isPermissionDenied, cityCenter });
  return fallbackReason === null
    ? { kind, point: roundPoint(point), fallbackReason }
    : { kind: SEARCH_ORIGIN.CITY_CENTER, point: roundPoint(cityCenter), fallbackReason };
}
