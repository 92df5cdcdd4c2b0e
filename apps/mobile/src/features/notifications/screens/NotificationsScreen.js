import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
} from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';
import { NotificationCard } from '../components/NotificationCard.js';
import { PushPermissionBanner } from '../components/PushPermissionBanner.js';
import { useNotifications } from '../hooks/useNotifications.js';
import { useOpenTarget } from '../hooks/useOpenTarget.js';

/**
 * The notification list behind the bell.
 * @param {{navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const { query, notifications } = useNotifications();
  const openTarget = useOpenTarget(navigation);

  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('settings.open')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        query={query}
        items={notifications}
        header={<PushPermissionBanner />}
        renderItem={({ item }) => (
          <NotificationCard notification={item} onPress={() => openTarget(item.target)} />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.popTo('Home', { screen: 'Search' }),
            }}
          />
        }
      />
    </Screen>
  );
}
