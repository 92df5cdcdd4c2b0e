import {
  COLLECTION,
  INVITATION_STATUS,
  NOTIFICATION_KIND,
  getOtherParticipantId,
} from '@podmoga/domain';
import { forEachPage } from '@podmoga/functions/core/documents.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { buildThreadTarget, getMessageCollection } from './conversationDocuments.js';

async function cancelInterview(context, snapshot, userId) {
  const interview = snapshot.data();
  const { conversationId, messageId, inviteAt, inviteCityId } = interview;
  const recipientId = getOtherParticipantId(interview, userId);
  const status = INVITATION_STATUS.CANCELLED;

  // The notification goes first: after an interruption it is found only through the interview.
  await notifyUser(context, {
    id: `invitation_${snapshot.id}_${status}`,
    userId: recipientId,
    kind: NOTIFICATION_KIND.INVITATION_STATUS_CHANGED,
    params: { inviteAt: inviteAt.toMillis(), cityId: inviteCityId, status },
    target: buildThreadTarget({ ...interview, id: conversationId }, recipientId),
  });
  const invitationReference = getMessageCollection(context.db, conversationId).doc(messageId);
  const batch = context.db.batch();
  batch.update(invitationReference, { inviteStatus: status });
  batch.delete(snapshot.ref);
  await batch.commit();
}

/**
 * Cancels the upcoming interviews of a blocked or deleted user, and tells the other parties without
 * naming that user.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {string} userId
 * @returns {Promise<void>}
 */
export function cancelUpcomingInterviews(context, userId) {
  const query = context.db
    .collection(COLLECTION.INTERVIEWS)
    .where('participantIds', 'array-contains', userId)
    .where('inviteAt', '>', new Date(context.clock.now()));
  return forEachPage(query, (page) =>
    Promise.all(page.map((snapshot) => cancelInterview(context, snapshot, userId))),
  );
}
