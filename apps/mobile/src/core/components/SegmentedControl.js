import { View } from 'react-native';

import { createStyles } from '../theme/index.js';
import { CountBadge } from './CountBadge.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * Switches between two or three views of one screen.
 * @param {{options: {value: string, label: string, count?: number}[], value: string,
 *   onChange: (value: string) => void, label?: string, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function SegmentedControl({ options, value, onChange, label, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              tone={isSelected ? 'default' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
            <CountBadge count={option.count} maxCount={999} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes, shadows }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.md,
    backgroundColor: colors.skeleton,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md - 2,
  },
  selected: { backgroundColor: colors.surface, ...shadows.card },
}));
