import { Banner } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

/**
 * Replaces the composer and says why the thread takes no new messages.
 * @param {{participant: import('../hooks/useParticipant.js').Participant, onUnblock: () => void}} props
 *   `onUnblock` applies when the account is active, so the cause is the reader's own block.
 * @returns {import('react').ReactNode}
 */
export function ReadOnlyNotice({ participant, onUnblock }) {
  const { t } = useTranslation('chat');

  function getContent() {
    if (participant.isDeleted) return { message: t('readOnly.deleted') };
    if (participant.isSuspended) return { message: t('readOnly.suspended') };
    const action = { label: t('blocking:unblock'), onPress: onUnblock };
    return { message: t('readOnly.blocked'), action };
  }

  return <Banner tone="neutral" icon="lock-closed-outline" {...getContent()} />;
}
