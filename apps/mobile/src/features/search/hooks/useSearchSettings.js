import { roundPoint, SEARCH_ORIGIN } from '@podmoga/domain';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useStoredState } from '@podmoga/mobile/core/storage/index.js';
import { useMemo } from 'react';

import {
  changeCriteriaCity,
  LISTING_TYPE_BY_ROLE,
  parseSearchSettings,
} from '../searchSettings.js';

/** @typedef {import('@podmoga/domain').SearchCriteria} SearchCriteria */

/**
 * @typedef {object} SearchActions
 * @property {(criteria: SearchCriteria) => void} setCriteria Keeps the chosen origin.
 * @property {(criteria: SearchCriteria) => void} setCriteriaWithOrigin Makes its origin the map point.
 * @property {(originKind: string) => void} setOriginKind Also returns to the account's city.
 */

/**
 * The active role's filters and origin, shared by the list and the map and kept across restarts.
 * @returns {SearchActions & {settings: import('../searchSettings.js').SearchSettings,
 *   isLoaded: boolean}}
 */
export function useSearchSettings() {
  const { activeRole, city } = useSession();
  const listingType = LISTING_TYPE_BY_ROLE[activeRole];
  const [storedValue, storeValue, isLoaded] = useStoredState(`searchSettings.${listingType}`, null);
  const settings = useMemo(
    () => parseSearchSettings(storedValue, { listingType, cityId: city.id }),
    [storedValue, listingType, city.id],
  );

  function setCriteria(criteria) {
    storeValue({ ...settings, criteria: { ...criteria, origin: settings.criteria.origin } });
  }

  function setCriteriaWithOrigin(criteria) {
    storeValue({
      ...settings,
      originKind: SEARCH_ORIGIN.MAP_POINT,
      criteria: { ...criteria, origin: roundPoint(criteria.origin) },
    });
  }

  function setOriginKind(originKind) {
    const criteria = changeCriteriaCity(settings.criteria, city.id);
    storeValue({ ...settings, originKind, criteria });
  }

  return { settings, isLoaded, setCriteria, setCriteriaWithOrigin, setOriginKind };
}
