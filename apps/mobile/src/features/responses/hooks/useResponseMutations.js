import { useToast } from '@podmoga/mobile/core/components/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { createResponse, setResponseStatus } from '../services/responseService.js';
import { RESPONDED_VACANCY_IDS_KEY } from './useRespondedVacancyIds.js';

/**
 * @param {string} vacancyId
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes `{message}`.
 */
export function useCreateResponse(vacancyId) {
  const firebase = useFirebase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ message }) => createResponse(firebase, { vacancyId, message }),
    // A failed call may still have stored the response.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: RESPONDED_VACANCY_IDS_KEY });
    },
  });
}

/**
 * @param {string} responseId
 * @param {{isSilent?: boolean}} [options] `isSilent` shows no toast on a failure.
 * @returns {{setStatus: (status: string) => void, pendingStatus: string | null}}
 */
export function useSetResponseStatus(responseId, { isSilent = false } = {}) {
  const firebase = useFirebase();
  const toast = useToast();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (status) => setResponseStatus(firebase, { responseId, status }),
    onError: isSilent ? undefined : (error) => toast.showError(error),
  });
  return { setStatus: mutate, pendingStatus: isPending ? variables : null };
}
