import { getCityCenter } from '@podmoga/domain';

const STREET_SPAN_DEGREES = 0.01;
const CITY_SPAN_DEGREES = 0.15;

/**
 * @param {import('@podmoga/domain').City} city
 * @param {import('@podmoga/domain').Point | null} point
 * @returns {import('@podmoga/mobile/core/adapters/types.js').MapRegion} The streets around `point`,
 *   or the whole of `city` without one.
 */
export function getPinRegion(city, point) {
  const span = point ? STREET_SPAN_DEGREES : CITY_SPAN_DEGREES;
  return { ...(point ?? getCityCenter(city)), latDelta: span, lngDelta: span };
}
