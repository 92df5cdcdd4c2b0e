import { VACANCY_STATUS } from '@podmoga/domain';
import {
  Banner,
  Button,
  Row,
  Screen,
  useConfirm,
  useDisclosure,
  useToast,
} from '@podmoga/mobile/core/components/index.js';
import { Form } from '@podmoga/mobile/core/forms/index.js';
import { useCloseScreen } from '@podmoga/mobile/core/hooks/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { LocationCard } from '@podmoga/mobile/features/location/components/LocationCard.js';
import { useRequestPushPermission } from '@podmoga/mobile/features/notifications/hooks/useRequestPushPermission.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVacancyForm } from '../hooks/useVacancyForm.js';
import { VacancyCategoryFields } from './VacancyCategoryFields.js';
import { VacancyPreviewSheet } from './VacancyPreviewSheet.js';
import { VacancyTermsFields } from './VacancyTermsFields.js';
import { VacancyTextFields } from './VacancyTextFields.js';

function RestoredDraftBanner({ onDiscard }) {
  const { t } = useTranslation('vacancies');
  const confirm = useConfirm();

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      confirmLabel: t('editor.discard'),
      destructive: true,
    });
    if (isConfirmed) await onDiscard();
  }

  const action = { label: t('editor.discard'), onPress: confirmDiscard };
  return <Banner message={t('editor.restored')} action={action} />;
}

/**
 * The vacancy editor. A draft goes through the preview to publication; a vacancy past that stage
 * is saved in place and must stay complete.
 * @param {{vacancy: object | null, initialCategory?: string | null}} props `vacancy` is the result
 *   of `readEditableVacancy`, or `null` for a new one.
 * @returns {import('react').ReactNode}
 */
export function VacancyForm({ vacancy, initialCategory }) {
  const { t } = useTranslation('vacancies');
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const toast = useToast();
  const isOnline = useIsOnline();
  const requestPushPermission = useRequestPushPermission();
  const editor = useVacancyForm(vacancy, initialCategory);
  const preview = useDisclosure();
  const [previewValues, setPreviewValues] = useState(null);
  const [isPublished, setIsPublished] = useState(false);
  const [isPreviewHidden, setIsPreviewHidden] = useState(true);
  const isDraft = vacancy === null || vacancy.status === VACANCY_STATUS.DRAFT;

  function openPreview(values) {
    setPreviewValues(values);
    setIsPreviewHidden(false);
    preview.open();
  }

  async function saveAndClose(values) {
    try {
      await editor.saveVacancy(values);
      toast.show(isDraft ? t('done.saveDraft') : t('done.save'));
      closeScreen();
    } catch (error) {
      toast.showError(error);
    }
  }

  const showMatchingWorkers = useEffectEvent(() => {
    requestPushPermission();
    navigation.replace('MatchingWorkers', { vacancyId: previewValues.id, isNewlyPublished: true });
  });

  // The user can close the preview during the request, so the two events come in either order.
  useEffect(() => {
    if (isPublished && isPreviewHidden) showMatchingWorkers();
  }, [isPublished, isPreviewHidden]);

  async function publishVacancy() {
    await editor.publishVacancy(previewValues);
    setIsPublished(true);
    preview.close();
  }

  const submitSave = isDraft ? editor.submitDraft : editor.submitComplete;
  const saveButton = (
    <Button
      flex
      variant={isDraft ? 'tonal' : 'primary'}
      label={isDraft ? t('editor.saveDraft') : t('common:action.save')}
      disabled={!isOnline}
      onPress={() => submitSave(saveAndClose)}
    />
  );
  const footer = (
    <Row align="stretch">
      {isDraft ? saveButton : null}
      <Button
        flex
        variant={isDraft ? 'primary' : 'tonal'}
        label={t('editor.preview')}
        onPress={() => editor.submitComplete(openPreview)}
      />
      {isDraft ? null : saveButton}
    </Row>
  );

  return (
    <Form form={editor.form}>
      <Screen scroll title={vacancy ? t('editor.editTitle') : t('editor.newTitle')} footer={footer}>
        {editor.isDraftRestored ? <RestoredDraftBanner onDiscard={editor.discardChanges} /> : null}
        <VacancyCategoryFields hasTemplates={isDraft} />
        <VacancyTextFields />
        <VacancyTermsFields />
        <LocationCard title={t('editor.location')} amountName="budget" />
      </Screen>
      <VacancyPreviewSheet
        values={previewValues}
        onPublish={isDraft ? publishVacancy : undefined}
        onHidden={() => setIsPreviewHidden(true)}
        {...preview.sheetProps}
      />
    </Form>
  );
}
