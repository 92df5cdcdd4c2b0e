import {
  buildNewVacancy,
  COLLECTION,
  createVacancyDraftSchema,
  DAY_MS,
  DomainError,
  ERROR_CODE,
  ROLE,
  VACANCY_CREATION_DAILY_LIMIT,
  VACANCY_DRAFT_MAX_COUNT,
  VACANCY_STATUS,
} from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { checkRateLimit } from '@podmoga/functions/core/rateLimits.js';
import { assertVacancyCount } from './assertVacancyCount.js';
import { readOwnVacancy } from './readVacancy.js';

async function storeDraft(context, transaction, { vacancyId, user }) {
  const { db, clock } = context;
  const reference = db.collection(COLLECTION.VACANCIES).doc(vacancyId);
  // A retry finds the vacancy already stored and succeeds.
  if (await readOwnVacancy(transaction, reference, user.id)) return;
  const tombstoneReference = db.collection(COLLECTION.DELETED_VACANCIES).doc(vacancyId);
  if (await readDocument(tombstoneReference, transaction)) {
    throw new DomainError(ERROR_CODE.NOT_FOUND);
  }
  await assertVacancyCount(context, transaction, {
    employerId: user.id,
    statuses: [VACANCY_STATUS.DRAFT],
    max: VACANCY_DRAFT_MAX_COUNT,
    errorCode: ERROR_CODE.DRAFT_LIMIT,
  });
  const recordCreation = await checkRateLimit(context, transaction, {
    action: 'createVacancyDraft',
    subjectId: user.id,
    limit: VACANCY_CREATION_DAILY_LIMIT,
    windowMs: DAY_MS,
  });
  recordCreation();
  transaction.create(
    reference,
    buildNewVacancy({ employerId: user.id, cityId: user.cityId, updatedAt: new Date(clock.now()) }),
  );
}

/**
 * Creates an empty draft under the client's `vacancyId`, whose content the client then writes.
 * It is a function because the rules cannot count documents or writes.
 */
export const createVacancyDraft = defineCallable({
  schema: createVacancyDraftSchema,
  role: ROLE.EMPLOYER,
  handler: (context, { input: { vacancyId }, user }) =>
    context.db.runTransaction((transaction) =>
      storeDraft(context, transaction, { vacancyId, user }),
    ),
});
