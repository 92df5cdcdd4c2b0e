import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { findChangedArea, getAreaRegion, getRegionZoom, getZoomRegion } from '../regions.js';

/**
 * @typedef {object} MapCamera
 * @property {import('../regions.js').MapRegion} region
 * @property {number} zoom
 * @property {{origin: object, radiusKm: number} | null} changedArea Where a gesture has moved to.
 * @property {() => void} recenterMap
 * @property {(center: import('@podmoga/domain').Point, zoom: number) => void} zoomToPoint
 * @property {object} mapProps For the map adapter.
 */

/**
 * Follows the map's visible region, and shows the search area whenever that changes.
 * @param {import('@podmoga/domain').SearchCriteria} criteria
 * @returns {MapCamera}
 */
export function useMapCamera({ origin: { lat, lng }, radiusKm }) {
  const { width } = useWindowDimensions();
  const mapRef = useRef(null);
  const areaRegion = useMemo(
    () => getAreaRegion({ origin: { lat, lng }, radiusKm }),
    [lat, lng, radiusKm],
  );
  const [{ region, isGesture }, setMovement] = useState({ region: areaRegion, isGesture: false });

  useEffect(() => {
    mapRef.current?.animateToRegion(areaRegion);
  }, [areaRegion]);

  return {
    region,
    zoom: getRegionZoom(region, width),
    changedArea: isGesture ? findChangedArea(region, { origin: { lat, lng }, radiusKm }) : null,
    recenterMap: () => mapRef.current.animateToRegion(areaRegion),
    zoomToPoint: (center, zoom) =>
      mapRef.current.animateToRegion(getZoomRegion(center, zoom, width)),
    mapProps: {
      ref: mapRef,
      initialRegion: areaRegion,
      onRegionChange: (nextRegion, details) => setMovement({ region: nextRegion, ...details }),
    },
  };
}
