import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useMutation } from '@tanstack/react-query';
import { deleteVacancy, saveVacancy, setVacancyStatus } from '../services/vacancyService.js';

/**
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes the editor's validated values.
 */
export function useSaveVacancy() {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useMutation({ mutationFn: (values) => saveVacancy(firebase, { userId, values }) });
}

/**
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes
 *   `{vacancyId, status, hiredWorkerId?}`.
 */
export function useSetVacancyStatus() {
  const firebase = useFirebase();
  return useMutation({ mutationFn: (change) => setVacancyStatus(firebase, change) });
}

/**
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes a vacancy id.
 */
export function useDeleteVacancy() {
  const firebase = useFirebase();
  return useMutation({ mutationFn: (vacancyId) => deleteVacancy(firebase, vacancyId) });
}
