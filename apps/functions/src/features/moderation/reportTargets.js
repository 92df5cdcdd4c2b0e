import { createHash } from 'node:crypto';
import { COLLECTION, NOTIFICATION_KIND, REPORT_TARGET_TYPE, ROLE } from '@podmoga/domain';
import { notifyUser } from '../notifications/notifyUser.js';

/** @typedef {{targetType: string, targetId: string, conversationId?: string | null}} Target */

const { PROFILE, VACANCY, REVIEW, REPLY, MESSAGE } = REPORT_TARGET_TYPE;

/**
 * @param {Target} target
 * @returns {string} The path of the document that holds the target.
 */
export function getTargetPath({ targetType, targetId, conversationId }) {
  const collectionPath = {
    [PROFILE]: COLLECTION.WORKER_PROFILES,
    [VACANCY]: COLLECTION.VACANCIES,
    [REVIEW]: COLLECTION.REVIEWS,
    [REPLY]: COLLECTION.REVIEWS,
    [MESSAGE]: `${COLLECTION.CONVERSATIONS}/${conversationId}/${COLLECTION.MESSAGES}`,
  }[targetType];
  return `${collectionPath}/${targetId}`;
}

/**
 * @param {unknown} value
 * @returns {string} 32 hexadecimal digits that identify the JSON of `value`.
 */
export function calculateHash(value) {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 32);
}

/**
 * @param {Target} target
 * @returns {string} The id of the one case that groups the target's reports.
 */
export function getCaseId(target) {
  return calculateHash([target.targetType, getTargetPath(target)]);
}

function getOwnerScreen({ targetType, targetId, conversationId, subjectId }) {
  return {
    [PROFILE]: { role: ROLE.WORKER, screen: 'WorkerProfile', params: { workerId: targetId } },
    [VACANCY]: { role: ROLE.EMPLOYER, screen: 'VacancyDetail', params: { vacancyId: targetId } },
    [REVIEW]: { role: ROLE.EMPLOYER, screen: 'ReviewEditor', params: { workerId: subjectId } },
    [REPLY]: { role: ROLE.WORKER, screen: 'MyReviews' },
    [MESSAGE]: { role: null, screen: 'ChatThread', params: { conversationId } },
  }[targetType];
}

/**
 * Tells the owner that the case's target is hidden, once per version of the case.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {object} moderationCase
 * @returns {Promise<void>}
 */
export function notifyContentHidden(context, moderationCase) {
  return notifyUser(context, {
    id: `content_hidden_${getCaseId(moderationCase)}_${moderationCase.version}`,
    userId: moderationCase.targetOwnerId,
    kind: NOTIFICATION_KIND.CONTENT_HIDDEN,
    params: { targetType: moderationCase.targetType },
    target: getOwnerScreen(moderationCase),
  });
}
