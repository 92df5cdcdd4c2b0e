import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useToast } from '@podmoga/mobile/core/components/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getContactPhone } from '../services/conversationService.js';

/**
 * @returns {(userId: string) => Promise<void>} Opens the dialler with the number of a user whose
 *   `callAllowed` is set. A failure is shown as a toast.
 */
export function useCallUser() {
  const { t } = useTranslation('chat');
  const firebase = useFirebase();
  const toast = useToast();
  const { system } = useAdapters();
  const { mutateAsync } = useMutation({ mutationFn: (id) => getContactPhone(firebase, id) });

  async function openDialer(phone) {
    try {
      await system.openDialer(phone);
    } catch {
      toast.show(t('call.noDialer', { phone }));
    }
  }

  return async function callUser(userId) {
    try {
      const { phone } = await mutateAsync(userId);
      await openDialer(phone);
    } catch (error) {
      toast.showError(error);
    }
  };
}
