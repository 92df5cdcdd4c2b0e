import { getConversationId, getReviewAccess } from '@podmoga/domain';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveQuery } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { subscribeToConversationBetween } from '@podmoga/mobile/features/chat/services/conversationService.js';
import { useState } from 'react';
import { subscribeToReview } from '../services/reviewService.js';

/**
 * The user's review of a worker, and what they can do about it.
 * @param {string} workerId
 * @returns {{data?: {review: import('@podmoga/domain').Review | null, access: string}}} A query
 *   for `QueryBoundary`. `access` is a `REVIEW_ACCESS` value as of the time of mounting.
 */
export function useOwnReview(workerId) {
  const firebase = useFirebase();
  const { userId } = useSession();
  const [nowMs] = useState(Date.now);
  const parties = { employerId: userId, workerId };
  const conversationQuery = useLiveQuery({
    queryKey: ['conversation', getConversationId(parties)],
    subscribe: (onData, onError) =>
      subscribeToConversationBetween(firebase, parties, onData, onError),
    meta: { persist: true },
  });
  const reviewQuery = useLiveQuery({
    queryKey: ['reviews', 'own', workerId],
    subscribe: (onData, onError) =>
      subscribeToReview(firebase, { workerId, authorId: userId }, onData, onError),
    meta: { persist: true },
  });

  const pendingQuery = [reviewQuery, conversationQuery].find(({ data }) => data === undefined);
  if (pendingQuery) return pendingQuery;

  const review = reviewQuery.data;
  const access = getReviewAccess({ review, conversation: conversationQuery.data }, nowMs);
  return { data: { review, access } };
}
