import { ListRow, Spinner, useConfirm } from '@podmoga/mobile/core/components/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useUnsentMessageCount } from '@podmoga/mobile/features/chat/hooks/useUnsentMessageCount.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Signs out after a confirmation that names what the device loses.
 * @returns {import('react').ReactElement}
 */
export function SignOutRow() {
  const { t } = useTranslation('account');
  const { signOut } = useSession();
  const confirm = useConfirm();
  const unsentCount = useUnsentMessageCount();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmAndSignOut() {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message:
        unsentCount > 0 ? t('signOut.unsentMessage', { count: unsentCount }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      destructive: true,
    });
    if (!isConfirmed) return;
    setIsSigningOut(true);
    await signOut();
  }

  return (
    <ListRow
      icon="log-out-outline"
      title={t('signOut.row')}
      chevron={false}
      trailing={isSigningOut ? <Spinner /> : null}
      disabled={isSigningOut}
      onPress={confirmAndSignOut}
    />
  );
}
