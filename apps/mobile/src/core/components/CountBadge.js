import { View } from 'react-native';

import { createStyles } from '../theme/index.js';
import { Text } from './Text.js';

/**
 * A number in a filled circle. Renders nothing for 0, and a plus sign past `maxCount`.
 * @param {{count?: number, maxCount?: number, tone?: 'primary' | 'error', style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function CountBadge({ count, maxCount = 99, tone = 'primary', style }) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, styles[tone], style]}>
      <Text
        variant="caption"
        tone={tone === 'error' ? 'onError' : 'onPrimary'}
        bold
        maxFontSizeMultiplier={1.3}
      >
        {count > maxCount ? `${maxCount}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
  primary: { backgroundColor: colors.primary },
  error: { backgroundColor: colors.error },
}));
