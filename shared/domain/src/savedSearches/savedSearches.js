import { object } from 'yup';
import { LISTING_TYPE, ROLE } from '../core/enums.js';
import { normalizeSearchText } from '../input/normalizeSearchText.js';
import { searchCriteriaSchema } from '../search/criteria.js';

/**
 * @typedef {object} SavedSearch
 * @property {string} id
 * @property {string} userId
 * @property {import('../search/criteria.js').SearchCriteria} criteria
 * @property {string[]} lookupKeys From `getSavedSearchLookupKeys`.
 * @property {number} createdAt
 */

/** The most saved searches of one user, in both roles together. */
export const SAVED_SEARCH_MAX_COUNT = 10;

/** The role that searches for each `LISTING_TYPE`. */
export const SEARCHER_ROLE = {
  [LISTING_TYPE.WORKER]: ROLE.EMPLOYER,
  [LISTING_TYPE.VACANCY]: ROLE.WORKER,
};

/** The input of `createSavedSearch`. */
export const createSavedSearchSchema = object({ criteria: searchCriteriaSchema });

/**
 * @param {import('../search/criteria.js').SearchCriteria} criteria
 * @returns {string} Equal for criteria that differ only in the order of their results or lists.
 */
export function getSavedSearchFingerprint({ sort, origin, ...fields }) {
  const values = Object.keys(fields)
    .sort()
    .map((name) => fields[name])
    .map((value) => (Array.isArray(value) ? value.map(normalizeSearchText).sort() : value));
  const center = fields.radiusKm === null ? null : [origin.lat, origin.lng];
  return JSON.stringify([center, ...values]);
}
