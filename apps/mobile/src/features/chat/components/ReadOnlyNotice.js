import { Banner } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

/**
 * Replaces the composer and says why the thread takes no new messages.
 * @param {{participant: import('../hooks/useParticipant.js').Participant}} props
 * @returns {import('react').ReactNode}
 */
export function ReadOnlyNotice({ participant }) {
  const { t } = useTranslation('chat');
  const message = participant.isDeleted ? t('readOnly.deleted') : t('readOnly.suspended');
  return <Banner tone="neutral" icon="lock-closed-outline" message={message} />;
}
