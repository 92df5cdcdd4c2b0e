import {
  COLLECTION,
  CONVERSATION_RATE_LIMIT,
  DomainError,
  ERROR_CODE,
  RESPONSE_STATUS,
  VACANCY_STATUS,
  getConversationId,
  getResponseId,
} from '@podmoga/domain';
import { assertContactAllowed } from '@podmoga/functions/core/contactPermission.js';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { checkRateLimit } from '@podmoga/functions/core/rateLimits.js';
import { getConversationReference } from './conversationDocuments.js';

const ACTIVE_RESPONSE_STATUSES = Object.values(RESPONSE_STATUS).filter(
  (status) => status !== RESPONSE_STATUS.WITHDRAWN,
);

async function assertWorkerReachable({ db }, { employerId, workerId }) {
  const profile = await readDocument(db.collection(COLLECTION.WORKER_PROFILES).doc(workerId));
  if (profile?.published && !profile.hidden) return;

  const responses = await db
    .collection(COLLECTION.RESPONSES)
    .where('employerId', '==', employerId)
    .where('workerId', '==', workerId)
    .where('status', 'in', ACTIVE_RESPONSE_STATUSES)
    .limit(1)
    .get();
  if (responses.empty) throw new DomainError(ERROR_CODE.USER_UNAVAILABLE);
}

/** Returns the conversation fields that name the vacancy; none when the worker may not see it. */
async function readVacancyContext({ db }, { employerId, workerId, vacancyId }) {
  const vacancy = await readDocument(db.collection(COLLECTION.VACANCIES).doc(vacancyId));
  if (vacancy?.employerId === employerId) {
    if (vacancy.hidden || vacancy.status === VACANCY_STATUS.DRAFT) return null;
    return { vacancyId, vacancyTitle: vacancy.title, cityId: vacancy.cityId };
  }

  // A response outlives its deleted vacancy.
  const responseId = getResponseId({ vacancyId, workerId });
  const response = await readDocument(db.collection(COLLECTION.RESPONSES).doc(responseId));
  if (response?.employerId !== employerId) throw new DomainError(ERROR_CODE.FORBIDDEN);
  return { vacancyId, vacancyTitle: response.vacancyTitle };
}

function buildNewConversation({ employer, workerId, createdAt }) {
  return {
    employerId: employer.id,
    workerId,
    participantIds: [employer.id, workerId],
    visibleTo: [employer.id],
    cityId: employer.cityId,
    vacancyId: null,
    vacancyTitle: null,
    lastMessage: null,
    lastMessageAt: null,
    unreadCounts: { [employer.id]: 0, [workerId]: 0 },
    unreadBy: [],
    createdAt,
    updatedAt: createdAt,
  };
}

/**
 * Checks that `employer` may talk to the worker, and prepares the creation of their conversation
 * or the change of its vacancy. Only a creation counts towards the hourly limit.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {FirebaseFirestore.Transaction} transaction
 * @param {{employer: object, workerId: string, vacancyId?: string | null}} request
 * @returns {Promise<{conversation: object, writeConversation: () => void}>} Call
 *   `writeConversation` after the transaction's last read.
 */
export async function prepareConversation(context, transaction, { employer, workerId, vacancyId }) {
  if (workerId === employer.id) throw new DomainError(ERROR_CODE.FORBIDDEN);
  await assertContactAllowed(context, employer.id, workerId);

  const ids = { employerId: employer.id, workerId };
  const vacancyContext = vacancyId
    ? await readVacancyContext(context, { ...ids, vacancyId })
    : null;
  const reference = getConversationReference(context.db, getConversationId(ids));
  const stored = await readDocument(reference, transaction);
  if (stored) {
    return {
      conversation: { ...stored, ...vacancyContext },
      writeConversation() {
        if (vacancyContext) transaction.update(reference, vacancyContext);
      },
    };
  }

  await assertWorkerReachable(context, ids);
  const recordUse = await checkRateLimit(context, transaction, {
    ...CONVERSATION_RATE_LIMIT,
    action: 'conversation',
    subjectId: employer.id,
    errorCode: ERROR_CODE.CONVERSATION_LIMIT,
  });
  const createdAt = new Date(context.clock.now());
  const fields = { ...buildNewConversation({ employer, workerId, createdAt }), ...vacancyContext };
  return {
    conversation: { ...fields, id: reference.id },
    writeConversation() {
      recordUse();
      transaction.create(reference, fields);
    },
  };
}
