import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { usePagedQuery } from '@podmoga/mobile/core/query/index.js';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { countQueueItems, readQueueItem, readQueuePage } from '../services/queueService.js';
import { readCaseReports, readCurrentContent } from '../services/reportService.js';

export { MAX_QUEUE_COUNT, QUEUE } from '../services/queueService.js';

const QUEUE_QUERY_KEY = ['moderationQueue'];

/**
 * A queue reloads only while its screen is in front, so a run of decisions rereads no page.
 * @param {string} queue A `QUEUE` value.
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult}
 */
export function useQueue(queue) {
  const firebase = useFirebase();
  const readItems = (cursor) => readQueuePage(firebase, queue, cursor);
  return usePagedQuery([...QUEUE_QUERY_KEY, queue], readItems, { enabled: useIsFocused() });
}

/**
 * @param {string} queue A `QUEUE` value.
 * @returns {import('@tanstack/react-query').UseQueryResult}
 */
export function useQueueCount(queue) {
  const firebase = useFirebase();
  return useQuery({
    queryKey: [...QUEUE_QUERY_KEY, 'count', queue],
    queryFn: () => countQueueItems(firebase, queue),
    enabled: useIsFocused(),
  });
}

/**
 * @param {string} queue A `QUEUE` value.
 * @returns {(itemId: string) => void} Takes a decided item out of the loaded pages at once, and
 *   marks every list and count stale.
 */
export function useRemoveQueueItem(queue) {
  const queryClient = useQueryClient();
  return function removeQueueItem(itemId) {
    const removeItem = (page) => ({ ...page, items: page.items.filter(({ id }) => id !== itemId) });
    queryClient.setQueryData(
      [...QUEUE_QUERY_KEY, queue],
      (data) => data && { ...data, pages: data.pages.map(removeItem) },
    );
    // Reloading now would count the queue twice, since the next screen counts it when it opens.
    queryClient.invalidateQueries({ queryKey: QUEUE_QUERY_KEY, refetchType: 'none' });
  };
}

/**
 * An item as it was when its screen opened, so that it cannot change under the moderator's finger.
 * @param {string} queue A `QUEUE` value.
 * @param {string} itemId
 * @returns {import('@tanstack/react-query').UseQueryResult}
 */
export function useQueueItem(queue, itemId) {
  const firebase = useFirebase();
  return useQuery({
    queryKey: ['moderationItem', itemId],
    queryFn: () => readQueueItem(firebase, queue, itemId),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/**
 * @param {import('@podmoga/domain').ModerationCase} moderationCase
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult} Its reports, newest first.
 */
export function useCaseReports({ id, version }) {
  const firebase = useFirebase();
  const readItems = (cursor) => readCaseReports(firebase, id, cursor);
  return usePagedQuery(['caseReports', id, version], readItems, { gcTime: 0 });
}

/**
 * @param {string} caseId
 * @returns {import('@tanstack/react-query').UseQueryResult} The result of `readCurrentContent`.
 */
export function useCurrentContent(caseId) {
  const firebase = useFirebase();
  return useQuery({
    queryKey: ['currentContent', caseId],
    queryFn: () => readCurrentContent(firebase, caseId),
    gcTime: 0,
  });
}
