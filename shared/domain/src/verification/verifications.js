import { isVerificationCurrent } from '../account/index.js';
import { DAY_MS, ROLE, VERIFICATION_KIND, VERIFICATION_STATUS } from '../core/index.js';

/**
 * @typedef {object} Verification
 * @property {string} id
 * @property {string} userId
 * @property {string} kind A `VERIFICATION_KIND` value.
 * @property {string} status A `VERIFICATION_STATUS` value.
 * @property {string} submissionId Differs between the submissions that reuse this document.
 * @property {string[]} docImageUrls In the order of `VERIFICATION_PHOTOS`; empty once deleted.
 * @property {string | null} passportMasked The last 4 digits.
 * @property {string} displayName
 * @property {number | null} birthYear
 * @property {string | null} reason A `REJECTION_REASON` value.
 * @property {number} submittedAt
 * @property {number | null} decidedAt
 */

/** Limits of identity checks. */
export const VERIFICATION_LIMITS = {
  IMAGE_RETENTION_MS: 30 * DAY_MS,
  SUBMISSION_MAX_COUNT: 5,
  SUBMISSION_WINDOW_MS: DAY_MS,
};

/** What a photo of an identity check shows. */
export const VERIFICATION_PHOTO = {
  PASSPORT: 'passport',
  SELFIE: 'selfie',
  SELFIE_WITH_ID: 'selfieWithId',
};

/** The photos that each `VERIFICATION_KIND` needs. */
export const VERIFICATION_PHOTOS = {
  [VERIFICATION_KIND.WORKER_PASSPORT]: [VERIFICATION_PHOTO.PASSPORT, VERIFICATION_PHOTO.SELFIE],
  [VERIFICATION_KIND.EMPLOYER_ID]: [VERIFICATION_PHOTO.SELFIE_WITH_ID],
};

/** The role that each `VERIFICATION_KIND` needs. */
export const VERIFICATION_ROLE = {
  [VERIFICATION_KIND.WORKER_PASSPORT]: ROLE.WORKER,
  [VERIFICATION_KIND.EMPLOYER_ID]: ROLE.EMPLOYER,
};

/** Preset reasons for a rejection, in display order. */
export const REJECTION_REASON = {
  UNREADABLE: 'unreadable',
  FACE_MISMATCH: 'face_mismatch',
  DETAILS_MISMATCH: 'details_mismatch',
  WRONG_DOCUMENT: 'wrong_document',
  NOT_ORIGINAL: 'not_original',
  UNDERAGE: 'underage',
};

/** The stored statuses, with the two states that are derived. */
export const VERIFICATION_STATE = { ...VERIFICATION_STATUS, NONE: 'none', OUTDATED: 'outdated' };

/**
 * A pending or approved check is outdated once the name, or a worker's birth year, has changed.
 * @param {Verification | null} verification
 * @param {{displayName: string, birthYear?: number | null}} identity The user's current values.
 * @returns {string} A `VERIFICATION_STATE` value.
 */
export function getVerificationState(verification, identity) {
  if (!verification) return VERIFICATION_STATE.NONE;
  if (verification.status === VERIFICATION_STATUS.REJECTED) return VERIFICATION_STATE.REJECTED;
  const approvedVerification = { ...verification, status: VERIFICATION_STATUS.VERIFIED };
  return isVerificationCurrent(approvedVerification, identity)
    ? verification.status
    : VERIFICATION_STATE.OUTDATED;
}
