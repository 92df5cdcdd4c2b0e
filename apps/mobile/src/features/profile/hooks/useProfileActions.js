import { LISTING_TYPE, updateSearchCriteria } from '@podmoga/domain';
import { useConfirm, useToast } from '@podmoga/mobile/core/components/index.js';
import { useCloseScreen } from '@podmoga/mobile/core/hooks/index.js';
import { usePublicUser, useSession } from '@podmoga/mobile/core/session/index.js';
import { useRequestPushPermission } from '@podmoga/mobile/features/notifications/hooks/useRequestPushPermission.js';
import { useSearchSettings } from '@podmoga/mobile/features/search/hooks/useSearchSettings.js';
import { useTranslation } from 'react-i18next';

import { useSaveProfile, useUpdateProfile } from './useWorkerProfile.js';

/**
 * The editor's actions. Each shows its own confirmation, result and failure.
 * @param {import('@podmoga/domain').WorkerProfile} profile
 * @param {ReturnType<typeof import('./useProfileForm.js').useProfileForm>} profileForm
 * @returns {Record<'save' | 'publish' | 'unpublish' | 'discardDraft', () => Promise<void>> & {isSaving: boolean}}
 */
export function useProfileActions(profile, { submitForm, resetForm }) {
  const { t } = useTranslation('profile');
  const closeScreen = useCloseScreen();
  const confirm = useConfirm();
  const toast = useToast();
  const { user } = useSession();
  const publicUser = usePublicUser(user.id);
  const requestPushPermission = useRequestPushPermission();
  const { settings, setCriteria } = useSearchSettings();
  const saveMutation = useSaveProfile(profile);
  const updateMutation = useUpdateProfile();

  function confirmBadgeLoss({ displayName, birthYear }) {
    // An employer's verification covers the name; a worker's also covers the birth year.
    const changesName = displayName !== user.displayName;
    const losesBadge = profile.verified
      ? changesName || birthYear !== profile.birthYear
      : changesName && publicUser?.verified;
    return (
      !losesBadge ||
      confirm({
        title: t('editor.badgeTitle'),
        message: t('editor.badgeMessage'),
        confirmLabel: t('editor.badgeConfirm'),
        destructive: true,
      })
    );
  }

  function saveForm(published, onSaved) {
    return submitForm({ published }, async (values) => {
      if (!(await confirmBadgeLoss(values))) return;
      await saveMutation.mutateAsync(values);
      await resetForm({ ...values, skillText: '' });
      onSaved(values);
    }).catch((error) => toast.showError(error));
  }

  function save() {
    return saveForm(profile.published, () => toast.show(t('editor.saved')));
  }

  /** A worker with one category starts the vacancy search in it, unless they have chosen one. */
  function presetSearchCategory(categories) {
    const { criteria } = settings;
    const isUnset = criteria.listingType === LISTING_TYPE.VACANCY && criteria.category === null;
    if (isUnset && categories.length === 1) {
      setCriteria(updateSearchCriteria(criteria, { category: categories[0] }));
    }
  }

  function publish() {
    return saveForm(true, ({ categories }) => {
      if (profile.firstPublishedAt === null) presetSearchCategory(categories);
      toast.show(t('editor.published'));
      closeScreen();
      requestPushPermission();
    });
  }

  async function unpublish() {
    const isConfirmed = await confirm({
      title: t('editor.unpublishTitle'),
      message: t('editor.unpublishMessage'),
      confirmLabel: t('editor.unpublish'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await updateMutation.mutateAsync({ published: false });
      toast.show(t('editor.unpublished'));
    } catch (error) {
      toast.showError(error);
    }
  }

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      confirmLabel: t('editor.discardDraft'),
      cancelLabel: t('editor.keepDraft'),
      destructive: true,
    });
    if (isConfirmed) await resetForm();
  }

  const isSaving = saveMutation.isPending || updateMutation.isPending;
  return { save, publish, unpublish, discardDraft, isSaving };
}
