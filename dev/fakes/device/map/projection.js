// Web Mercator. World coordinates run from 0 to 1, and a camera is {x, y, scale}: the world point
// at the centre of the viewport, and the world's width in pixels.

/**
 * @typedef {{x: number, y: number}} Vector
 * @typedef {Vector & {scale: number}} Camera
 * @typedef {Vector & {width: number, height: number}} Viewport The area inside the padding; x and y are its centre.
 */

const EQUATOR_LENGTH_KM = 40075;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MIN_SCALE = 256 * 2 ** 3;
const MAX_SCALE = 256 * 2 ** 21;

function projectPoint({ lat, lng }) {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

function unprojectPoint({ x, y }) {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}

/**
 * @param {Camera} camera
 * @param {number} levels Positive zooms in; each level doubles the scale.
 * @returns {Camera}
 */
export function zoomCamera(camera, levels) {
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, camera.scale * 2 ** levels));
  return { ...camera, scale };
}

/**
 * @param {import('@podmoga/mobile/core/adapters/types.js').MapRegion} region
 * @param {Viewport} viewport
 * @returns {Camera} The closest camera that shows all of the region.
 */
export function fitRegion({ lat, lng, latDelta, lngDelta }, { width, height }) {
  const northWest = projectPoint({ lat: lat + latDelta / 2, lng: lng - lngDelta / 2 });
  const southEast = projectPoint({ lat: lat - latDelta / 2, lng: lng + lngDelta / 2 });
  const scale = Math.min(width / (southEast.x - northWest.x), height / (southEast.y - northWest.y));
  return zoomCamera({ ...projectPoint({ lat, lng }), scale }, 0);
}

/**
 * @param {import('@podmoga/mobile/core/adapters/types.js').Point} point
 * @param {Camera} camera
 * @param {Viewport} viewport
 * @returns {Vector} Pixels from the map's top left corner.
 */
export function toPixel(point, camera, viewport) {
  const { x, y } = projectPoint(point);
  return {
    x: viewport.x + (x - camera.x) * camera.scale,
    y: viewport.y + (y - camera.y) * camera.scale,
  };
}

/**
 * @param {Vector} pixel
 * @param {Camera} camera
 * @param {Viewport} viewport
 * @returns {import('@podmoga/mobile/core/adapters/types.js').Point}
 */
export function toPoint(pixel, camera, viewport) {
  return unprojectPoint({
    x: camera.x + (pixel.x - viewport.x) / camera.scale,
    y: camera.y + (pixel.y - viewport.y) / camera.scale,
  });
}

/**
 * @param {Camera} camera
 * @param {Viewport} viewport
 * @returns {import('@podmoga/mobile/core/adapters/types.js').MapRegion}
 */
export function getVisibleRegion(camera, { width, height }) {
  const halfHeight = height / 2 / camera.scale;
  const north = unprojectPoint({ x: camera.x, y: camera.y - halfHeight }).lat;
  const south = unprojectPoint({ x: camera.x, y: camera.y + halfHeight }).lat;
  return {
    ...unprojectPoint(camera),
    latDelta: north - south,
    lngDelta: (width / camera.scale) * 360,
  };
}

/**
 * @param {number} lat
 * @param {Camera} camera
 * @returns {number}
 */
export function getPixelsPerKm(lat, camera) {
  return camera.scale / (EQUATOR_LENGTH_KM * Math.cos(lat * RADIANS_PER_DEGREE));
}
