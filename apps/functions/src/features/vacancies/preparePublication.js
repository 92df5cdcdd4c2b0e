import {
  ACTIVE_VACANCY_MAX_COUNT,
  ACTIVE_VACANCY_STATUSES,
  COLLECTION,
  DAY_MS,
  DomainError,
  ERROR_CODE,
  isVacancyComplete,
  VACANCY_ACTION,
  VACANCY_PUBLICATION_DAILY_LIMIT,
  VACANCY_TERM_DAYS,
} from '@podmoga/domain';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { checkRateLimit } from '@podmoga/functions/core/rateLimits.js';
import { assertVacancyCount } from './assertVacancyCount.js';

/**
 * Checks that `vacancy` can become published, and counts a new term against the daily limit.
 * No read may follow it in `transaction`.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {FirebaseFirestore.Transaction} transaction
 * @param {{vacancy: object, action: string, user: object}} publication
 * @returns {Promise<object>} The fields to write with the status.
 */
export async function preparePublication(context, transaction, { vacancy, action, user }) {
  if (vacancy.hidden) throw new DomainError(ERROR_CODE.CONTENT_HIDDEN);
  if (!isVacancyComplete(vacancy)) throw new DomainError(ERROR_CODE.VACANCY_INCOMPLETE);
  if (action === VACANCY_ACTION.RESUME) return {};

  const recordPublication = await checkRateLimit(context, transaction, {
    action: 'publishVacancy',
    subjectId: user.id,
    limit: VACANCY_PUBLICATION_DAILY_LIMIT,
    windowMs: DAY_MS,
  });
  if (!ACTIVE_VACANCY_STATUSES.includes(vacancy.status)) {
    await assertVacancyCount(context, transaction, {
      employerId: user.id,
      statuses: ACTIVE_VACANCY_STATUSES,
      max: ACTIVE_VACANCY_MAX_COUNT,
      errorCode: ERROR_CODE.VACANCY_LIMIT,
    });
  }
  const publicUser = await readDocument(
    context.db.collection(COLLECTION.PUBLIC_USERS).doc(user.id),
    transaction,
  );
  recordPublication();

  const nowMs = context.clock.now();
  return {
    // Lists of ids query this field, because the rules refuse a whole query by document id.
    vacancyId: vacancy.id,
    employerName: user.displayName,
    verified: publicUser?.verified ?? false,
    closeReason: null,
    publishedAt: new Date(nowMs),
    expiresAt: new Date(nowMs + VACANCY_TERM_DAYS * DAY_MS),
    expiryNotified: false,
  };
}
