import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveQuery } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useMemo, useState } from 'react';
import { buildThreadItems } from '../services/buildThreadItems.js';
import { MESSAGE_PAGE_SIZE, subscribeToUpcomingInvitations } from '../services/messageService.js';
import { useQueueEntries } from './useChatQueue.js';
import { useMessageHistory } from './useMessageHistory.js';

/** Keeps an invitation current after it has left the live page. */
function useUpcomingInvitations(conversationId, { enabled }) {
  const firebase = useFirebase();
  const [fromMs] = useState(Date.now);
  const { data } = useLiveQuery({
    queryKey: ['messages', conversationId, 'invitations', fromMs],
    subscribe: (onData, onError) =>
      subscribeToUpcomingInvitations(firebase, { conversationId, fromMs }, onData, onError),
    enabled,
    gcTime: 0,
  });
  return enabled ? data : undefined;
}

/**
 * @typedef {object} Thread
 * @property {import('../services/buildThreadItems.js').ThreadItem[]} items Newest first.
 * @property {import('@tanstack/react-query').UseQueryResult} latestQuery
 * @property {boolean} hasOlder
 * @property {{load: () => void, isLoading: boolean, error: Error | null}} olderPage
 */

/**
 * @param {string} conversationId
 * @returns {Thread}
 */
export function useThread(conversationId) {
  const { userId } = useSession();
  const { latestQuery, history, olderPage } = useMessageHistory(conversationId);
  const entries = useQueueEntries(conversationId);
  const invitations = useUpcomingInvitations(conversationId, {
    enabled: history?.messages.length > MESSAGE_PAGE_SIZE,
  });
  const snapshotAt = latestQuery.dataUpdatedAt;

  const items = useMemo(
    () =>
      buildThreadItems({
        messages: history?.messages ?? [],
        invitations: invitations ?? [],
        snapshotAt,
        entries,
        userId,
      }),
    [history, invitations, snapshotAt, entries, userId],
  );
  return { items, latestQuery, hasOlder: history?.hasOlder ?? false, olderPage };
}
