import { yupResolver } from '@hookform/resolvers/yup';
import { ERROR_CODE, RESPONSE_MESSAGE_MAX_LENGTH, responseFormSchema } from '@podmoga/domain';
import {
  Banner,
  Button,
  Card,
  Chip,
  ChipRow,
  Screen,
  Text,
  useToast,
} from '@podmoga/mobile/core/components/index.js';
import { getErrorMessage } from '@podmoga/mobile/core/errors/index.js';
import { Form, FormTextField, useFormDraft } from '@podmoga/mobile/core/forms/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useRequestPushPermission } from '@podmoga/mobile/features/notifications/hooks/useRequestPushPermission.js';
import { useMyProfile } from '@podmoga/mobile/features/profile/hooks/useWorkerProfile.js';
import { VacancyHeading } from '@podmoga/mobile/features/vacancies/components/VacancyHeading.js';
import { useVacancy } from '@podmoga/mobile/features/vacancies/hooks/useVacancyQueries.js';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateResponse } from '../hooks/useResponseMutations.js';

const PHRASE_KEYS = ['greeting', 'experience', 'nearby', 'references', 'start'];

function PhraseChips({ form }) {
  const { t } = useTranslation('responses');
  const message = useWatch({ control: form.control, name: 'message' });
  const phrases = PHRASE_KEYS.map((key) => t(`editor.phrases.${key}`));

  function appendPhrase(phrase) {
    form.setValue('message', `${message.trimEnd()} ${phrase}`.trim(), { shouldValidate: true });
  }

  return (
    <ChipRow wrap>
      {phrases
        .filter((phrase) => !message.includes(phrase))
        .map((phrase) => (
          <Chip key={phrase} icon="add" label={phrase} onPress={() => appendPhrase(phrase)} />
        ))}
    </ChipRow>
  );
}

/**
 * The cover message of a response. It is kept as a draft until it is sent.
 * @param {{route: {params: {vacancyId: string}}, navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function ResponseEditorScreen({ route, navigation }) {
  const { t } = useTranslation('responses');
  const { vacancyId } = route.params;
  const toast = useToast();
  const requestPushPermission = useRequestPushPermission();
  const isOnline = useIsOnline();
  const { data: vacancy } = useVacancy(vacancyId);
  const isProfileUnpublished = useMyProfile().data?.published === false;
  const form = useForm({
    resolver: yupResolver(responseFormSchema),
    defaultValues: { message: '' },
  });
  const { clearDraft } = useFormDraft(`response/${vacancyId}`, form);
  const creation = useCreateResponse(vacancyId);

  function finishResponse() {
    clearDraft();
    toast.show(t('editor.sent'));
    requestPushPermission();
    navigation.goBack();
  }

  function sendResponse(values) {
    creation.mutate(values, {
      onSuccess: finishResponse,
      // A retry after a lost acknowledgement finds the first attempt stored.
      onError: (error) => error.code === ERROR_CODE.ALREADY_RESPONDED && finishResponse(),
    });
  }

  const footer = isProfileUnpublished ? (
    <Button label={t('editor.openProfile')} onPress={() => navigation.navigate('ProfileEditor')} />
  ) : (
    <>
      {creation.error ? <Banner tone="error" message={getErrorMessage(t, creation.error)} /> : null}
      <Button
        label={t('editor.send')}
        disabled={!isOnline}
        loading={creation.isPending}
        onPress={form.handleSubmit(sendResponse)}
      />
    </>
  );

  return (
    <Form form={form}>
      <Screen scroll title={t('editor.title')} footer={footer}>
        {vacancy ? (
          <Card>
            <VacancyHeading vacancy={vacancy} />
          </Card>
        ) : null}
        {isProfileUnpublished ? (
          <Banner
            tone="warning"
            title={t('editor.profileTitle')}
            message={t('editor.profileMessage')}
          />
        ) : null}
        <FormTextField
          multiline
          name="message"
          label={t('editor.message')}
          placeholder={t('editor.placeholder')}
          counterLimit={RESPONSE_MESSAGE_MAX_LENGTH}
        />
        <PhraseChips form={form} />
        <Text variant="secondary" tone="secondary">
          {t('editor.hint')}
        </Text>
      </Screen>
    </Form>
  );
}
