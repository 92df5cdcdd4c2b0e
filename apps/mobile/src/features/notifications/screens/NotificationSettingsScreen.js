import { NOTIFICATION_SETTING } from '@podmoga/domain';
import { ListGroup, Screen, SwitchRow, Text } from '@podmoga/mobile/core/components/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useUpdateUser } from '@podmoga/mobile/features/account/hooks/useAccountMutations.js';
import { useTranslation } from 'react-i18next';
import { PushPermissionBanner } from '../components/PushPermissionBanner.js';
import { SETTING_ICONS } from '../settingIcons.js';

/**
 * A switch for each kind of push.
 * @returns {import('react').ReactNode}
 */
export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const { user } = useSession();
  const updateUser = useUpdateUser();

  function saveSetting(setting, isEnabled) {
    const notificationSettings = { ...user.notificationSettings, [setting]: isEnabled };
    updateUser.mutate({ notificationSettings });
  }

  return (
    <Screen scroll title={t('title')}>
      <PushPermissionBanner />
      <ListGroup title={t('settings.heading')}>
        {Object.values(NOTIFICATION_SETTING).map((setting) => (
          <SwitchRow
            key={setting}
            icon={`${SETTING_ICONS[setting]}-outline`}
            title={t(`settings.${setting}.title`)}
            subtitle={t(`settings.${setting}.subtitle`)}
            value={user.notificationSettings[setting]}
            onValueChange={(isEnabled) => saveSetting(setting, isEnabled)}
          />
        ))}
      </ListGroup>
      <Text variant="secondary" tone="secondary">
        {t('settings.note')}
      </Text>
    </Screen>
  );
}
