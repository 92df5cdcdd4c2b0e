import { RESPONSE_STATUS, ROLE } from '../core/enums.js';

/**
 * @typedef {object} VacancyResponse
 * @property {string} id
 * @property {string} vacancyId
 * @property {string} workerId
 * @property {string} employerId
 * @property {string} message
 * @property {string} status A `RESPONSE_STATUS` value.
 * @property {boolean} hired
 * @property {string} vacancyTitle
 * @property {string} vacancyCategory
 * @property {string | null} vacancyStatus `null` once the vacancy is deleted.
 * @property {number} createdAt
 * @property {number} updatedAt
 */

const { SENT, VIEWED, SHORTLISTED, INVITED, DECLINED, WITHDRAWN } = RESPONSE_STATUS;

const RESPONSE_TRANSITIONS = {
  [SENT]: [VIEWED, SHORTLISTED, INVITED, DECLINED, WITHDRAWN],
  [VIEWED]: [SHORTLISTED, INVITED, DECLINED, WITHDRAWN],
  [SHORTLISTED]: [INVITED, DECLINED, WITHDRAWN],
  [INVITED]: [DECLINED],
  [DECLINED]: [SHORTLISTED, INVITED],
  [WITHDRAWN]: [],
};

/** Statuses of a response that is neither declined nor withdrawn. */
export const PENDING_RESPONSE_STATUSES = [SENT, VIEWED, SHORTLISTED, INVITED];

/** Statuses that the employer lists and that `responseCount` counts. */
export const LISTED_RESPONSE_STATUSES = [...PENDING_RESPONSE_STATUSES, DECLINED];

/**
 * @param {string} fromStatus
 * @param {string} toStatus
 * @returns {boolean} Whether the transition table allows the change.
 */
export function canTransitionResponse(fromStatus, toStatus) {
  return RESPONSE_TRANSITIONS[fromStatus].includes(toStatus);
}

/**
 * @param {VacancyResponse} response
 * @param {string} status
 * @returns {boolean} Whether `response` can take `status`. A hire is final.
 */
export function canSetResponseStatus(response, status) {
  return !response.hired && canTransitionResponse(response.status, status);
}

/**
 * @param {string} status
 * @returns {string} The `ROLE` of the party that may set `status`.
 */
export function getResponseStatusAuthorRole(status) {
  return status === WITHDRAWN ? ROLE.WORKER : ROLE.EMPLOYER;
}

/**
 * @param {VacancyResponse} response
 * @returns {boolean} Whether the worker is still waiting for a decision.
 */
export function isResponsePending(response) {
  return !response.hired && PENDING_RESPONSE_STATUSES.includes(response.status);
}
