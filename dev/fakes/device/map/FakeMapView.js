import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { deviceState } from '../deviceState.js';
import { FakeMapMarker } from './FakeMapMarker.js';
import {
  fitRegion,
  getPixelsPerKm,
  getVisibleRegion,
  toPixel,
  toPoint,
  zoomCamera,
} from './projection.js';
import { StreetPattern } from './StreetPattern.js';
import { useMapGestures } from './useMapGestures.js';

const SURFACE_STYLE = { position: 'absolute', width: '100%', height: '100%', touchAction: 'none' };

function getViewport(size, { top = 0, right = 0, bottom = 0, left = 0 } = {}) {
  const width = size.width - left - right;
  const height = size.height - top - bottom;
  return { x: left + width / 2, y: top + height / 2, width, height };
}

function MapCircle({ circle, camera, viewport }) {
  const { x, y } = toPixel(circle.center, camera, viewport);
  const radius = circle.radiusKm * getPixelsPerKm(circle.center.lat, camera);
  return <circle cx={x} cy={y} r={radius} fill={circle.fillColor} stroke={circle.strokeColor} />;
}

function MapSurface({ size, requestedRegion, ...props }) {
  const { markers = [], circle, padding, isInteractive = true } = props;
  const viewport = getViewport(size, padding);
  const [camera, setCamera] = useState(() => fitRegion(requestedRegion, viewport));

  function moveCamera(nextCamera, details) {
    setCamera(nextCamera);
    props.onRegionChange?.(getVisibleRegion(nextCamera, viewport), details);
  }

  const gestureHandlers = useMapGestures({
    camera,
    onMove: setCamera,
    onMoveEnd: (nextCamera) => moveCamera(nextCamera, { isGesture: true }),
    onTap: (pixel) => props.onPress?.(toPoint(pixel, camera, viewport)),
  });
  const reportLoad = useEffectEvent(() => props.onLoad?.());
  const showRegion = useEffectEvent((region) =>
    moveCamera(fitRegion(region, viewport), { isGesture: false }),
  );
  const zoomMap = useEffectEvent((levels) =>
    moveCamera(zoomCamera(camera, levels), { isGesture: true }),
  );

  useEffect(() => {
    reportLoad();
  }, []);

  useEffect(() => {
    // Like the native map, report the new region after the caller's render has finished.
    const timer = setTimeout(() => showRegion(requestedRegion));
    return () => clearTimeout(timer);
  }, [requestedRegion]);

  useEffect(() => {
    if (!isInteractive) {
      return undefined;
    }
    const previousZoomMap = deviceState.zoomMap;
    deviceState.zoomMap = (levels) => zoomMap(levels);
    return () => {
      deviceState.zoomMap = previousZoomMap;
    };
  }, [isInteractive]);

  const visibleMarkers = markers
    .map((marker) => ({ marker, pixel: toPixel(marker.point, camera, viewport) }))
    .filter(({ pixel: { x, y } }) => x >= 0 && x <= size.width && y >= 0 && y <= size.height);

  return (
    <>
      <svg aria-hidden style={SURFACE_STYLE} {...gestureHandlers}>
        <StreetPattern camera={camera} viewport={viewport} />
        {circle && <MapCircle circle={circle} camera={camera} viewport={viewport} />}
      </svg>
      {visibleMarkers.map(({ marker, pixel }) => (
        <FakeMapMarker key={marker.id} marker={marker} pixel={pixel} />
      ))}
    </>
  );
}

/**
 * A drawn map with real Web Mercator geometry.
 * @param {import('@podmoga/mobile/core/adapters/types.js').MapViewProps} props
 * @returns {import('react').ReactElement}
 */
export function FakeMapView({ ref, initialRegion, accessibilityLabel, style, ...props }) {
  const [size, setSize] = useState(null);
  const [requestedRegion, setRequestedRegion] = useState(initialRegion);

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => setRequestedRegion({ ...region }),
  }));

  function updateSize({ nativeEvent: { layout } }) {
    // A screen under another one has `display: none` in the browser, and a size of 0.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      onLayout={updateSize}
      style={[styles.map, style, props.isInteractive === false && styles.static]}
    >
      {size && !deviceState.isMapBroken && (
        <MapSurface size={size} requestedRegion={requestedRegion} {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  static: { pointerEvents: 'none' },
});
