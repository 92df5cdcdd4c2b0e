import { View } from 'react-native';

import { createStyles, useTheme } from '../theme/index.js';
import { CountBadge } from './CountBadge.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { getToneColor } from './toneColor.js';
import { Touchable } from './Touchable.js';
import { useAsyncPress } from './useAsyncPress.js';

const ICON_TONE_BY_VARIANT = {
  plain: 'default',
  bordered: 'default',
  floating: 'default',
  tonal: 'onTonal',
  primary: 'onPrimary',
  media: 'onMedia',
};

/**
 * A button with only an icon; `label` is its name for screen readers. The large size is a rounded
 * square as tall as a Button.
 * @param {{icon: string, label: string, onPress: () => unknown,
 *   variant?: keyof ICON_TONE_BY_VARIANT, size?: 'medium' | 'large', tone?: string, count?: number,
 *   loading?: boolean, disabled?: boolean, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'medium',
  tone = ICON_TONE_BY_VARIANT[variant],
  count,
  loading = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { isPending, runPress } = useAsyncPress(onPress);
  const isBusy = loading || isPending;
  const color = getToneColor(useTheme(), tone);

  return (
    <View style={[disabled && styles.disabled, style]}>
      <Touchable
        aria-label={count ? `${label}: ${count}` : label}
        aria-busy={isBusy}
        disabled={disabled || isBusy}
        onPress={runPress}
        style={[styles.button, styles[variant], size === 'large' && styles.large]}
        {...props}
      >
        {isBusy ? (
          <Spinner aria-hidden color={color} />
        ) : (
          <Icon name={icon} size={variant === 'plain' ? 24 : 22} color={color} />
        )}
      </Touchable>
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} maxCount={9} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
  },
  large: { width: sizes.control, height: sizes.control, borderRadius: radius.md },
  bordered: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  floating: { backgroundColor: colors.surface, ...shadows.floating },
  tonal: { backgroundColor: colors.tonal },
  primary: { backgroundColor: colors.primary },
  media: { backgroundColor: colors.mediaOverlay },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: -4, right: -4, pointerEvents: 'none' },
}));
