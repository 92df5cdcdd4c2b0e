import { getCity, getCityCurrency, getCityDate } from '../cities/index.js';
import { AVAILABILITY, CATEGORY, DAY_MS } from '../core/index.js';
import { buildGeoFields } from '../geo/index.js';

/**
 * A `workerProfiles` document; `docs/data-model.md` lists the fields shared with vacancies.
 * @typedef {object} WorkerProfile
 * @property {string} id
 * @property {string} displayName
 * @property {string | null} photoUrl
 * @property {number | null} birthYear
 * @property {string} cityId
 * @property {string[]} categories
 * @property {string[]} skills
 * @property {string[]} tutorSubjects
 * @property {string[]} childAgeGroups
 * @property {string[]} schedules
 * @property {string[]} languages
 * @property {string} availability
 * @property {string | null} availableFrom
 * @property {number | null} hourlyRate
 * @property {string} currency
 * @property {number | null} experienceYears
 * @property {string} education
 * @property {string} hobbies
 * @property {boolean} hasLicence
 * @property {string} citizenship
 * @property {string} about
 * @property {boolean} published
 * @property {boolean} verified
 * @property {boolean} hidden
 * @property {number} ratingAvg
 * @property {number} ratingCount
 * @property {string | null} lastActiveDate
 */

/**
 * Builds the fields that the owner writes, without details that the chosen options exclude.
 * @param {object} values The output of `createProfileSchema`.
 * @returns {object}
 */
export function buildProfileFields(values) {
  const { categories, availability } = values;
  return {
    cityId: values.cityId,
    currency: getCityCurrency(getCity(values.cityId)),
    ...buildGeoFields(values.point),
    hasAddress: values.address !== '',
    birthYear: values.birthYear,
    categories,
    skills: values.skills,
    tutorSubjects: categories.includes(CATEGORY.TUTOR) ? values.tutorSubjects : [],
    childAgeGroups: categories.includes(CATEGORY.NANNY) ? values.childAgeGroups : [],
    schedules: values.schedules,
    languages: values.languages,
    availability,
    availableFrom: availability === AVAILABILITY.NOT_LOOKING ? null : values.availableFrom,
    hourlyRate: values.hourlyRate,
    experienceYears: values.experienceYears,
    education: values.education,
    hobbies: values.hobbies,
    hasLicence: values.hasLicence,
    citizenship: values.citizenship,
    about: values.about,
  };
}

/**
 * @param {WorkerProfile} worker
 * @param {number} nowMs
 * @returns {number | null} The age reached in the current year; `null` without `birthYear`.
 */
export function getWorkerAge({ birthYear }, nowMs) {
  return birthYear === null ? null : new Date(nowMs).getUTCFullYear() - birthYear;
}

/**
 * @param {WorkerProfile} worker
 * @param {number} nowMs
 * @returns {number | null} Calendar days in the worker's city; `null` when no activity is recorded.
 */
export function getDaysSinceActive({ lastActiveDate, cityId }, nowMs) {
  if (!lastActiveDate) return null;
  const today = getCityDate(getCity(cityId), nowMs);
  return Math.max(0, (Date.parse(today) - Date.parse(lastActiveDate)) / DAY_MS);
}

/**
 * @param {WorkerProfile} worker
 * @param {number} nowMs
 * @returns {string | null} `availableFrom` while it is after today in the worker's city.
 */
export function getFutureAvailableDate({ availableFrom, cityId }, nowMs) {
  const isFuture = availableFrom && availableFrom > getCityDate(getCity(cityId), nowMs);
  return isFuture ? availableFrom : null;
}
