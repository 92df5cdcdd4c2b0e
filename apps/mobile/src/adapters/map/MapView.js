import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Circle, PROVIDER_GOOGLE } from 'react-native-maps';

import { useTheme } from '../../core/theme/index.js';
import {
  fromNativeCoordinate,
  fromNativeRegion,
  toNativeCoordinate,
  toNativeRegion,
} from './coordinates.js';
import { createMapStyle } from './createMapStyle.js';
import { MapMarker } from './MapMarker.js';

const ANIMATION_DURATION_MS = 350;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/**
 * Google Maps on both platforms.
 * @param {import('../../core/adapters/types.js').MapViewProps} props
 * @returns {import('react').ReactElement}
 */
export function MapView({
  ref,
  initialRegion,
  accessibilityLabel,
  markers = [],
  circle,
  padding,
  isInteractive = true,
  onRegionChange,
  onPress,
  onLoad,
  style,
}) {
  const theme = useTheme();
  const mapRef = useRef(null);
  const pendingRegionRef = useRef(initialRegion);
  // Until the native map is ready, Android drops camera commands and can crash on padding.
  const [isReady, setIsReady] = useState(false);
  // Android applies a new padding with `moveCamera`, which would stop an animation halfway.
  const [animationPadding, setAnimationPadding] = useState(null);
  const mapPadding = animationPadding ?? { ...NO_PADDING, ...padding };

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      if (isReady) {
        setAnimationPadding(mapPadding);
        mapRef.current.animateToRegion(toNativeRegion(region), ANIMATION_DURATION_MS);
      } else {
        pendingRegionRef.current = region;
      }
    },
  }));

  useEffect(() => {
    if (isReady) {
      mapRef.current.animateToRegion(toNativeRegion(pendingRegionRef.current), 0);
    }
  }, [isReady]);

  function reportRegionChange(region, { isGesture }) {
    setAnimationPadding(null);
    onRegionChange?.(fromNativeRegion(region), { isGesture });
  }

  function reportPress({ nativeEvent }) {
    // A marker's press event bubbles up to the map.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(fromNativeCoordinate(nativeEvent.coordinate));
    }
  }

  return (
    <View style={[style, !isInteractive && styles.static]}>
      <NativeMapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        initialRegion={toNativeRegion(initialRegion)}
        mapPadding={isReady ? mapPadding : undefined}
        // The JSON style follows the theme; Android's own dark scheme is fixed when the map mounts.
        userInterfaceStyle="light"
        customMapStyle={createMapStyle(theme)}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsIndoors={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onMapLoaded={() => onLoad?.()}
        onPress={reportPress}
        onRegionChangeComplete={reportRegionChange}
      >
        {circle && (
          <Circle
            center={toNativeCoordinate(circle.center)}
            radius={circle.radiusKm * 1000}
            strokeColor={circle.strokeColor}
            fillColor={circle.fillColor}
          />
        )}
        {markers.map((marker) => (
          <MapMarker key={marker.id} marker={marker} isDark={theme.isDark} />
        ))}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  static: { pointerEvents: 'none' },
});
