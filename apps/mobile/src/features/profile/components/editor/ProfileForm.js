import { buildProfileFields } from '@podmoga/domain';
import {
  Banner,
  Button,
  Row,
  Screen,
  Sheet,
  useDisclosure,
} from '@podmoga/mobile/core/components/index.js';
import { Form } from '@podmoga/mobile/core/forms/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { LocationCard } from '@podmoga/mobile/features/location/components/LocationCard.js';
import { HiddenBanner } from '@podmoga/mobile/features/moderation/components/HiddenBanner.js';
import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProfileActions } from '../../hooks/useProfileActions.js';
import { useProfileForm } from '../../hooks/useProfileForm.js';
import { CompletenessMeter } from '../CompletenessMeter.js';
import { WorkerDetails } from '../WorkerDetails.js';
import { AvailabilityCard } from './AvailabilityCard.js';
import { ExperienceCard, ExtrasCard } from './BackgroundCards.js';
import { CertificatesCard } from './CertificatesCard.js';
import { IdentityCard } from './IdentityCard.js';
import { ServicesCard } from './ServicesCard.js';

function FormCompleteness({ photoUrl }) {
  const { setFocus } = useFormContext();
  const { point, address, ...values } = useWatch();
  return (
    <CompletenessMeter
      profile={{ ...values, photoUrl, lat: point?.lat, hasAddress: address.trim() !== '' }}
      onPressStep={setFocus}
    />
  );
}

function FormActions({ isPublished, actions: { save, publish, unpublish, isSaving } }) {
  const { t } = useTranslation('profile');
  const isOnline = useIsOnline();
  const saveAction = { label: t('common:action.save'), onPress: save };
  const [secondaryAction, primaryAction] = isPublished
    ? [{ label: t('editor.unpublish'), onPress: unpublish }, saveAction]
    : [saveAction, { label: t('common:action.publish'), onPress: publish }];
  return (
    <Row align="stretch">
      <Button flex variant="tonal" disabled={!isOnline || isSaving} {...secondaryAction} />
      <Button flex disabled={!isOnline || isSaving} {...primaryAction} />
    </Row>
  );
}

/**
 * The profile editor over loaded data. What publishing requires comes first.
 * @param {{profile: import('@podmoga/domain').WorkerProfile, address: string,
 *   focusField?: string}} props
 * @returns {import('react').ReactNode}
 */
export function ProfileForm({ profile, address, focusField }) {
  const { t } = useTranslation('profile');
  const profileForm = useProfileForm(profile, address);
  const { form, isDraftRestored } = profileForm;
  const actions = useProfileActions(profile, profileForm);
  const previewSheet = useDisclosure();
  const [previewedWorker, setPreviewedWorker] = useState(null);

  useEffect(() => {
    if (focusField) form.setFocus(focusField);
  }, [form, focusField]);

  function openPreview() {
    return profileForm.submitForm({ published: false }, (values) => {
      const { displayName } = values;
      setPreviewedWorker({ ...profile, ...buildProfileFields(values), displayName });
      previewSheet.open();
    });
  }

  return (
    <Form form={form}>
      <Screen
        scroll
        title={t('title')}
        actions={<Button variant="text" size="small" label={t('preview')} onPress={openPreview} />}
        footer={<FormActions isPublished={profile.published} actions={actions} />}
      >
        <HiddenBanner hiddenReasons={profile.hiddenReasons} />
        {isDraftRestored && (
          <Banner
            icon="time-outline"
            message={t('editor.draftRestored')}
            action={{ label: t('editor.discardDraft'), onPress: actions.discardDraft }}
          />
        )}
        <FormCompleteness photoUrl={profile.photoUrl} />
        <IdentityCard photoUrl={profile.photoUrl} />
        <ServicesCard />
        <LocationCard title={t('sections.home')} amountName="hourlyRate" />
        {!profile.published && <Banner icon="checkmark-done" message={t('editor.essentials')} />}
        <AvailabilityCard />
        <ExperienceCard />
        <ExtrasCard />
        <CertificatesCard workerId={profile.id} />
      </Screen>
      <Sheet fullHeight title={t('editor.previewTitle')} {...previewSheet.sheetProps}>
        <WorkerDetails worker={previewedWorker} />
      </Sheet>
    </Form>
  );
}
