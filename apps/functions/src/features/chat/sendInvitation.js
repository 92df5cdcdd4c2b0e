import {
  COLLECTION,
  DomainError,
  ERROR_CODE,
  INVITATION_MAX_LEAD_MS,
  INVITATION_RATE_LIMIT,
  INVITATION_STATUS,
  MESSAGE_KIND,
  NOTIFICATION_KIND,
  RESPONSE_STATUS,
  ROLE,
  canSetResponseStatus,
  getInvitationTimeMs,
  getResponseId,
  sendInvitationSchema,
} from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { checkRateLimit } from '@podmoga/functions/core/rateLimits.js';
import { FieldValue } from 'firebase-admin/firestore';
import { notifyUser } from '../notifications/notifyUser.js';
import { buildThreadTarget, getMessageCollection } from './conversationDocuments.js';
import { prepareConversation } from './prepareConversation.js';

function assertUpcoming(inviteAtMs, nowMs) {
  if (inviteAtMs <= nowMs) throw new DomainError(ERROR_CODE.INVITATION_IN_PAST);
  if (inviteAtMs > nowMs + INVITATION_MAX_LEAD_MS) {
    throw new DomainError(ERROR_CODE.INVALID_INPUT, { field: 'date' });
  }
}

/** Returns the write that moves the worker's response to `invited`, where the table allows it. */
async function prepareResponseUpdate({ db, clock }, transaction, { vacancyId, workerId }) {
  if (!vacancyId) return () => {};
  const reference = db.collection(COLLECTION.RESPONSES).doc(getResponseId({ vacancyId, workerId }));
  const response = await readDocument(reference, transaction);
  const status = RESPONSE_STATUS.INVITED;
  return () => {
    if (response && canSetResponseStatus(response, status)) {
      transaction.update(reference, { status, updatedAt: new Date(clock.now()) });
    }
  };
}

async function storeInvitation(context, transaction, { input, employer }) {
  const { conversation, writeConversation } = await prepareConversation(context, transaction, {
    ...input,
    employer,
  });
  const reference = getMessageCollection(context.db, conversation.id).doc(input.clientId);
  const stored = await readDocument(reference, transaction);
  if (stored) {
    if (stored.kind !== MESSAGE_KIND.INVITATION) {
      throw new DomainError(ERROR_CODE.INVALID_INPUT, { field: 'clientId' });
    }
    return { conversation, inviteAt: stored.inviteAt.toMillis(), cityId: stored.inviteCityId };
  }

  const inviteAt = getInvitationTimeMs(input);
  assertUpcoming(inviteAt, context.clock.now());
  const recordUse = await checkRateLimit(context, transaction, {
    ...INVITATION_RATE_LIMIT,
    action: 'invitation',
    subjectId: employer.id,
  });
  const writeResponse = await prepareResponseUpdate(context, transaction, conversation);

  writeConversation();
  writeResponse();
  recordUse();
  transaction.create(reference, {
    senderId: employer.id,
    kind: MESSAGE_KIND.INVITATION,
    text: '',
    clientId: input.clientId,
    // Text messages take Firestore's time, and one clock must order the whole thread.
    sentAt: FieldValue.serverTimestamp(),
    readAt: null,
    hidden: false,
    hiddenReasons: [],
    inviteAt: new Date(inviteAt),
    invitePlace: input.place,
    inviteCityId: input.cityId,
    inviteStatus: INVITATION_STATUS.PENDING,
  });
  return { conversation, inviteAt, cityId: input.cityId };
}

/**
 * Posts an interview invitation, starting the conversation if needed, and returns
 * `{conversationId}`. A repeated `clientId` changes nothing.
 */
export const sendInvitation = defineCallable({
  role: ROLE.EMPLOYER,
  schema: sendInvitationSchema,
  async handler(context, { input, user }) {
    const { conversation, inviteAt, cityId } = await context.db.runTransaction((transaction) =>
      storeInvitation(context, transaction, { input, employer: user }),
    );
    await notifyUser(context, {
      id: `invitation_${conversation.id}_${input.clientId}`,
      userId: input.workerId,
      kind: NOTIFICATION_KIND.INVITATION_CREATED,
      actorId: user.id,
      params: { inviteAt, cityId },
      target: buildThreadTarget(conversation, input.workerId),
    });
    return { conversationId: conversation.id };
  },
});
