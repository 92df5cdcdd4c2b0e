import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useStoredState } from '@podmoga/mobile/core/storage/index.js';
import { useEffect, useEffectEvent } from 'react';
import { createVacancyId } from '../services/vacancyService.js';

const isString = (value) => typeof value === 'string';

/**
 * The id of the user's next vacancy. It stays on the device until a save under it succeeds, so
 * that a retry creates no duplicate, also after a restart.
 * @returns {{newVacancyId: string | null, replaceNewVacancyId: () => string}} `newVacancyId` is
 *   `null` until it is loaded.
 */
export function useNewVacancyId() {
  const firebase = useFirebase();
  const [newVacancyId, setNewVacancyId, isLoaded] = useStoredState('newVacancyId', null, isString);

  function replaceNewVacancyId() {
    const nextId = createVacancyId(firebase);
    setNewVacancyId(nextId);
    return nextId;
  }

  const isMissing = isLoaded && newVacancyId === null;
  const storeFirstId = useEffectEvent(replaceNewVacancyId);
  useEffect(() => {
    if (isMissing) storeFirstId();
  }, [isMissing]);

  return { newVacancyId, replaceNewVacancyId };
}
