import {
  COLLECTION,
  MESSAGE_KIND,
  NOTIFICATION_KIND,
  getMessagePreview,
  getOtherParticipantId,
} from '@podmoga/domain';
import { defineTrigger } from '@podmoga/functions/core/definitions.js';
import { hasChangedFields, readDocument } from '@podmoga/functions/core/documents.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { buildThreadTarget, getMessageCollection } from './conversationDocuments.js';
import { enforceMessageRateLimit } from './enforceMessageRateLimit.js';
import { refreshConversationSummary } from './refreshConversationSummary.js';

/** `readAt` is absent because `markConversationRead` refreshes once for all of its messages. */
const SUMMARY_SOURCE_FIELDS = ['sentAt', 'text', 'hidden'];

async function notifyRecipient(context, conversation, messageId) {
  const reference = getMessageCollection(context.db, conversation.id).doc(messageId);
  const message = await readDocument(reference);
  if (message?.kind !== MESSAGE_KIND.TEXT || message.hidden || message.readAt) return;

  const recipientId = getOtherParticipantId(conversation, message.senderId);
  await notifyUser(context, {
    id: `message_${conversation.id}_${messageId}`,
    userId: recipientId,
    kind: NOTIFICATION_KIND.MESSAGE,
    actorId: message.senderId,
    params: { text: getMessagePreview(message.text) },
    target: buildThreadTarget(conversation, recipientId),
  });
}

/**
 * Brings a new or changed message to the inbox. A new one also counts towards its sender's rate
 * limit and notifies the recipient.
 */
export const publishMessageChange = defineTrigger({
  document: `${COLLECTION.CONVERSATIONS}/{conversationId}/${COLLECTION.MESSAGES}/{messageId}`,
  async handler(context, { params, before, after }) {
    if (!hasChangedFields(before, after, SUMMARY_SOURCE_FIELDS)) return;
    const [conversation] = await Promise.all([
      refreshConversationSummary(context, params.conversationId),
      after && !before && enforceMessageRateLimit(context, after),
    ]);
    if (conversation && !before) await notifyRecipient(context, conversation, params.messageId);
  },
});
