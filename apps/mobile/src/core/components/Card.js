import { View } from 'react-native';

import { createStyles } from '../theme/index.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A bordered surface. `corner` and `footer` hold controls outside the pressable area, because a
 * screen reader cannot reach a button inside a button.
 * @param {{children?: import('react').ReactNode, title?: string, onPress?: () => void, label?: string,
 *   corner?: import('react').ReactNode, footer?: import('react').ReactNode, padded?: boolean,
 *   style?: object, contentStyle?: object}} props
 * @returns {import('react').ReactNode}
 */
export function Card({
  children,
  title,
  onPress,
  label,
  corner,
  footer,
  padded = true,
  style,
  contentStyle,
  ...props
}) {
  const styles = useStyles();
  const Content = onPress ? Touchable : View;
  const pressProps = onPress ? { onPress, 'aria-label': label } : {};
  return (
    <View style={[styles.card, style]} {...props}>
      <Content style={[styles.content, padded && styles.padded, contentStyle]} {...pressProps}>
        {title ? (
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
        ) : null}
        {children}
      </Content>
      {corner ? <View style={styles.corner}>{corner}</View> : null}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, shadows }) => ({
  card: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  content: { borderRadius: radius.md - 1, overflow: 'hidden' },
  padded: { padding: 14, gap: spacing.md },
  corner: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  footer: { paddingHorizontal: 14, paddingBottom: 14, gap: spacing.sm },
}));
