import { Icon, Row, Text, useIsLargeFont } from '@podmoga/mobile/core/components/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { DELIVERY_STATUS } from '../hooks/useChatQueue.js';
import { MessageFooter } from './MessageFooter.js';

const RECEIVED_APPEARANCE = { styleName: 'received', tone: 'default', footerTone: 'secondary' };
const SENT_APPEARANCE = { styleName: 'sent', tone: 'onPrimary', footerTone: 'onPrimary' };
const APPEARANCE_BY_STATUS = {
  [DELIVERY_STATUS.PENDING]: { styleName: 'pending', tone: 'onTonal', footerTone: 'onTonal' },
  [DELIVERY_STATUS.FAILED]: { styleName: 'failed', tone: 'default', footerTone: 'error' },
  [DELIVERY_STATUS.SENT]: SENT_APPEARANCE,
  [DELIVERY_STATUS.READ]: SENT_APPEARANCE,
};

/**
 * A text message.
 * @param {{message: import('../services/buildThreadItems.js').ThreadItem, onLongPress: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function MessageBubble({ message, onLongPress }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isLargeFont = useIsLargeFont();
  const { styleName, tone, footerTone } =
    APPEARANCE_BY_STATUS[message.deliveryStatus] ?? RECEIVED_APPEARANCE;
  return (
    <Pressable
      role="article"
      accessibilityActions={[{ name: 'longpress', label: t('message.menu') }]}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.bubble,
        isLargeFont && styles.wide,
        message.deliveryStatus && styles.own,
        styles[styleName],
        pressed && styles.pressed,
      ]}
    >
      <Text tone={tone}>{message.text}</Text>
      <MessageFooter message={message} tone={footerTone} />
    </Pressable>
  );
}

/**
 * Stands in for a message that moderation has hidden.
 * @param {{isOwn: boolean}} props The sender is also told the reason.
 * @returns {import('react').ReactNode}
 */
export function HiddenMessage({ isOwn }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <Row style={[styles.bubble, styles.hidden]}>
      <Icon inline name="eye-off-outline" size={16} tone="secondary" />
      <Text variant="secondary" tone="secondary">
        {isOwn ? t('message.ownHidden') : t('message.hidden')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  bubble: {
    maxWidth: '84%',
    minWidth: 88,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  wide: { maxWidth: '94%' },
  own: { borderBottomRightRadius: spacing.xs },
  received: {
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  sent: { backgroundColor: colors.primary },
  pending: { backgroundColor: colors.tonal },
  failed: { backgroundColor: colors.errorSurface },
  hidden: { borderStyle: 'dashed', borderColor: colors.outline },
  pressed: { opacity: 0.8 },
}));
