import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveList } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { subscribeToConversations } from '../services/conversationService.js';

/**
 * @returns {object} The `useLiveList` result of the user's conversations, most recent first.
 */
export function useConversations() {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useLiveList({
    queryKey: ['conversations', 'list'],
    subscribe: ({ itemLimit }, onData, onError) =>
      subscribeToConversations(firebase, { userId, itemLimit }, onData, onError),
  });
}
