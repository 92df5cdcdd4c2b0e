import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { Banner } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';
import { usePushPermission } from '../hooks/usePushPermission.js';

/**
 * Offers to turn notifications on; renders nothing while they are permitted.
 * @returns {import('react').ReactNode}
 */
export function PushPermissionBanner() {
  const { t } = useTranslation('notifications');
  const { system } = useAdapters();
  const { permission, requestPermission } = usePushPermission();
  if (!permission || permission.granted) return null;

  const action = permission.canAskAgain
    ? { label: t('permission.allow'), onPress: requestPermission }
    : { label: t('ui:openSettings'), onPress: () => system.openSettings() };
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t('permission.message')}
      action={action}
    />
  );
}
