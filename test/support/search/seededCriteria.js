import {
  AVAILABILITY,
  BUDGET_UNIT,
  buildSearchCriteria,
  CATEGORY,
  CHILD_AGE_GROUP,
  getOfferedSearchFilters,
  getSearchSorts,
  LISTING_TYPE,
  SCHEDULE,
  SEARCH_FILTER,
  SEARCH_MIN_RATINGS,
  SEARCH_RADII_KM,
  SPOKEN_LANGUAGE,
  TUTOR_SUBJECT,
} from '@podmoga/domain';
import { SEEDED_PAY, SEEDED_SKILLS } from './seededListings.js';

/** @typedef {import('./random.js').Random} Random */

/** Every radius, and the whole city. */
export const ALL_RADII_KM = [...SEARCH_RADII_KM, null];

/**
 * @param {Random} random
 * @param {string} listingType
 * @param {string} filter A `SEARCH_FILTER` value.
 * @returns {object} Criteria fields that turn `filter` on, with the category that it needs.
 */
export function pickFilterFields(random, listingType, filter) {
  const pickValue = (enumeration) => random.pick(Object.values(enumeration));
  const budgetUnit =
    listingType === LISTING_TYPE.WORKER ? BUDGET_UNIT.HOUR : pickValue(BUDGET_UNIT);
  const pay = SEEDED_PAY[budgetUnit];
  return {
    [SEARCH_FILTER.CATEGORY]: { category: pickValue(CATEGORY) },
    [SEARCH_FILTER.TUTOR_SUBJECT]: {
      category: CATEGORY.TUTOR,
      tutorSubject: pickValue(TUTOR_SUBJECT),
    },
    [SEARCH_FILTER.CHILD_AGE_GROUPS]: {
      category: CATEGORY.NANNY,
      childAgeGroups: [pickValue(CHILD_AGE_GROUP)],
    },
    [SEARCH_FILTER.SKILLS]: { skills: [random.pick(SEEDED_SKILLS).toUpperCase()] },
    [SEARCH_FILTER.SCHEDULES]: { schedules: [pickValue(SCHEDULE)] },
    [SEARCH_FILTER.BUDGET]: { budgetMin: pay * 0.8, budgetMax: pay * 1.2, budgetUnit },
    [SEARCH_FILTER.AVAILABILITIES]: { availabilities: [pickValue(AVAILABILITY)] },
    [SEARCH_FILTER.AVAILABLE_BY]: { availableBy: '2027-02-01' },
    [SEARCH_FILTER.LANGUAGES]: { languages: [pickValue(SPOKEN_LANGUAGE)] },
    [SEARCH_FILTER.MIN_RATING]: { minRating: random.pick(SEARCH_MIN_RATINGS) },
    [SEARCH_FILTER.VERIFIED_ONLY]: { verifiedOnly: true },
    [SEARCH_FILTER.HAS_LICENCE]: { hasLicence: true },
  }[filter];
}

/**
 * @param {Random} random
 * @param {{listingType: string, cityId: string, origin: object}} fields
 * @returns {import('@podmoga/domain').SearchCriteria} With a random radius, sort and filters.
 */
export function pickCriteria(random, fields) {
  const { listingType } = fields;
  const filters = random.subset(Object.values(SEARCH_FILTER), 0.1);
  return buildSearchCriteria({
    radiusKm: random.pick(ALL_RADII_KM),
    sort: random.pick(getSearchSorts(listingType)),
    ...Object.assign({}, ...filters.map((filter) => pickFilterFields(random, listingType, filter))),
    ...fields,
  });
}

/**
 * @param {string} listingType
 * @returns {string[]} Every `SEARCH_FILTER` value that some category of `listingType` offers.
 */
export function listFilters(listingType) {
  const filters = Object.values(CATEGORY).flatMap((category) =>
    getOfferedSearchFilters({ listingType, category }),
  );
  return [...new Set(filters)];
}
