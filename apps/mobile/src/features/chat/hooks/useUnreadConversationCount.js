import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveQuery } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { subscribeToUnreadConversationCount } from '../services/conversationService.js';

/**
 * @returns {number} Conversations with unread messages; 10 stands for 10 or more.
 */
export function useUnreadConversationCount() {
  const firebase = useFirebase();
  const { userId } = useSession();
  const { data } = useLiveQuery({
    queryKey: ['conversations', 'unreadCount'],
    subscribe: (onData, onError) =>
      subscribeToUnreadConversationCount(firebase, userId, onData, onError),
    meta: { persist: true },
  });
  return data ?? 0;
}
