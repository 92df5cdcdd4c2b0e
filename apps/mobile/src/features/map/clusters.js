import { LISTING_TYPE } from '@podmoga/domain';
import Supercluster from 'supercluster';

import { TILE_SIZE } from './regions.js';

/** @typedef {import('@podmoga/domain').SearchResult} SearchResult */

/**
 * One marker: a single listing or a cluster.
 * @typedef {object} PinGroup
 * @property {string} id
 * @property {import('@podmoga/domain').Point} point
 * @property {SearchResult[]} results In list order.
 * @property {number | null} expansionZoom Where a cluster splits; `null` when no zoom splits it.
 */

/** At this zoom two neighbouring rounded points are about 90 pt apart. */
const MAX_CLUSTER_ZOOM = 17;
/** In points; about the width of a price pin, which is wider when it names a vacancy's unit. */
const CLUSTER_RADIUS = { [LISTING_TYPE.WORKER]: 56, [LISTING_TYPE.VACANCY]: 84 };

function toFeature({ listing }, resultIndex) {
  const geometry = { type: 'Point', coordinates: [listing.lng, listing.lat] };
  return { type: 'Feature', geometry, properties: { resultIndex } };
}

/**
 * Indexes results for clustering. Building the index is the slow part, so keep it per result set.
 * @param {string} listingType
 * @param {SearchResult[]} results Each has a pin.
 * @returns {{getGroups: (region: import('./regions.js').MapRegion, zoom: number) => PinGroup[]}}
 *   `getGroups` covers twice the region, so that a short pan reveals no empty edge.
 */
export function createClusterIndex(listingType, results) {
  const index = new Supercluster({
    maxZoom: MAX_CLUSTER_ZOOM,
    radius: CLUSTER_RADIUS[listingType],
    extent: TILE_SIZE,
  }).load(results.map(toFeature));

  function toGroup(feature) {
    const { cluster_id: clusterId, cluster: isCluster } = feature.properties;
    const [lng, lat] = feature.geometry.coordinates;
    const groupResults = (isCluster ? index.getLeaves(clusterId, Infinity) : [feature])
      .map(({ properties }) => properties.resultIndex)
      .sort((first, second) => first - second)
      .map((resultIndex) => results[resultIndex]);
    const expansionZoom = isCluster ? index.getClusterExpansionZoom(clusterId) : Infinity;
    return {
      // Unlike supercluster's id it is the same at every zoom, so the native marker is reused.
      id: `${groupResults[0].listing.id}:${groupResults.length}`,
      point: { lat, lng },
      results: groupResults,
      expansionZoom: expansionZoom > MAX_CLUSTER_ZOOM ? null : expansionZoom,
    };
  }

  function getGroups({ lat, lng, latDelta, lngDelta }, zoom) {
    const bounds = [lng - lngDelta, lat - latDelta, lng + lngDelta, lat + latDelta];
    return index.getClusters(bounds, Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM)).map(toGroup);
  }

  return { getGroups };
}
