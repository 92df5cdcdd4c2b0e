import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveQuery } from '@podmoga/mobile/core/query/index.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  appendOlderPage,
  getOldestMessageId,
  mergeLatestPage,
} from '../services/messageHistory.js';
import { readOlderMessages, subscribeToLatestMessages } from '../services/messageService.js';

/**
 * The live, stored newest page of a thread, followed by the older pages loaded on this visit.
 * @param {string} conversationId
 * @returns {{
 *   latestQuery: import('@tanstack/react-query').UseQueryResult,
 *   history: import('../services/messageHistory.js').MessageHistory | undefined,
 *   olderPage: {load: () => void, isLoading: boolean, error: Error | null}
 * }}
 */
export function useMessageHistory(conversationId) {
  const firebase = useFirebase();
  const latestQuery = useLiveQuery({
    queryKey: ['messages', conversationId, 'latest'],
    subscribe: (onData, onError) =>
      subscribeToLatestMessages(firebase, conversationId, onData, onError),
    meta: { persist: true },
  });

  const [history, setHistory] = useState(latestQuery.data);
  const [mergedPage, setMergedPage] = useState(latestQuery.data);
  if (latestQuery.data && latestQuery.data !== mergedPage) {
    setMergedPage(latestQuery.data);
    setHistory((current) => mergeLatestPage(current, latestQuery.data));
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: (beforeId) => readOlderMessages(firebase, { conversationId, beforeId }),
    onSuccess: (page, beforeId) =>
      setHistory((current) => appendOlderPage(current, page, beforeId)),
  });

  function loadOlderPage() {
    if (history?.hasOlder && !isPending) mutate(getOldestMessageId(history));
  }

  return { latestQuery, history, olderPage: { load: loadOlderPage, isLoading: isPending, error } };
}
