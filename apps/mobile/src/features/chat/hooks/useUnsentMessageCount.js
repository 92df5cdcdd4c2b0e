import { useSyncExternalStore } from 'react';
import { DELIVERY_STATUS, useChatQueue } from './useChatQueue.js';

/**
 * @returns {number} Pending and failed messages, which a sign-out would erase.
 */
export function useUnsentMessageCount() {
  const queue = useChatQueue();
  const entries = useSyncExternalStore(queue.subscribe, queue.getEntries);
  return entries.filter(({ status }) => status !== DELIVERY_STATUS.SENT).length;
}
