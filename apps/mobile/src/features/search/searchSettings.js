import {
  buildSearchCriteria,
  getCity,
  getCityCurrency,
  LISTING_TYPE,
  removeSearchFilter,
  ROLE,
  SEARCH_FILTER,
  SEARCH_ORIGIN,
  searchCriteriaSchema,
} from '@podmoga/domain';

/**
 * What one role has chosen, as it is stored on the device.
 * @typedef {object} SearchSettings
 * @property {string} accountCityId The account's city at the time of the choice. A saved search
 *   can have another city in `criteria`.
 * @property {string} originKind The chosen `SEARCH_ORIGIN`.
 * @property {import('@podmoga/domain').SearchCriteria} criteria Its `origin` is the map point.
 */

/** The listing type that each role searches for. */
export const LISTING_TYPE_BY_ROLE = {
  [ROLE.EMPLOYER]: LISTING_TYPE.WORKER,
  [ROLE.WORKER]: LISTING_TYPE.VACANCY,
};

const CHOOSABLE_ORIGINS = [SEARCH_ORIGIN.DEVICE, SEARCH_ORIGIN.HOME, SEARCH_ORIGIN.MAP_POINT];

/**
 * @param {import('@podmoga/domain').SearchCriteria} criteria
 * @param {string} cityId
 * @returns {import('@podmoga/domain').SearchCriteria} Without its budget if the currency changes.
 */
export function changeCriteriaCity(criteria, cityId) {
  if (criteria.cityId === cityId) return criteria;
  const movedCriteria = buildSearchCriteria({ ...criteria, cityId, origin: null });
  return getCityCurrency(getCity(criteria.cityId)) === getCityCurrency(getCity(cityId))
    ? movedCriteria
    : removeSearchFilter(movedCriteria, SEARCH_FILTER.BUDGET);
}

function isValidSettings(settings, listingType) {
  return (
    CHOOSABLE_ORIGINS.includes(settings?.originKind) &&
    settings.criteria?.listingType === listingType &&
    searchCriteriaSchema.isValidSync(settings.criteria)
  );
}

/**
 * Validates stored settings. A change of the account's city keeps the filters and resets the origin.
 * @param {unknown} storedValue
 * @param {{listingType: string, cityId: string}} account
 * @returns {SearchSettings} The defaults when `storedValue` is missing or invalid.
 */
export function parseSearchSettings(storedValue, { listingType, cityId }) {
  const defaults = { accountCityId: cityId, originKind: SEARCH_ORIGIN.DEVICE };
  if (!isValidSettings(storedValue, listingType)) {
    return { ...defaults, criteria: buildSearchCriteria({ listingType, cityId }) };
  }
  const criteria = buildSearchCriteria(
    searchCriteriaSchema.cast(storedValue.criteria, { stripUnknown: true }),
  );
  return storedValue.accountCityId === cityId
    ? { ...defaults, originKind: storedValue.originKind, criteria }
    : { ...defaults, criteria: changeCriteriaCity(criteria, cityId) };
}
