import { callFunction } from '@podmoga/mobile/core/firebase/index.js';

/**
 * @param {object} firebase
 * @param {import('@podmoga/domain').Verification} verification As the moderator saw it.
 * @param {{status: string, reason?: string}} decision
 * @returns {Promise<void>}
 */
export function decideVerification(firebase, { id, submissionId }, decision) {
  return callFunction(firebase, 'decideVerification', {
    verificationId: id,
    submissionId,
    ...decision,
  });
}

/**
 * @param {object} firebase
 * @param {import('@podmoga/domain').ModerationCase} moderationCase As the moderator saw it.
 * @param {string} decision A `REPORT_DECISION` value.
 * @returns {Promise<void>}
 */
export function resolveReport(firebase, { id, version }, decision) {
  return callFunction(firebase, 'resolveReport', { caseId: id, version, decision });
}
