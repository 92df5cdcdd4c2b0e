import { View } from 'react-native';

import { createStyles, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/**
 * A small static label for a fact or a status.
 * @param {{label: string, tone?: import('../theme/themes.js').Tone, icon?: string,
 *   style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function Tag({ label, tone = 'neutral', icon, style }) {
  const styles = useStyles();
  const { background, foreground } = useTheme().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }, style]}>
      {icon ? <Icon inline name={icon} size={14} color={foreground} /> : null}
      <Text color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/**
 * Tags on as many lines as they need.
 * @param {import('react-native').ViewProps} props
 * @returns {import('react').ReactNode}
 */
export function TagRow({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.row, style]} {...props} />;
}

const useStyles = createStyles(({ spacing, radius }) => ({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
  },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
