import { LIMITS, messageTextSchema } from '@podmoga/domain';
import { useToast } from '@podmoga/mobile/core/components/index.js';
import { useStoredState } from '@podmoga/mobile/core/storage/index.js';
import { useRequestPushPermission } from '@podmoga/mobile/features/notifications/hooks/useRequestPushPermission.js';
import { useChatQueue } from './useChatQueue.js';

/**
 * The text being typed in a conversation, kept across visits and restarts.
 * @param {string} conversationId
 * @returns {{text: string, setText: (text: string) => void, excessLength: number, canSend: boolean, sendDraft: () => Promise<void>}}
 */
export function useMessageDraft(conversationId) {
  const queue = useChatQueue();
  const toast = useToast();
  const requestPushPermission = useRequestPushPermission();
  const [text, setText] = useStoredState(
    `chatDraft/${conversationId}`,
    '',
    (value) => typeof value === 'string',
  );

  async function sendDraft() {
    setText('');
    try {
      await queue.enqueueMessage({ conversationId, text });
      requestPushPermission();
    } catch (error) {
      setText((typedText) => text + typedText);
      toast.showError(error);
    }
  }

  return {
    text,
    setText,
    excessLength: Math.max(0, text.trim().length - LIMITS.MESSAGE_MAX_LENGTH),
    canSend: messageTextSchema.isValidSync(text),
    sendDraft,
  };
}
