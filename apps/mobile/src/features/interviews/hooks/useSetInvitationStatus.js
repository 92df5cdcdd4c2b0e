import { useToast } from '@podmoga/mobile/core/components/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useMutation } from '@tanstack/react-query';
import { setInvitationStatus } from '../services/interviewService.js';

/**
 * @param {{conversationId: string, messageId: string}} ids
 * @returns {{setStatus: (status: string) => void, savingStatus: string | null}} A failure is shown
 *   as a toast; the thread's listener delivers the result.
 */
export function useSetInvitationStatus(ids) {
  const firebase = useFirebase();
  const toast = useToast();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (status) => setInvitationStatus(firebase, { ...ids, status }),
    onError: (error) => toast.showError(error),
  });
  return { setStatus: mutate, savingStatus: isPending ? variables : null };
}
