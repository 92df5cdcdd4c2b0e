import {
  ACTIVE_VACANCY_STATUSES,
  COLLECTION,
  isResponsePending,
  NOTIFICATION_KIND,
  VACANCY_CLOSE_REASON,
} from '@podmoga/domain';
import { defineTrigger } from '@podmoga/functions/core/definitions.js';
import { forEachPage, readDocument } from '@podmoga/functions/core/documents.js';
import { notifyUser } from '@podmoga/functions/features/notifications/notifyUser.js';
import { MY_RESPONSES_TARGET } from './notificationTargets.js';
import { queryVacancyResponses } from './queryVacancyResponses.js';

function isVacancyActive(vacancy) {
  return ACTIVE_VACANCY_STATUSES.includes(vacancy?.status);
}

/** Tells the workers who await a decision that the vacancy was filled, closed or deleted. */
export const notifyPendingApplicants = defineTrigger({
  document: `${COLLECTION.VACANCIES}/{vacancyId}`,
  async handler(context, { params: { vacancyId }, before, after }) {
    if (!isVacancyActive(before) || isVacancyActive(after)) return;
    const { db } = context;
    const currentVacancy = await readDocument(db.collection(COLLECTION.VACANCIES).doc(vacancyId));
    if (isVacancyActive(currentVacancy)) return;

    const kind =
      after?.closeReason === VACANCY_CLOSE_REASON.HIRED
        ? NOTIFICATION_KIND.VACANCY_FILLED
        : NOTIFICATION_KIND.VACANCY_CLOSED;
    const notifyApplicant = ({ workerId, vacancyTitle }) =>
      notifyUser(context, {
        id: `vacancy_closed_${vacancyId}_${before.publishedAt.toMillis()}`,
        userId: workerId,
        kind,
        actorId: before.employerId,
        params: { vacancyTitle },
        target: MY_RESPONSES_TARGET,
      });

    const query = queryVacancyResponses(db, { vacancyId, employerId: before.employerId });
    await forEachPage(query, (snapshots) => {
      const responses = snapshots.map((snapshot) => snapshot.data());
      return Promise.all(responses.filter(isResponsePending).map(notifyApplicant));
    });
  },
});
