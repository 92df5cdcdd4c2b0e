import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveQuery } from '@podmoga/mobile/core/query/index.js';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { readCoverMessage, subscribeToConversation } from '../services/conversationService.js';

/**
 * Starts from the inbox's copy, so that a thread opens at once and offline.
 * @param {string} conversationId
 * @returns {import('@tanstack/react-query').UseQueryResult} `data` is `null` when unavailable.
 */
export function useConversation(conversationId) {
  const firebase = useFirebase();
  const queryClient = useQueryClient();
  return useLiveQuery({
    queryKey: ['conversation', conversationId],
    subscribe: (onData, onError) =>
      subscribeToConversation(firebase, conversationId, onData, onError),
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey: ['conversations', 'list'] })
        .flatMap(([, conversations]) => conversations ?? [])
        .find(({ id }) => id === conversationId),
    meta: { persist: true },
  });
}

/**
 * @param {{vacancyId: string, workerId: string}} ids
 * @returns {string | undefined} The text of the worker's response to the vacancy.
 */
export function useCoverMessage({ vacancyId, workerId }) {
  const firebase = useFirebase();
  const { data } = useQuery({
    queryKey: ['coverMessage', vacancyId, workerId],
    queryFn: () => readCoverMessage(firebase, { vacancyId, workerId }),
    meta: { persist: true },
  });
  return data;
}
