import { View } from 'react-native';

import { createStyles, useTheme } from '../theme/index.js';

/**
 * A bar filled to `value`, from 0 to 1. `label` is its name for screen readers.
 * @param {{value: number, label: string, tone?: string, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function ProgressBar({ value, label, tone = 'accent', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.skeleton },
  fill: { height: 6, borderRadius: 3 },
}));
