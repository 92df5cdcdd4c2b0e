import { getCity, getCityCenter } from '@podmoga/domain';

/** @typedef {import('./random.js').Random} Random */
/** @typedef {import('@podmoga/domain').Point} Point */

const KM_PER_DEGREE = 111.195;
const CLUSTER_COUNT = 60;
const CLUSTER_SPREAD_KM = 8;
const CITY_RADIUS_KM = 20;
const REGION_RADIUS_KM = 30;
const UNCLUSTERED_SHARE = 0.15;

/**
 * @param {Point} point
 * @param {number} northKm
 * @param {number} eastKm
 * @returns {Point}
 */
export function movePoint({ lat, lng }, northKm, eastKm) {
  return {
    lat: lat + northKm / KM_PER_DEGREE,
    lng: lng + eastKm / (KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}

/**
 * @param {Random} random
 * @param {Point} center
 * @param {number} radiusKm
 * @returns {Point} Uniform in the circle.
 */
export function pickPointInCircle(random, center, radiusKm) {
  const distanceKm = radiusKm * Math.sqrt(random.between(0, 1));
  const angle = random.between(0, 2 * Math.PI);
  return movePoint(center, distanceKm * Math.sin(angle), distanceKm * Math.cos(angle));
}

/**
 * A city of dense districts of unequal size over thinly populated suburbs.
 * @param {Random} random
 * @param {string} cityId
 * @returns {{pickHome: () => Point, pickOrigin: () => Point}} Half of the origins are where people
 *   live, and half are anywhere within 20 km of the centre.
 */
export function createCityLayout(random, cityId) {
  const center = getCityCenter(getCity(cityId));
  const scatterPoint = (point, spreadKm) =>
    movePoint(point, random.normal() * spreadKm, random.normal() * spreadKm);
  const clusters = Array.from({ length: CLUSTER_COUNT }, () => ({
    point: scatterPoint(center, CLUSTER_SPREAD_KM),
    spreadKm: random.between(0.5, 2),
  }));

  function pickHome() {
    if (random.chance(UNCLUSTERED_SHARE))
      return pickPointInCircle(random, center, REGION_RADIUS_KM);
    const { point, spreadKm } = random.pickSkewed(clusters);
    return scatterPoint(point, spreadKm);
  }

  function pickOrigin() {
    return random.chance(0.5) ? pickHome() : pickPointInCircle(random, center, CITY_RADIUS_KM);
  }

  return { pickHome, pickOrigin };
}
