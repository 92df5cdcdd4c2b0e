import { createContext, use, useMemo, useSyncExternalStore } from 'react';

export { DELIVERY_STATUS } from '../services/queueStore.js';

/** Holds the signed-in user's `ChatQueue`. */
export const ChatQueueContext = createContext(null);

/**
 * @returns {import('../services/createChatQueue.js').ChatQueue}
 */
export function useChatQueue() {
  return use(ChatQueueContext);
}

/**
 * @param {string} conversationId
 * @returns {import('../services/queueStore.js').QueueEntry[]} In sending order.
 */
export function useQueueEntries(conversationId) {
  const queue = useChatQueue();
  const entries = useSyncExternalStore(queue.subscribe, queue.getEntries);
  return useMemo(
    () => entries.filter((entry) => entry.conversationId === conversationId),
    [entries, conversationId],
  );
}
