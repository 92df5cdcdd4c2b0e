import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveQuery } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { subscribeToPublicUser } from '../services/accountService.js';

/**
 * Follows the user's own badge, which a trigger derives shortly after each change.
 * @returns {import('@podmoga/mobile/core/session/usePublicUsers.js').PublicUser | null | undefined}
 */
export function useOwnPublicUser() {
  const firebase = useFirebase();
  const { userId } = useSession();
  const { data } = useLiveQuery({
    queryKey: ['publicUser', userId],
    subscribe: (onData, onError) => subscribeToPublicUser(firebase, userId, onData, onError),
    meta: { persist: true },
  });
  return data;
}
