import {
  COLLECTION,
  createResponseSchema,
  DAY_MS,
  DomainError,
  ERROR_CODE,
  getResponseId,
  isVacancyOpen,
  NOTIFICATION_KIND,
  RESPONSE_DAILY_LIMIT,
  RESPONSE_STATUS,
  ROLE,
} from '@podmoga/domain';
import { assertContactAllowed } from '@podmoga/functions/core/contactPermission.js';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { checkRateLimit } from '@podmoga/functions/core/rateLimits.js';
import { notifyUser } from '@podmoga/functions/features/notifications/notifyUser.js';
import { readVacancy } from '@podmoga/functions/features/vacancies/readVacancy.js';
import { getVacancyResponsesTarget } from './notificationTargets.js';

async function assertProfileVisible({ db }, workerId) {
  const profile = await readDocument(db.collection(COLLECTION.WORKER_PROFILES).doc(workerId));
  if (!profile?.published) throw new DomainError(ERROR_CODE.PROFILE_NOT_PUBLISHED);
  if (profile.hidden) throw new DomainError(ERROR_CODE.CONTENT_HIDDEN);
}

async function storeResponse(context, transaction, { responseId, vacancyId, workerId, message }) {
  const { db, clock } = context;
  const reference = db.collection(COLLECTION.RESPONSES).doc(responseId);
  if (await readDocument(reference, transaction)) {
    throw new DomainError(ERROR_CODE.ALREADY_RESPONDED);
  }
  const vacancy = await readVacancy(
    transaction,
    db.collection(COLLECTION.VACANCIES).doc(vacancyId),
  );
  if (!vacancy || !isVacancyOpen(vacancy, clock.now())) {
    throw new DomainError(ERROR_CODE.VACANCY_UNAVAILABLE);
  }
  if (vacancy.employerId === workerId) throw new DomainError(ERROR_CODE.OWN_VACANCY);
  await assertContactAllowed(context, workerId, vacancy.employerId);

  const recordResponse = await checkRateLimit(context, transaction, {
    action: 'createResponse',
    subjectId: workerId,
    limit: RESPONSE_DAILY_LIMIT,
    windowMs: DAY_MS,
    errorCode: ERROR_CODE.RESPONSE_LIMIT,
  });
  recordResponse();
  const createdAt = new Date(clock.now());
  transaction.create(reference, {
    vacancyId,
    workerId,
    employerId: vacancy.employerId,
    message,
    status: RESPONSE_STATUS.SENT,
    hired: false,
    vacancyTitle: vacancy.title,
    vacancyCategory: vacancy.category,
    vacancyStatus: vacancy.status,
    createdAt,
    updatedAt: createdAt,
  });
  return vacancy;
}

/** Sends the caller's one response to an open vacancy, and returns `{responseId}`. */
export const createResponse = defineCallable({
  schema: createResponseSchema,
  role: ROLE.WORKER,
  async handler(context, { input: { vacancyId, message }, user }) {
    await assertProfileVisible(context, user.id);
    const responseId = getResponseId({ vacancyId, workerId: user.id });
    const vacancy = await context.db.runTransaction((transaction) =>
      storeResponse(context, transaction, { responseId, vacancyId, workerId: user.id, message }),
    );
    await notifyUser(context, {
      id: `response_created_${responseId}`,
      userId: vacancy.employerId,
      kind: NOTIFICATION_KIND.RESPONSE_CREATED,
      actorId: user.id,
      params: { vacancyTitle: vacancy.title },
      target: getVacancyResponsesTarget(vacancyId),
    });
    return { responseId };
  },
});
