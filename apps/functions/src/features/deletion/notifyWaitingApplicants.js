import {
  ACTIVE_VACANCY_STATUSES,
  COLLECTION,
  isResponsePending,
  NOTIFICATION_KIND,
} from '@podmoga/domain';
import { forEachPage } from '@podmoga/functions/core/documents.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { MY_RESPONSES_TARGET } from '../responses/notificationTargets.js';

async function notifyApplicant(context, response) {
  const isVacancyActive = ACTIVE_VACANCY_STATUSES.includes(response.vacancyStatus);
  if (!isVacancyActive || !isResponsePending(response)) return;
  await notifyUser(context, {
    id: `employer_deleted_${response.employerId}`,
    userId: response.workerId,
    kind: NOTIFICATION_KIND.EMPLOYER_DELETED,
    target: MY_RESPONSES_TARGET,
  });
}

/**
 * Tells the workers who await a deleted employer's decision, without a name or a vacancy's title.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {string} employerId
 * @returns {Promise<void>}
 */
export function notifyWaitingApplicants(context, employerId) {
  const query = context.db.collection(COLLECTION.RESPONSES).where('employerId', '==', employerId);
  return forEachPage(query, (page) =>
    Promise.all(page.map((snapshot) => notifyApplicant(context, snapshot.data()))),
  );
}
