import { getOtherParticipantId, markConversationReadSchema } from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { forEachPage } from '@podmoga/functions/core/documents.js';
import { createUnreadQuery, readOwnConversation } from './conversationDocuments.js';
import { refreshConversationSummary } from './refreshConversationSummary.js';

/** Sets `readAt` on every message that the caller has received in a conversation. */
export const markConversationRead = defineCallable({
  schema: markConversationReadSchema,
  async handler(context, { input: { conversationId }, user }) {
    const { db, clock } = context;
    const conversation = await readOwnConversation(db, { conversationId, userId: user.id });
    const senderId = getOtherParticipantId(conversation, user.id);
    const readAt = new Date(clock.now());

    await forEachPage(createUnreadQuery(db, { conversationId, senderId }), (messages) => {
      const batch = db.batch();
      for (const message of messages) batch.update(message.ref, { readAt });
      return batch.commit();
    });
    await refreshConversationSummary(context, conversationId);
  },
});
