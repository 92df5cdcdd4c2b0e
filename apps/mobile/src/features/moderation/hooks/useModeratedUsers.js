import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { usePagedQuery } from '@podmoga/mobile/core/query/index.js';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  readUser,
  readUserPage,
  setModeratorRole,
  setUserBlocked,
} from '../services/userService.js';
import { AUDIT_LOG_QUERY_KEY } from './useAuditLog.js';

const USERS_QUERY_KEY = ['moderatedUsers'];

/**
 * @param {string} userId
 * @returns {import('@tanstack/react-query').UseQueryResult} `null` data for a deleted account.
 */
export function useModeratedUser(userId) {
  const firebase = useFirebase();
  return useQuery({
    queryKey: [...USERS_QUERY_KEY, 'id', userId],
    queryFn: () => readUser(firebase, userId),
  });
}

/**
 * @param {{kind: string, value: string} | null} contact Finds its account; `null` lists blocked ones.
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult}
 */
export function useModeratedUsers(contact) {
  const firebase = useFirebase();
  const readItems = (cursor) => readUserPage(firebase, contact, cursor);
  return usePagedQuery([...USERS_QUERY_KEY, 'contact', contact], readItems);
}

function useUserMutation(changeUser) {
  const firebase = useFirebase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (change) => changeUser(firebase, change),
    onSuccess: (_result, { userId }) =>
      Promise.all(
        [USERS_QUERY_KEY, AUDIT_LOG_QUERY_KEY, ['publicUser', userId]].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      ),
  });
}

/**
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes `{userId, blocked}`.
 */
export function useSetUserBlocked() {
  return useUserMutation(setUserBlocked);
}

/**
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes `{userId, isModerator}`.
 */
export function useSetModeratorRole() {
  return useUserMutation(setModeratorRole);
}
