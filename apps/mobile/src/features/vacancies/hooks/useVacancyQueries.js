import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveList, useLiveQuery } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useQuery } from '@tanstack/react-query';
import {
  readEditableVacancy,
  subscribeToMyVacancies,
  subscribeToVacancy,
} from '../services/vacancyService.js';

/**
 * @param {string} vacancyId
 * @returns {unknown[]}
 */
export function getVacancyQueryKey(vacancyId) {
  return ['vacancy', vacancyId];
}

/**
 * @param {string} vacancyId
 * @returns {import('@tanstack/react-query').UseQueryResult} The live vacancy; `null` when the user
 *   can no longer read it.
 */
export function useVacancy(vacancyId) {
  const firebase = useFirebase();
  return useLiveQuery({
    queryKey: getVacancyQueryKey(vacancyId),
    subscribe: (onData, onError) => subscribeToVacancy(firebase, vacancyId, onData, onError),
    meta: { persist: true },
  });
}

/**
 * @param {string} vacancyId
 * @returns {import('@tanstack/react-query').UseQueryResult} The user's vacancy with its private
 *   address. It is not cached, because the form takes its values only once.
 */
export function useEditableVacancy(vacancyId) {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useQuery({
    queryKey: [...getVacancyQueryKey(vacancyId), 'editable'],
    queryFn: () => readEditableVacancy(firebase, { userId, vacancyId }),
    gcTime: 0,
  });
}

/**
 * @returns {object} The `useLiveList` result of the user's vacancies.
 */
export function useMyVacancies() {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useLiveList({
    queryKey: ['myVacancies'],
    subscribe: (options, onData, onError) =>
      subscribeToMyVacancies(firebase, { ...options, userId }, onData, onError),
  });
}

/**
 * @param {{enabled: boolean}} options
 * @returns {boolean | undefined} Whether the user has a vacancy in any status; `undefined` until
 *   that is known.
 */
export function useHasVacancies({ enabled }) {
  const firebase = useFirebase();
  const { userId } = useSession();
  const { data } = useLiveQuery({
    queryKey: ['hasVacancies'],
    enabled,
    subscribe: (onData, onError) =>
      subscribeToMyVacancies(
        firebase,
        { userId, itemLimit: 1 },
        (vacancies) => onData(vacancies.length > 0),
        onError,
      ),
    meta: { persist: true },
  });
  return data;
}
