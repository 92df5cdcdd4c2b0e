import { IconButton } from '@podmoga/mobile/core/components/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadNotificationCount } from '../hooks/useNotifications.js';

/**
 * Opens the notification list, and shows the count of unread ones.
 * @returns {import('react').ReactNode}
 */
export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      variant="bordered"
      label={t('title')}
      count={useUnreadNotificationCount()}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
