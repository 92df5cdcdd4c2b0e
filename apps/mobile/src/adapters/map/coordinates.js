/**
 * @typedef {import('../../core/adapters/types.js').Point} Point
 * @typedef {import('../../core/adapters/types.js').MapRegion} MapRegion
 */

/**
 * @param {Point} point
 * @returns {import('react-native-maps').LatLng}
 */
export function toNativeCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

/**
 * @param {import('react-native-maps').LatLng} coordinate
 * @returns {Point}
 */
export function fromNativeCoordinate({ latitude, longitude }) {
  return { lat: latitude, lng: longitude };
}

/**
 * @param {MapRegion} region
 * @returns {import('react-native-maps').Region}
 */
export function toNativeRegion(region) {
  return {
    ...toNativeCoordinate(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

/**
 * @param {import('react-native-maps').Region} region
 * @returns {MapRegion}
 */
export function fromNativeRegion(region) {
  return {
    ...fromNativeCoordinate(region),
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}
