import {
  ACTIVE_VACANCY_STATUSES,
  COLLECTION,
  getOtherParticipantId,
  INVITATION_STATUS,
  isResponsePending,
  NOTIFICATION_KIND,
} from '@podmoga/domain';
import { forEachPage } from '@podmoga/functions/core/documents.js';
import { buildThreadTarget } from '../chat/conversationDocuments.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { MY_RESPONSES_TARGET } from '../responses/notificationTargets.js';

function forEachMatch(query, handleDocument) {
  return forEachPage(query, (page) =>
    Promise.all(page.map((snapshot) => handleDocument({ ...snapshot.data(), id: snapshot.id }))),
  );
}

async function notifyWaitingApplicant(context, response) {
  const isVacancyActive = ACTIVE_VACANCY_STATUSES.includes(response.vacancyStatus);
  if (!isVacancyActive || !isResponsePending(response)) return;
  await notifyUser(context, {
    id: `employer_deleted_${response.employerId}`,
    userId: response.workerId,
    kind: NOTIFICATION_KIND.EMPLOYER_DELETED,
    target: MY_RESPONSES_TARGET,
  });
}

async function notifyInterviewPartner(context, interview, userId) {
  const inviteAt = interview.inviteAt.toMillis();
  if (inviteAt <= context.clock.now()) return;
  const recipientId = getOtherParticipantId(interview, userId);
  await notifyUser(context, {
    id: `invitation_${interview.id}_${INVITATION_STATUS.CANCELLED}`,
    userId: recipientId,
    kind: NOTIFICATION_KIND.INVITATION_STATUS_CHANGED,
    params: { inviteAt, cityId: interview.inviteCityId, status: INVITATION_STATUS.CANCELLED },
    target: buildThreadTarget({ ...interview, id: interview.conversationId }, recipientId),
  });
}

/**
 * Tells the workers who await a deleted employer's decision, and anyone who has an upcoming
 * interview with the deleted user. The notifications hold no `actorId` and no text of that user.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function notifyAffectedUsers(context, userId) {
  const { db } = context;
  await forEachMatch(
    db.collection(COLLECTION.RESPONSES).where('employerId', '==', userId),
    (response) => notifyWaitingApplicant(context, response),
  );
  await forEachMatch(
    db.collection(COLLECTION.INTERVIEWS).where('participantIds', 'array-contains', userId),
    (interview) => notifyInterviewPartner(context, interview, userId),
  );
}
