import { useConfirm, useToast } from '@podmoga/mobile/core/components/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { SIGN_OUT_REASON, useSession } from '@podmoga/mobile/core/session/index.js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../services/deletionService.js';

/**
 * Asks, deletes the account and signs out. A failure is shown as a toast.
 * @returns {{confirmDeletion: () => Promise<void>, isDeleting: boolean}}
 */
export function useDeleteAccount() {
  const { t } = useTranslation('deletion');
  const firebase = useFirebase();
  const confirm = useConfirm();
  const toast = useToast();
  const { signOut } = useSession();
  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteAccount(firebase),
    onSuccess: () => signOut(SIGN_OUT_REASON.DELETED),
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

  return { confirmDeletion, isDeleting: isPending };
}
