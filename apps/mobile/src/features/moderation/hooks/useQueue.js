import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { usePagedQuery } from '@podmoga/mobile/core/query/index.js';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { countQueueItems, readQueueItem, readQueuePage } from '../services/queueService.js';
import { readCaseReports } from '../services/reportService.js';

export { QUEUE } from '../services/queueService.js';

/** Prefix of the queries that a decision makes stale. */
export const QUEUE_QUERY_KEY = ['moderationQueue'];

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
