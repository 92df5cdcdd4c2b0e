import { getCity, getCityCurrency } from '../cities/index.js';
import { AVAILABILITY, BUDGET_UNIT, CATEGORY, LISTING_TYPE } from '../core/enums.js';
import { normalizeSearchText } from '../input/normalizeSearchText.js';
import { LISTING_MODEL } from './listingTypes.js';

/** @typedef {import('./criteria.js').SearchCriteria} SearchCriteria */

/** Filters in display order. Each is the criteria field of the same name, except `budget`. */
export const SEARCH_FILTER = {
  CATEGORY: 'category',
  TUTOR_SUBJECT: 'tutorSubject',
  CHILD_AGE_GROUPS: 'childAgeGroups',
  SKILLS: 'skills',
  SCHEDULES: 'schedules',
  BUDGET: 'budget',
  AVAILABILITIES: 'availabilities',
  AVAILABLE_BY: 'availableBy',
  LANGUAGES: 'languages',
  MIN_RATING: 'minRating',
  VERIFIED_ONLY: 'verifiedOnly',
  HAS_LICENCE: 'hasLicence',
};

const isAnySearch = () => true;
const isWorkerSearch = ({ listingType }) => listingType === LISTING_TYPE.WORKER;
const includesAll = (values, requiredValues) =>
  requiredValues.every((value) => (values ?? []).includes(value));

function matchesSkills(worker, { skills }) {
  const workerSkills = worker.skills.map(normalizeSearchText);
  return skills
    .map(normalizeSearchText)
    .every((skill) => workerSkills.some((workerSkill) => workerSkill.includes(skill)));
}

function matchesBudget(listing, { listingType, cityId, budgetMin, budgetMax, budgetUnit }) {
  const { amount, unit } = LISTING_MODEL[listingType].getPay(listing);
  return (
    amount !== null &&
    unit === budgetUnit &&
    listing.currency === getCityCurrency(getCity(cityId)) &&
    amount >= (budgetMin ?? 0) &&
    amount <= (budgetMax ?? Infinity)
  );
}

/** For each filter: its criteria fields when off, the searches that offer it, and its predicate. */
const FILTER_RULES = {
  [SEARCH_FILTER.CATEGORY]: {
    offValues: { category: null },
    isOffered: isAnySearch,
    matches: (listing, { listingType, category }) =>
      LISTING_MODEL[listingType].getCategories(listing).includes(category),
  },
  [SEARCH_FILTER.TUTOR_SUBJECT]: {
    offValues: { tutorSubject: null },
    isOffered: (criteria) => isWorkerSearch(criteria) && criteria.category === CATEGORY.TUTOR,
    matches: (worker, { tutorSubject }) => worker.tutorSubjects.includes(tutorSubject),
  },
  [SEARCH_FILTER.CHILD_AGE_GROUPS]: {
    offValues: { childAgeGroups: [] },
    isOffered: (criteria) => isWorkerSearch(criteria) && criteria.category === CATEGORY.NANNY,
    matches: (worker, { childAgeGroups }) => includesAll(worker.childAgeGroups, childAgeGroups),
  },
  [SEARCH_FILTER.SKILLS]: {
    offValues: { skills: [] },
    isOffered: isWorkerSearch,
    matches: matchesSkills,
  },
  [SEARCH_FILTER.SCHEDULES]: {
    offValues: { schedules: [] },
    isOffered: isAnySearch,
    matches: (listing, { listingType, schedules }) =>
      LISTING_MODEL[listingType].getSchedules(listing).some((value) => schedules.includes(value)),
  },
  [SEARCH_FILTER.BUDGET]: {
    offValues: { budgetMin: null, budgetMax: null },
    isOffered: isAnySearch,
    matches: matchesBudget,
  },
  [SEARCH_FILTER.AVAILABILITIES]: {
    offValues: { availabilities: [] },
    isOffered: isWorkerSearch,
    matches: (worker, { availabilities }) =>
      availabilities.includes(worker.availability ?? AVAILABILITY.LOOKING),
  },
  [SEARCH_FILTER.AVAILABLE_BY]: {
    offValues: { availableBy: null },
    isOffered: isWorkerSearch,
    matches: (worker, { availableBy }) =>
      worker.availability !== AVAILABILITY.NOT_LOOKING &&
      (worker.availableFrom ?? availableBy) <= availableBy,
  },
  [SEARCH_FILTER.LANGUAGES]: {
    offValues: { languages: [] },
    isOffered: isWorkerSearch,
    matches: (worker, { languages }) => includesAll(worker.languages, languages),
  },
  [SEARCH_FILTER.MIN_RATING]: {
    offValues: { minRating: null },
    isOffered: isWorkerSearch,
    matches: (worker, { minRating }) => worker.ratingAvg >= minRating,
  },
  [SEARCH_FILTER.VERIFIED_ONLY]: {
    offValues: { verifiedOnly: false },
    isOffered: isAnySearch,
    matches: (listing) => listing.verified,
  },
  [SEARCH_FILTER.HAS_LICENCE]: {
    offValues: { hasLicence: false },
    isOffered: isWorkerSearch,
    matches: (worker) => worker.hasLicence,
  },
};

const ALL_FILTERS = Object.values(SEARCH_FILTER);

function turnFiltersOff(criteria, filters) {
  return Object.assign({}, criteria, ...filters.map((filter) => FILTER_RULES[filter].offValues));
}

/**
 * @param {{listingType: string, category: string | null}} criteria
 * @returns {string[]} The `SEARCH_FILTER` values that this search offers, in display order.
 */
export function getOfferedSearchFilters(criteria) {
  return ALL_FILTERS.filter((filter) => FILTER_RULES[filter].isOffered(criteria));
}

/**
 * @param {SearchCriteria} criteria
 * @returns {string[]} The offered `SEARCH_FILTER` values that are set, in display order.
 */
export function getActiveSearchFilters(criteria) {
  const isSet = (value) => (Array.isArray(value) ? value.length > 0 : Boolean(value));
  return getOfferedSearchFilters(criteria).filter((filter) =>
    Object.keys(FILTER_RULES[filter].offValues).some((field) => isSet(criteria[field])),
  );
}

/**
 * @param {SearchCriteria} criteria
 * @param {Partial<SearchCriteria>} changes
 * @returns {SearchCriteria} With `changes` applied and the filters that are no longer offered off.
 */
export function updateSearchCriteria(criteria, changes) {
  const updated = { ...criteria, ...changes };
  if (isWorkerSearch(updated)) updated.budgetUnit = BUDGET_UNIT.HOUR;
  return turnFiltersOff(
    updated,
    ALL_FILTERS.filter((filter) => !FILTER_RULES[filter].isOffered(updated)),
  );
}

/**
 * @param {SearchCriteria} criteria
 * @param {string} filter A `SEARCH_FILTER` value.
 * @returns {SearchCriteria}
 */
export function removeSearchFilter(criteria, filter) {
  return updateSearchCriteria(criteria, FILTER_RULES[filter].offValues);
}

/**
 * @param {SearchCriteria} criteria
 * @returns {SearchCriteria} With every filter off; the origin, radius and sort are kept.
 */
export function resetSearchFilters(criteria) {
  return turnFiltersOff(criteria, ALL_FILTERS);
}

/**
 * @param {import('./listingTypes.js').Listing} listing
 * @param {SearchCriteria} criteria
 * @returns {boolean} Whether `listing` passes every active filter, wherever it is.
 */
export function matchesSearchFilters(listing, criteria) {
  return getActiveSearchFilters(criteria).every((filter) =>
    FILTER_RULES[filter].matches(listing, criteria),
  );
}
