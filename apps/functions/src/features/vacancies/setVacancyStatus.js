import {
  COLLECTION,
  DomainError,
  ERROR_CODE,
  getEffectiveVacancyStatus,
  getResponseId,
  getVacancyAction,
  LISTED_RESPONSE_STATUSES,
  NOTIFICATION_KIND,
  RESPONSE_STATUS,
  ROLE,
  setVacancyStatusSchema,
  VACANCY_CLOSE_REASON,
  VACANCY_STATUS,
} from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { notifyUser } from '@podmoga/functions/features/notifications/notifyUser.js';
import { MY_RESPONSES_TARGET } from '@podmoga/functions/features/responses/notificationTargets.js';
import { preparePublication } from './preparePublication.js';
import { readOwnVacancy } from './readVacancy.js';

async function markResponseHired({ db, clock }, transaction, { vacancy, workerId }) {
  const reference = db
    .collection(COLLECTION.RESPONSES)
    .doc(getResponseId({ vacancyId: vacancy.id, workerId }));
  const response = await readDocument(reference, transaction);
  if (response?.employerId !== vacancy.employerId) throw new DomainError(ERROR_CODE.NOT_FOUND);
  if (!LISTED_RESPONSE_STATUSES.includes(response.status)) {
    throw new DomainError(ERROR_CODE.INVALID_TRANSITION);
  }
  const status =
    response.status === RESPONSE_STATUS.INVITED ? response.status : RESPONSE_STATUS.SHORTLISTED;
  transaction.update(reference, { hired: true, status, updatedAt: new Date(clock.now()) });
}

async function changeStatus(context, transaction, { input, user }) {
  const { vacancyId, status, hiredWorkerId } = input;
  const nowMs = context.clock.now();
  const reference = context.db.collection(COLLECTION.VACANCIES).doc(vacancyId);
  const vacancy = await readOwnVacancy(transaction, reference, user.id);
  if (!vacancy) throw new DomainError(ERROR_CODE.NOT_FOUND);

  const action = getVacancyAction(vacancy, status, nowMs);
  // A retry finds the status already set and succeeds.
  if (!action && getEffectiveVacancyStatus(vacancy, nowMs) !== status) {
    throw new DomainError(ERROR_CODE.INVALID_TRANSITION);
  }
  if (hiredWorkerId) {
    await markResponseHired(context, transaction, { vacancy, workerId: hiredWorkerId });
    transaction.update(reference, { status, closeReason: VACANCY_CLOSE_REASON.HIRED });
  } else if (action && status === VACANCY_STATUS.PUBLISHED) {
    const fields = await preparePublication(context, transaction, { vacancy, action, user });
    transaction.update(reference, { ...fields, status });
  } else if (action) {
    const closeReason = status === VACANCY_STATUS.CLOSED ? VACANCY_CLOSE_REASON.OWNER : null;
    transaction.update(reference, { status, closeReason });
  }
  return vacancy;
}

/** Publishes, renews, pauses, resumes or closes the caller's vacancy, optionally with a hire. */
export const setVacancyStatus = defineCallable({
  schema: setVacancyStatusSchema,
  role: ROLE.EMPLOYER,
  async handler(context, { input, user }) {
    const vacancy = await context.db.runTransaction((transaction) =>
      changeStatus(context, transaction, { input, user }),
    );
    if (!input.hiredWorkerId) return;
    await notifyUser(context, {
      id: `hired_${vacancy.id}`,
      userId: input.hiredWorkerId,
      kind: NOTIFICATION_KIND.HIRED,
      actorId: user.id,
      params: { vacancyTitle: vacancy.title },
      target: MY_RESPONSES_TARGET,
    });
  },
});
