import { Icon, Text } from '@podmoga/mobile/core/components/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { View } from 'react-native';

/** The side of a round marker's box, with room for its shadow. */
export const PIN_BOX_SIZE = 52;

const PRICE_PIN_PADDING = 10;
const PRICE_CHARACTER_WIDTH = 8.5;
const SHADOW_MARGIN = 8;

/**
 * @param {string} label
 * @returns {{width: number, height: number}} A box that fits a `PricePin`; Android needs it ahead.
 */
export function getPricePinSize(label) {
  const width = label.length * PRICE_CHARACTER_WIDTH + 2 * (PRICE_PIN_PADDING + SHADOW_MARGIN);
  return { width: Math.max(Math.ceil(width), PIN_BOX_SIZE), height: PIN_BOX_SIZE };
}

/**
 * A listing's pay, or a person's icon when `label` is empty.
 * @param {{label: string, isSelected: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function PricePin({ label, isSelected }) {
  const styles = useStyles();
  const tone = isSelected ? 'surface' : 'default';
  return (
    <View style={[styles.price, isSelected && styles.selected]}>
      {label ? (
        <Text variant="label" bold tone={tone} numberOfLines={1} allowFontScaling={false}>
          {label}
        </Text>
      ) : (
        <Icon name="person" size={16} tone={tone} />
      )}
    </View>
  );
}

/**
 * @param {{count: number}} props
 * @returns {import('react').ReactNode}
 */
export function ClusterPin({ count }) {
  const styles = useStyles();
  return (
    <View style={styles.cluster}>
      <Text variant="label" bold tone="onPrimary" allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );
}

/**
 * The origin of the search: the device's dot, or `icon` for another place.
 * @param {{icon?: string}} props
 * @returns {import('react').ReactNode}
 */
export function OriginPin({ icon }) {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      {icon ? <Icon name={icon} size={18} tone="primary" /> : <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, isDark }) => {
  const round = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round };
  const ring = { borderWidth: 3, borderColor: colors.surface };
  return {
    price: {
      ...round,
      ...shadows.floating,
      height: 32,
      paddingHorizontal: PRICE_PIN_PADDING,
      backgroundColor: colors.surface,
      // A shadow does not show on the dark map.
      borderWidth: isDark ? 1 : 0,
      borderColor: colors.outline,
    },
    selected: { backgroundColor: colors.onTonal },
    cluster: {
      ...round,
      ...ring,
      ...shadows.floating,
      width: 42,
      height: 42,
      backgroundColor: colors.primary,
    },
    halo: { ...round, width: 38, height: 38, backgroundColor: colors.accentOverlay },
    dot: { ...round, ...ring, width: 20, height: 20, backgroundColor: colors.accent },
  };
});
