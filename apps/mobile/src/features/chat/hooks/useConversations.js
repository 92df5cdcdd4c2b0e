import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveQuery } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useState } from 'react';
import {
  CONVERSATION_PAGE_SIZE,
  subscribeToConversations,
} from '../services/conversationService.js';

/**
 * The live inbox. A new message reorders it, so paging widens one listener instead of adding
 * cursors, between which a conversation could be lost or listed twice.
 * @returns {object} A query whose `data` is the conversations, with the paging fields of
 *   `useInfiniteQuery`.
 */
export function useConversations() {
  const firebase = useFirebase();
  const { userId } = useSession();
  const [paging, setPaging] = useState({ pageCount: 1, previousData: undefined });
  const { pageCount, previousData } = paging;
  const { data, error, isError, isFetching, isPaused, refetch } = useLiveQuery({
    queryKey: ['conversations', 'list', pageCount],
    subscribe: (onData, onError) =>
      subscribeToConversations(firebase, { userId, pageCount }, onData, onError),
    meta: { persist: pageCount === 1 },
  });

  const isAwaitingNextPage = data === undefined && pageCount > 1;
  return {
    data: data ?? previousData,
    error,
    isError,
    isFetching,
    isPaused,
    refetch,
    hasNextPage: data?.length === pageCount * CONVERSATION_PAGE_SIZE,
    isFetchingNextPage: isAwaitingNextPage && isFetching,
    isFetchNextPageError: isAwaitingNextPage && isError,
    fetchNextPage: () =>
      isAwaitingNextPage ? refetch() : setPaging({ pageCount: pageCount + 1, previousData: data }),
  };
}
