import { INVITATION_STATUS } from '@podmoga/domain';
import { useToast } from '@podmoga/mobile/core/components/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { setInvitationStatus } from '../services/interviewService.js';

/**
 * @param {{conversationId: string, messageId: string}} ids
 * @returns {{setStatus: (status: string) => void, savingStatus: string | null}} A failure is shown
 *   as a toast; the thread's listener delivers the result.
 */
export function useSetInvitationStatus(ids) {
  const { t } = useTranslation('interviews');
  const firebase = useFirebase();
  const toast = useToast();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (status) => setInvitationStatus(firebase, { ...ids, status }),
    onSuccess(_result, status) {
      // An accepted card grows upwards, which can move its status off the screen.
      if (status === INVITATION_STATUS.ACCEPTED) toast.show(t('acceptedNotice'));
    },
    onError: (error) => toast.showError(error),
  });
  return { setStatus: mutate, savingStatus: isPending ? variables : null };
}
