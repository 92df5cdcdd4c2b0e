import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveList, useLiveQuery } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import {
  readApplicantProfiles,
  subscribeToMyResponse,
  subscribeToMyResponses,
  subscribeToVacancyResponses,
} from '../services/responseService.js';
import { useBatchedQueries } from './useBatchedQueries.js';

/**
 * @param {string} vacancyId
 * @returns {import('@tanstack/react-query').UseQueryResult} The user's response, or `null`.
 */
export function useMyResponse(vacancyId) {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: ['responses', 'own', vacancyId],
    subscribe: (onData, onError) =>
      subscribeToMyResponse(firebase, { userId, vacancyId }, onData, onError),
  });
}

/**
 * @returns {object} The `useLiveList` result of the responses that the user sent.
 */
export function useMyResponses() {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useLiveList({
    queryKey: ['responses', 'sent'],
    subscribe: (options, onData, onError) =>
      subscribeToMyResponses(firebase, { ...options, userId }, onData, onError),
  });
}

/**
 * @param {string} vacancyId One of the user's vacancies.
 * @param {string[]} statuses
 * @returns {object} The `useLiveList` result of its responses in `statuses`.
 */
export function useVacancyResponses(vacancyId, statuses) {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useLiveList({
    queryKey: ['responses', 'received', vacancyId, statuses],
    subscribe: (options, onData, onError) =>
      subscribeToVacancyResponses(
        firebase,
        { ...options, userId, vacancyId, statuses },
        onData,
        onError,
      ),
  });
}

/**
 * @param {string[]} workerIds
 * @returns {(workerId: string) => object | null | undefined} Gives a profile, `undefined` until it
 *   has loaded, or `null` when it is unpublished, hidden or deleted.
 */
export function useApplicantProfiles(workerIds) {
  const firebase = useFirebase();
  const { items, isSuccess } = useBatchedQueries({
    queryKey: ['responses', 'profiles'],
    ids: workerIds,
    readBatch: (ids) => readApplicantProfiles(firebase, ids),
  });
  return (workerId) => items.find(({ id }) => id === workerId) ?? (isSuccess ? null : undefined);
}
