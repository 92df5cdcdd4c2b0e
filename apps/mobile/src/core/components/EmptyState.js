import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../theme/index.js';
import { Button } from './Button.js';
import { Illustration } from './Illustration.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';

const COMPACT_SIZE = 104;

/**
 * @typedef {{label: string, onPress: () => unknown, icon?: string}} Action Props of a Button.
 */

/**
 * An illustration, a sentence and the next action, centred in the free space.
 * @param {{icon: string, title: string, message?: string, action?: Action,
 *   secondaryAction?: Action, tone?: import('../theme/themes.js').Tone, categories?: string[],
 *   compact?: boolean, children?: import('react').ReactNode, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  tone,
  categories,
  compact = false,
  children,
  style,
}) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const fullSize = Math.min(208, height * 0.24) / Math.max(fontScale, 1);
  const illustrationSize = compact ? COMPACT_SIZE : Math.max(fullSize, COMPACT_SIZE);
  return (
    <View style={[styles.state, style]}>
      <Illustration icon={icon} tone={tone} categories={categories} size={illustrationSize} />
      <Column gap="sm" style={styles.texts}>
        <Text role="heading" variant={compact ? 'cardTitle' : 'section'} align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      <Column gap="sm">
        {action ? <Button {...action} /> : null}
        {secondaryAction ? <Button variant="tonal" {...secondaryAction} /> : null}
        {children}
      </Column>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  state: { flexGrow: 1, justifyContent: 'center', gap: 20, paddingVertical: spacing.lg },
  texts: { paddingHorizontal: spacing.sm },
}));
