import { describeNotification, NOTIFICATION_SETTING_BY_KIND } from '@podmoga/domain';
import {
  Card,
  Column,
  IconTile,
  Row,
  Text,
  useIsLargeFont,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { usePublicUser } from '@podmoga/mobile/core/session/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SETTING_ICONS } from '../settingIcons.js';

/**
 * @param {{notification: import('@podmoga/domain').Notification, onPress: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function NotificationCard({ notification, onPress }) {
  const { t, i18n } = useTranslation('notifications');
  const styles = useStyles();
  const isLargeFont = useIsLargeFont();
  const { formatRelativeTime } = useFormat();
  const { kind, actorId, read, createdAt } = notification;
  const actorName = usePublicUser(actorId)?.displayName;
  const { title, body } = describeNotification(notification, {
    language: i18n.language,
    actorName,
  });

  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        {!isLargeFont && (
          <IconTile
            icon={SETTING_ICONS[NOTIFICATION_SETTING_BY_KIND[kind]]}
            tone={read ? 'neutral' : 'info'}
          />
        )}
        <Column gap="xs" flex>
          <Row align="flex-start" justify="space-between">
            <Text variant="bodyStrong">{title}</Text>
            {!read && (
              <View accessible role="img" aria-label={t('unread')} style={styles.unreadMark} />
            )}
          </Row>
          <Text variant="secondary">{body}</Text>
          <Text variant="caption" tone="secondary">
            {formatRelativeTime(createdAt)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  unreadMark: {
    width: 10,
    height: 10,
    marginTop: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
