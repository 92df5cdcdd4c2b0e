import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveQuery } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { subscribeToBlockedUserIds } from '../services/blockingService.js';

/**
 * The user's block list, newest first, available offline. All callers share one listener.
 * @returns {import('@tanstack/react-query').UseQueryResult<string[]>}
 */
export function useBlockedUserIds() {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: ['blockedUserIds'],
    subscribe: (onData, onError) => subscribeToBlockedUserIds(firebase, userId, onData, onError),
    meta: { persist: true },
  });
}
