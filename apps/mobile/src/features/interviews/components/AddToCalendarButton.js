import { INTERVIEW_DURATION_MS } from '@podmoga/domain';
import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { Button, useConfirm, useToast } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

/**
 * Opens the system's event editor, filled in with an interview.
 * @param {{interview: {inviteAt: number, invitePlace: string}, participantName: string}} props
 * @returns {import('react').ReactNode}
 */
export function AddToCalendarButton({ interview: { inviteAt, invitePlace }, participantName }) {
  const { t } = useTranslation('interviews');
  const { calendar, system } = useAdapters();
  const toast = useToast();
  const confirm = useConfirm();

  async function offerSettings() {
    const isConfirmed = await confirm({
      title: t('calendar.denied'),
      message: t('calendar.deniedMessage'),
      confirmLabel: t('ui:openSettings'),
    });
    if (isConfirmed) await system.openSettings();
  }

  async function createEvent() {
    try {
      const outcome = await calendar.createEvent({
        title: t('calendar.eventTitle', { name: participantName }),
        startDate: new Date(inviteAt),
        endDate: new Date(inviteAt + INTERVIEW_DURATION_MS),
        location: invitePlace,
      });
      if (outcome === 'saved') toast.show(t('calendar.saved'));
      if (outcome === 'denied') await offerSettings();
    } catch {
      toast.showError(t('calendar.failed'));
    }
  }

  return (
    <Button
      size="small"
      variant="tonal"
      icon="calendar-outline"
      label={t('calendar.add')}
      onPress={createEvent}
    />
  );
}
