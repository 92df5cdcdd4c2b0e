import { ROLE, startConversationSchema } from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { prepareConversation } from './prepareConversation.js';

/** Returns `{conversationId}` of the caller and a worker, creating the conversation if needed. */
export const startConversation = defineCallable({
  role: ROLE.EMPLOYER,
  schema: startConversationSchema,
  handler: (context, { input, user }) =>
    context.db.runTransaction(async (transaction) => {
      const { conversation, writeConversation } = await prepareConversation(context, transaction, {
        ...input,
        employer: user,
      });
      writeConversation();
      return { conversationId: conversation.id };
    }),
});
