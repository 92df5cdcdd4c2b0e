import { getCity, getCityDate } from '../cities/index.js';
import { VACANCY_STATUS } from '../core/enums.js';
import { DAY_MS } from '../core/limits.js';

/**
 * @typedef {object} Vacancy
 * @property {string} id
 * @property {string} employerId
 * @property {string} employerName
 * @property {string} title
 * @property {string | null} category
 * @property {string} description
 * @property {string | null} schedule
 * @property {number | null} budget
 * @property {string} budgetUnit
 * @property {string} currency
 * @property {string} cityId
 * @property {number | null} lat
 * @property {number | null} lng
 * @property {boolean} hasAddress
 * @property {string | null} startDate
 * @property {boolean} urgent
 * @property {string} status A `VACANCY_STATUS` value.
 * @property {string | null} closeReason A `VACANCY_CLOSE_REASON` value.
 * @property {number | null} publishedAt
 * @property {number | null} expiresAt
 * @property {number} responseCount
 * @property {number} newResponseCount
 * @property {boolean} verified
 * @property {boolean} hidden
 * @property {string[]} hiddenReasons
 */

const { DRAFT, PUBLISHED, PAUSED, CLOSED } = VACANCY_STATUS;

/** Days from publication to expiry. A pause does not extend the term. */
export const VACANCY_TERM_DAYS = 30;

/** Time before `expiresAt` in which the owner is notified and can renew the vacancy. */
export const VACANCY_RENEWAL_WINDOW_MS = 3 * DAY_MS;

/** Published and paused vacancies that one employer can have. */
export const ACTIVE_VACANCY_MAX_COUNT = 10;

/** Drafts that one employer can have. */
export const VACANCY_DRAFT_MAX_COUNT = 30;

/** Vacancies that one employer can create in 24 hours, deleted ones included. */
export const VACANCY_CREATION_DAILY_LIMIT = 50;

/** Terms that one employer can start in 24 hours; each one resets `publishedAt`. */
export const VACANCY_PUBLICATION_DAILY_LIMIT = 20;

/** Statuses in which the term runs. */
export const ACTIVE_VACANCY_STATUSES = [PUBLISHED, PAUSED];

/** Causes of the `closed` status. */
export const VACANCY_CLOSE_REASON = { OWNER: 'owner', HIRED: 'hired', EXPIRED: 'expired' };

/** Status changes that the owner can make. */
export const VACANCY_ACTION = {
  PUBLISH: 'publish',
  RENEW: 'renew',
  RESUME: 'resume',
  REPUBLISH: 'republish',
  PAUSE: 'pause',
  CLOSE: 'close',
};

const VACANCY_TRANSITIONS = {
  [DRAFT]: { [PUBLISHED]: VACANCY_ACTION.PUBLISH },
  [PUBLISHED]: {
    [PUBLISHED]: VACANCY_ACTION.RENEW,
    [PAUSED]: VACANCY_ACTION.PAUSE,
    [CLOSED]: VACANCY_ACTION.CLOSE,
  },
  [PAUSED]: { [PUBLISHED]: VACANCY_ACTION.RESUME, [CLOSED]: VACANCY_ACTION.CLOSE },
  [CLOSED]: { [PUBLISHED]: VACANCY_ACTION.REPUBLISH },
};

/**
 * @param {Vacancy} vacancy
 * @param {number} nowMs
 * @returns {string} `status`, or `closed` past `expiresAt` even before `expireVacancies` has run.
 */
export function getEffectiveVacancyStatus({ status, expiresAt }, nowMs) {
  return ACTIVE_VACANCY_STATUSES.includes(status) && expiresAt <= nowMs ? CLOSED : status;
}

/**
 * @param {Vacancy} vacancy
 * @param {string} status
 * @param {number} nowMs
 * @returns {string | null} The `VACANCY_ACTION` that leads to `status`, or `null` when none does.
 */
export function getVacancyAction(vacancy, status, nowMs) {
  const action = VACANCY_TRANSITIONS[getEffectiveVacancyStatus(vacancy, nowMs)][status] ?? null;
  const isEarlyRenewal =
    action === VACANCY_ACTION.RENEW && vacancy.expiresAt - nowMs > VACANCY_RENEWAL_WINDOW_MS;
  return isEarlyRenewal ? null : action;
}

/**
 * @param {Vacancy} vacancy
 * @param {number} nowMs
 * @returns {boolean} Whether `vacancy` accepts responses.
 */
export function isVacancyOpen(vacancy, nowMs) {
  return !vacancy.hidden && getEffectiveVacancyStatus(vacancy, nowMs) === PUBLISHED;
}

/**
 * @param {Vacancy} vacancy An active vacancy.
 * @param {number} nowMs
 * @returns {number} Days to `expiresAt`, rounded up and capped against a slow device clock.
 */
export function getVacancyRemainingDays({ expiresAt }, nowMs) {
  return Math.min(VACANCY_TERM_DAYS, Math.ceil((expiresAt - nowMs) / DAY_MS));
}

/**
 * @param {Pick<Vacancy, 'startDate' | 'cityId'>} vacancy
 * @param {number} nowMs
 * @returns {string | null} `startDate`, unless that day has passed in the vacancy's city.
 */
export function getUpcomingStartDate({ startDate, cityId }, nowMs) {
  return startDate !== null && startDate >= getCityDate(getCity(cityId), nowMs) ? startDate : null;
}
