import { useWindowDimensions } from 'react-native';

import { createStyles, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useAsyncPress } from './useAsyncPress.js';

// Above this scale two buttons on one line of a 320 pt screen would break their words.
const SHARED_ROW_MAX_FONT_SCALE = 1.3;

const COLOR_NAMES_BY_VARIANT = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'tonal', foreground: 'onTonal' },
  outline: { background: 'surface', foreground: 'text' },
  text: { background: 'transparent', foreground: 'primary' },
  danger: { background: 'error', foreground: 'onError' },
  dangerTonal: { background: 'errorSurface', foreground: 'error' },
  dangerText: { background: 'transparent', foreground: 'error' },
};

/**
 * A labelled button. While an async `onPress` runs it shows progress and ignores presses.
 * @param {{label: string, onPress: () => unknown, variant?: keyof COLOR_NAMES_BY_VARIANT,
 *   size?: 'large' | 'small', icon?: string, loading?: boolean, disabled?: boolean,
 *   flex?: boolean, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  flex = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { isPending, runPress } = useAsyncPress(onPress);
  const isBusy = loading || isPending;
  const { background, foreground } = COLOR_NAMES_BY_VARIANT[variant];
  const isFilled = background !== 'transparent';
  const color = disabled ? colors.textSecondary : colors[foreground];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={runPress}
      style={[
        styles.button,
        size === 'small' && styles.small,
        { backgroundColor: colors[background] },
        variant === 'outline' && styles.outline,
        !isFilled && styles.unfilled,
        disabled && isFilled && styles.disabled,
        flex && (fontScale > 1 ? styles.flexByLabel : styles.flex),
        style,
      ]}
      {...props}
    >
      {isBusy && <Spinner aria-hidden color={color} />}
      {!isBusy && icon ? (
        <Icon name={icon} size={size === 'small' ? 18 : 20} color={color} />
      ) : null}
      <Text
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={flex ? SHARED_ROW_MAX_FONT_SCALE : undefined}
        color={color}
        style={size === 'small' && styles.smallLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  small: { minHeight: sizes.touchTarget, gap: 6 },
  smallLabel: { fontSize: 15 },
  outline: { borderWidth: 1, borderColor: colors.border },
  unfilled: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  disabled: { backgroundColor: colors.skeleton },
  flex: { flex: 1 },
  flexByLabel: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
}));
