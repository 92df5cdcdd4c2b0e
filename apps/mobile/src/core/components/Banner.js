import { Pressable, View } from 'react-native';

import { createStyles, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';

const ICON_BY_TONE = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

/**
 * An inline message. With `action`, the whole banner is the button.
 * @param {{message: string, title?: string, tone?: import('../theme/themes.js').Tone,
 *   icon?: string, action?: {label: string, onPress: () => unknown}, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function Banner({
  message,
  title,
  tone = 'info',
  icon = ICON_BY_TONE[tone],
  action,
  style,
}) {
  const styles = useStyles();
  const { background, foreground } = useTheme().tones[tone];
  useAnnouncement(tone === 'error' && message);
  const content = (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <Icon inline name={icon} color={foreground} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={foreground}>
          {message}
          {action ? ' ' : null}
          {action ? (
            <Text variant="label" color={foreground} style={styles.action}>
              {action.label}
            </Text>
          ) : null}
        </Text>
      </View>
    </View>
  );

  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={style}>
      {action ? (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          style={({ pressed }) => pressed && styles.pressed}
        >
          {content}
        </Pressable>
      ) : (
        content
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  banner: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radius.md },
  texts: { flex: 1, gap: 2 },
  action: { textDecorationLine: 'underline' },
  pressed: { opacity: 0.6 },
}));
