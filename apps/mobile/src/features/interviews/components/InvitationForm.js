import { yupResolver } from '@hookform/resolvers/yup';
import {
  DAY_MS,
  ERROR_CODE,
  INVITATION_MAX_LEAD_MS,
  VALIDATION_CODE,
  createInvitationFormSchema,
  getCityDate,
} from '@podmoga/domain';
import {
  Avatar,
  Button,
  Card,
  Column,
  Row,
  Screen,
  Text,
  useToast,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import {
  Form,
  FormDateField,
  FormTextField,
  useFormDraft,
} from '@podmoga/mobile/core/forms/index.js';
import { useCurrentTime } from '@podmoga/mobile/core/hooks/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { ParticipantName } from '@podmoga/mobile/features/chat/components/ParticipantName.js';
import { useParticipant } from '@podmoga/mobile/features/chat/hooks/useParticipant.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendInvitation } from '../hooks/useSendInvitation.js';

/**
 * The date, time and place of an interview, in the time of `city`.
 * @param {{workerId: string, vacancyId?: string | null, city: import('@podmoga/domain').City,
 *   onSent: (conversationId: string) => void}} props
 * @returns {import('react').ReactNode}
 */
export function InvitationForm({ workerId, vacancyId, city, onSent }) {
  const { t } = useTranslation('interviews');
  const toast = useToast();
  const isOnline = useIsOnline();
  const nowMs = useCurrentTime();
  const { userId } = useSession();
  const { formatCityName } = useFormat();
  const worker = useParticipant({ employerId: userId, workerId });
  const sendInvitation = useSendInvitation({ workerId, vacancyId, cityId: city.id });
  const form = useForm({
    resolver: yupResolver(createInvitationFormSchema({ cityId: city.id, getNowMs: Date.now })),
    defaultValues: { date: null, time: null, place: '' },
  });
  const { clearDraft } = useFormDraft(`invitation/${workerId}`, form);

  async function submitInvitation(values) {
    try {
      const { conversationId } = await sendInvitation(values);
      await clearDraft();
      onSent(conversationId);
    } catch (error) {
      if (error.code === ERROR_CODE.INVITATION_IN_PAST) {
        form.setError('time', { message: VALIDATION_CODE.TIME_IN_PAST }, { shouldFocus: true });
      } else {
        toast.showError(error);
      }
    }
  }

  const submitButton = (
    <Button
      label={t('form.submit')}
      disabled={!isOnline}
      onPress={form.handleSubmit(submitInvitation)}
    />
  );

  return (
    <Form form={form}>
      <Screen scroll title={t('form.title')} footer={submitButton}>
        <Row gap="md">
          <Avatar round size={56} {...worker.avatar} />
          <Column flex gap="none">
            <ParticipantName participant={worker} />
            <Text variant="secondary" tone="secondary">
              {t('form.description')}
            </Text>
          </Column>
        </Row>
        <Card>
          <FormDateField
            name="date"
            label={t('form.date')}
            min={getCityDate(city, nowMs)}
            max={getCityDate(city, nowMs + INVITATION_MAX_LEAD_MS - DAY_MS)}
          />
          <FormDateField
            name="time"
            mode="time"
            label={t('form.time')}
            hint={t('localTime', { city: formatCityName(city) })}
          />
          <FormTextField
            name="place"
            icon="location-outline"
            label={t('form.place')}
            placeholder={t('form.placeExample')}
            hint={t('form.placeHint')}
            enterKeyHint="done"
          />
        </Card>
      </Screen>
    </Form>
  );
}
