import { Pressable, ScrollView, View } from 'react-native';

import { createStyles } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/**
 * A pill that is a checkbox when `selected` is given and a button otherwise.
 * @param {{label: string, onPress: () => void, selected?: boolean, icon?: string,
 *   trailingIcon?: string, role?: 'button' | 'checkbox' | 'radio', disabled?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function Chip({
  label,
  selected,
  icon,
  trailingIcon,
  role = selected === undefined ? 'button' : 'checkbox',
  disabled = false,
  ...props
}) {
  const styles = useStyles();
  const tone = selected ? 'onPrimary' : 'default';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={disabled}
      style={({ pressed }) => [styles.target, (pressed || disabled) && styles.dimmed]}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon ? <Icon inline name={icon} size={17} tone={tone} /> : null}
        <Text variant="secondary" tone={tone} style={styles.label}>
          {label}
        </Text>
        {trailingIcon ? <Icon inline name={trailingIcon} size={16} tone={tone} /> : null}
      </View>
    </Pressable>
  );
}

/**
 * Chips on one line that scrolls from edge to edge, or with `wrap` on as many lines as they need.
 * @param {import('react-native').ViewProps & {wrap?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function ChipRow({ wrap = false, style, ...props }) {
  const styles = useStyles();
  if (wrap) {
    return <View style={[styles.wrappingRow, style]} {...props} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollingRow, style]}
      contentContainerStyle={styles.scrollingContent}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: 3 },
  dimmed: { opacity: 0.6 },
  chip: {
    minHeight: 38,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { fontWeight: '500' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
  scrollingRow: { flexGrow: 0, flexShrink: 0 },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
}));
