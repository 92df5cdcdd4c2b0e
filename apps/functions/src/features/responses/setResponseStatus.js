import {
  canSetResponseStatus,
  COLLECTION,
  DomainError,
  ERROR_CODE,
  getResponseStatusAuthorRole,
  NOTIFICATION_KIND,
  RESPONSE_STATUS,
  ROLE,
  setResponseStatusSchema,
} from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { notifyUser } from '@podmoga/functions/features/notifications/notifyUser.js';
import { getVacancyResponsesTarget, MY_RESPONSES_TARGET } from './notificationTargets.js';

/** Shortlists, declines or marks a response viewed for its employer; withdraws it for its worker. */
export const setResponseStatus = defineCallable({
  schema: setResponseStatusSchema,
  async handler(context, { input: { responseId, status }, user }) {
    const { db, clock } = context;
    const reference = db.collection(COLLECTION.RESPONSES).doc(responseId);
    const isWorkerAction = getResponseStatusAuthorRole(status) === ROLE.WORKER;

    const changedResponse = await db.runTransaction(async (transaction) => {
      const response = await readDocument(reference, transaction);
      const authorId = isWorkerAction ? response?.workerId : response?.employerId;
      // One code for a missing and a foreign response, so that the reply does not reveal who applied.
      if (authorId !== user.id) throw new DomainError(ERROR_CODE.NOT_FOUND);
      if (canSetResponseStatus(response, status)) {
        transaction.update(reference, { status, updatedAt: new Date(clock.now()) });
        return response;
      }
      // A retry succeeds, and so does a `viewed` that arrives after a decision.
      if (status === response.status || status === RESPONSE_STATUS.VIEWED) return null;
      throw new DomainError(ERROR_CODE.INVALID_TRANSITION);
    });
    if (!changedResponse || status === RESPONSE_STATUS.VIEWED) return;

    const { employerId, workerId, vacancyId, vacancyTitle } = changedResponse;
    await notifyUser(context, {
      // A status can return, as when a shortlisted worker is declined for the second time.
      id: `response_${status}_${responseId}_${clock.now()}`,
      userId: isWorkerAction ? employerId : workerId,
      kind: NOTIFICATION_KIND.RESPONSE_STATUS_CHANGED,
      actorId: user.id,
      params: { vacancyTitle, status },
      target: isWorkerAction ? getVacancyResponsesTarget(vacancyId) : MY_RESPONSES_TARGET,
    });
  },
});
