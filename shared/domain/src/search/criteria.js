import { array, mixed, number, object } from 'yup';
import { getCity, getCityCenter } from '../cities/index.js';
import {
  AVAILABILITY,
  BUDGET_UNIT,
  CATEGORY,
  CHILD_AGE_GROUP,
  LISTING_TYPE,
  SCHEDULE,
  SPOKEN_LANGUAGE,
  TUTOR_SUBJECT,
} from '../core/enums.js';
import { LIMITS } from '../core/limits.js';
import {
  createAmountSchema,
  createCalendarDateSchema,
  createCityIdSchema,
  createEnumListSchema,
  createEnumSchema,
  createFlagSchema,
  createTextSchema,
  VALIDATION_CODE,
} from '../core/schemas.js';
import { roundPoint } from '../geo/points.js';
import { resetSearchFilters, updateSearchCriteria } from './filters.js';

/**
 * Everything that defines a result set, as plain JSON.
 * @typedef {object} SearchCriteria
 * @property {string} listingType
 * @property {string} cityId Limits a whole-city search, and gives the currency of the budget.
 * @property {import('../geo/points.js').Point} origin Rounded to 3 decimals.
 * @property {number | null} radiusKm One of `SEARCH_RADII_KM`; `null` is the whole city.
 * @property {string} sort One of `getSearchSorts(listingType)`.
 * @property {string | null} category
 * @property {string | null} tutorSubject
 * @property {string[]} childAgeGroups A match has all of them.
 * @property {string[]} skills A match has all of them, each as a part of one of its skills.
 * @property {string[]} schedules A match has any of them.
 * @property {number | null} budgetMin
 * @property {number | null} budgetMax
 * @property {string} budgetUnit Always `hour` for workers.
 * @property {string[]} availabilities A match has any of them.
 * @property {string | null} availableBy A match takes work and is free by this calendar date.
 * @property {string[]} languages A match has all of them.
 * @property {number | null} minRating
 * @property {boolean} verifiedOnly
 * @property {boolean} hasLicence
 */

/** Orders of a result set. */
export const SEARCH_SORT = { DISTANCE: 'distance', FRESHNESS: 'freshness', RATING: 'rating' };

/** The radii that a search offers, besides the whole city. */
export const SEARCH_RADII_KM = [1, 3, 5, 10, 25];

/** The choices of the minimum rating filter. */
export const SEARCH_MIN_RATINGS = [3, 4, 4.5];

/** The most skills in one filter. */
export const SEARCH_SKILL_MAX_COUNT = 5;

const DEFAULT_RADIUS_KM = 5;
/** The limit of the map's Mercator projection. */
const MAX_LATITUDE = 85;

/**
 * @param {string} listingType
 * @returns {string[]} The `SEARCH_SORT` values that apply; a vacancy has no rating.
 */
export function getSearchSorts(listingType) {
  const sorts = [SEARCH_SORT.DISTANCE, SEARCH_SORT.FRESHNESS];
  return listingType === LISTING_TYPE.WORKER ? [...sorts, SEARCH_SORT.RATING] : sorts;
}

/**
 * @param {{listingType: string, cityId: string} & Partial<SearchCriteria>} fields
 * @returns {SearchCriteria} By default the nearest listings within 5 km of the city centre.
 */
export function buildSearchCriteria(fields) {
  const defaults = resetSearchFilters({
    radiusKm: DEFAULT_RADIUS_KM,
    sort: SEARCH_SORT.DISTANCE,
    budgetUnit: BUDGET_UNIT.HOUR,
  });
  const origin = roundPoint(fields.origin ?? getCityCenter(getCity(fields.cityId)));
  return updateSearchCriteria(defaults, { ...fields, origin });
}

const createOptionalChoiceSchema = (choices) =>
  mixed().oneOf(Object.values(choices), VALIDATION_CODE.CHOICE_REQUIRED).nullable().default(null);

const createDegreesSchema = (max) => number().required().min(-max).max(max);

/** Validates `SearchCriteria`, with the budget as typed or as numbers. */
export const searchCriteriaSchema = object({
  listingType: createEnumSchema(LISTING_TYPE),
  cityId: createCityIdSchema(),
  origin: object({ lat: createDegreesSchema(MAX_LATITUDE), lng: createDegreesSchema(180) }),
  radiusKm: createOptionalChoiceSchema(SEARCH_RADII_KM),
  sort: createEnumSchema(SEARCH_SORT).test(
    'offered',
    VALIDATION_CODE.CHOICE_REQUIRED,
    (sort, { parent }) => getSearchSorts(parent.listingType).includes(sort),
  ),
  category: createOptionalChoiceSchema(CATEGORY),
  tutorSubject: createOptionalChoiceSchema(TUTOR_SUBJECT),
  childAgeGroups: createEnumListSchema(CHILD_AGE_GROUP),
  skills: array(createTextSchema({ min: 1, max: LIMITS.SKILL_MAX_LENGTH }))
    .max(SEARCH_SKILL_MAX_COUNT, {
      code: VALIDATION_CODE.TOO_MANY,
      params: { max: SEARCH_SKILL_MAX_COUNT },
    })
    .default([]),
  schedules: createEnumListSchema(SCHEDULE),
  budgetMin: createAmountSchema(),
  budgetMax: createAmountSchema().test(
    'range',
    VALIDATION_CODE.AMOUNT_RANGE_REVERSED,
    (budgetMax, { parent }) => budgetMax === null || !(parent.budgetMin > budgetMax),
  ),
  budgetUnit: createEnumSchema(BUDGET_UNIT).default(BUDGET_UNIT.HOUR),
  availabilities: createEnumListSchema(AVAILABILITY),
  availableBy: createCalendarDateSchema(),
  languages: createEnumListSchema(SPOKEN_LANGUAGE),
  minRating: createOptionalChoiceSchema(SEARCH_MIN_RATINGS),
  verifiedOnly: createFlagSchema(),
  hasLicence: createFlagSchema(),
});
