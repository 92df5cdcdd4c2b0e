import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { toNativeCoordinate } from './coordinates.js';

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

// The native marker reports no "drawn" event; this covers layout and the icon font's first paint.
const TRACKING_DURATION_MS = 500;

/**
 * A marker whose bitmap is redrawn only for a moment after its content changes, because tracking
 * redraws every marker on every frame.
 * @param {object} props
 * @param {import('../../core/adapters/types.js').MapMarker} props.marker
 * @param {boolean} props.isDark The colour scheme, which also changes how the content looks.
 * @returns {import('react').ReactElement}
 */
export function MapMarker({ marker, isDark }) {
  const { id, point, size, content, contentKey, anchor = 'center' } = marker;
  const appearanceKey = [contentKey, size.width, size.height, isDark].join();
  const [drawnAppearanceKey, setDrawnAppearanceKey] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearanceKey(appearanceKey), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return (
    <Marker
      identifier={id}
      coordinate={toNativeCoordinate(point)}
      anchor={ANCHORS[anchor]}
      zIndex={marker.zIndex}
      tracksViewChanges={drawnAppearanceKey !== appearanceKey}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => marker.onPress?.()}
      stopPropagation
    >
      <View collapsable={false} style={[styles.content, size]}>
        {content}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
