import { Button, EmptyState, Screen, Spinner } from '@podmoga/mobile/core/components/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useTranslation } from 'react-i18next';

/**
 * Shown between the first sign-in on a device and the arrival of the user's document.
 * @returns {import('react').ReactElement}
 */
export function AccountLoadingScreen() {
  const { t } = useTranslation('account');
  const { signOut } = useSession();
  const isOnline = useIsOnline();
  return (
    <Screen scroll offlineBanner={false}>
      <EmptyState
        icon={isOnline ? 'home' : 'cloud-offline-outline'}
        title={t('loading.title')}
        message={isOnline ? undefined : t('loading.offline')}
      >
        {isOnline && <Spinner />}
        <Button variant="text" label={t('signOut.action')} onPress={signOut} />
      </EmptyState>
    </Screen>
  );
}
