import { VERIFICATION_KIND, VERIFICATION_STATUS } from '../core/enums.js';

/**
 * A verification gives the badge only while the checked name, and a worker's birth year, stand.
 * @param {{kind: string, status: string, displayName: string, birthYear: number | null} | null} verification
 * @param {{displayName: string, birthYear?: number | null}} identity The user's current values.
 * @returns {boolean}
 */
export function isVerificationCurrent(verification, { displayName, birthYear }) {
  return (
    verification?.status === VERIFICATION_STATUS.VERIFIED &&
    verification.displayName === displayName &&
    (verification.kind !== VERIFICATION_KIND.WORKER_PASSPORT ||
      verification.birthYear === birthYear)
  );
}
