import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useMemo } from 'react';
import { readRespondedVacancyIds } from '../services/responseService.js';
import { useBatchedQueries } from './useBatchedQueries.js';

/** Prefix of the query keys of `useRespondedVacancyIds`. */
export const RESPONDED_VACANCY_IDS_KEY = ['responses', 'vacancyIds'];

/**
 * @param {string[]} vacancyIds In list order.
 * @returns {Set<string>} Those of `vacancyIds` to which the user has responded.
 */
export function useRespondedVacancyIds(vacancyIds) {
  const firebase = useFirebase();
  const { userId } = useSession();
  const { items } = useBatchedQueries({
    queryKey: RESPONDED_VACANCY_IDS_KEY,
    ids: vacancyIds,
    readBatch: (ids) => readRespondedVacancyIds(firebase, { userId, vacancyIds: ids }),
  });
  return useMemo(() => new Set(items), [items]);
}
