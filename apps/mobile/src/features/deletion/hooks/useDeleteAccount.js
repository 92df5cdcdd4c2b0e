import { useConfirm, useToast } from '@podmoga/mobile/core/components/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../services/deletionService.js';

/**
 * The session signs out by itself once the account is marked, so `isDeleting` stays true after a
 * success. A failure is shown as a toast.
 * @returns {{confirmDeletion: () => Promise<void>, isDeleting: boolean}}
 */
export function useDeleteAccount() {
  const { t } = useTranslation('deletion');
  const firebase = useFirebase();
  const confirm = useConfirm();
  const toast = useToast();
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: () => deleteAccount(firebase),
    onError: toast.showError,
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('confirmTitle'),
      message: t('confirmMessage'),
      confirmLabel: t('confirmLabel'),
      destructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { confirmDeletion, isDeleting: isPending || isSuccess };
}
