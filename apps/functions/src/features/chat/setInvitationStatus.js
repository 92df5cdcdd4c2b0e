import {
  DomainError,
  ERROR_CODE,
  INVITATION_STATUS,
  MESSAGE_KIND,
  NOTIFICATION_KIND,
  canTransitionInvitation,
  getOtherParticipantId,
  getParticipantRole,
  setInvitationStatusSchema,
} from '@podmoga/domain';
import { assertContactAllowed } from '@podmoga/functions/core/contactPermission.js';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { notifyUser } from '../notifications/notifyUser.js';
import {
  buildThreadTarget,
  getInterviewReference,
  getMessageCollection,
  readOwnConversation,
} from './conversationDocuments.js';

function buildInterview(conversation, invitation) {
  return {
    employerId: conversation.employerId,
    workerId: conversation.workerId,
    participantIds: conversation.participantIds,
    conversationId: conversation.id,
    messageId: invitation.id,
    inviteAt: invitation.inviteAt,
    invitePlace: invitation.invitePlace,
    inviteCityId: invitation.inviteCityId,
  };
}

async function storeStatus({ db, clock }, transaction, { conversation, messageId, status, role }) {
  const reference = getMessageCollection(db, conversation.id).doc(messageId);
  const invitation = await readDocument(reference, transaction);
  if (invitation?.kind !== MESSAGE_KIND.INVITATION) throw new DomainError(ERROR_CODE.NOT_FOUND);
  if (invitation.inviteStatus === status) return invitation;

  if (!canTransitionInvitation({ from: invitation.inviteStatus, to: status, role })) {
    throw new DomainError(ERROR_CODE.INVALID_TRANSITION);
  }
  if (invitation.inviteAt.toMillis() <= clock.now()) {
    throw new DomainError(ERROR_CODE.INVITATION_IN_PAST);
  }

  const interviewReference = getInterviewReference(db, {
    conversationId: conversation.id,
    messageId,
  });
  if (status === INVITATION_STATUS.ACCEPTED) {
    if (invitation.hidden) throw new DomainError(ERROR_CODE.CONTENT_HIDDEN);
    transaction.set(interviewReference, buildInterview(conversation, invitation));
  } else {
    transaction.delete(interviewReference);
  }
  transaction.update(reference, { inviteStatus: status });
  return invitation;
}

/**
 * Accepts, declines or cancels an invitation before its time, and keeps `interviews` in step.
 * Repeating a change succeeds and changes nothing.
 */
export const setInvitationStatus = defineCallable({
  schema: setInvitationStatusSchema,
  async handler(context, { input: { conversationId, messageId, status }, user }) {
    const conversation = await readOwnConversation(context.db, { conversationId, userId: user.id });
    const role = getParticipantRole(conversation, user.id);
    if (!canTransitionInvitation({ from: INVITATION_STATUS.PENDING, to: status, role })) {
      throw new DomainError(ERROR_CODE.FORBIDDEN);
    }

    // A user can still withdraw from a meeting with someone whom they have blocked.
    const recipientId = getOtherParticipantId(conversation, user.id);
    if (status === INVITATION_STATUS.ACCEPTED) {
      await assertContactAllowed(context, user.id, recipientId);
    }

    const invitation = await context.db.runTransaction((transaction) =>
      storeStatus(context, transaction, { conversation, messageId, status, role }),
    );
    await notifyUser(context, {
      id: `invitation_${conversationId}_${messageId}_${status}`,
      userId: recipientId,
      kind: NOTIFICATION_KIND.INVITATION_STATUS_CHANGED,
      actorId: user.id,
      params: { inviteAt: invitation.inviteAt.toMillis(), cityId: invitation.inviteCityId, status },
      target: buildThreadTarget(conversation, recipientId),
    });
  },
});
