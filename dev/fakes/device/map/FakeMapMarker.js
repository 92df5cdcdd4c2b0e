import { Pressable, StyleSheet, View } from 'react-native';

/**
 * A marker of the fake map: a button if it has `onPress`, an image otherwise.
 * @param {object} props
 * @param {import('@podmoga/mobile/core/adapters/types.js').MapMarker} props.marker
 * @param {import('./projection.js').Vector} props.pixel
 * @returns {import('react').ReactElement}
 */
export function FakeMapMarker({ marker, pixel }) {
  const { size, anchor, zIndex, content, accessibilityLabel, onPress } = marker;
  const frame = {
    ...size,
    left: pixel.x - size.width / 2,
    top: pixel.y - size.height * (anchor === 'bottom' ? 1 : 0.5),
    zIndex,
  };

  if (!onPress) {
    return (
      <View
        role="img"
        aria-label={accessibilityLabel}
        style={[styles.marker, styles.static, frame]}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.marker, frame]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // Content outside the box is clipped, as it is on Android.
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  static: { pointerEvents: 'none' },
});
