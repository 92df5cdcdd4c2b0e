import { INTERVIEW_DURATION_MS } from '@podmoga/domain';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveQuery } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useState } from 'react';
import { subscribeToInterviews } from '../services/interviewService.js';
import { useCurrentTime } from './useCurrentTime.js';

/**
 * The soonest accepted interviews that have not ended. They are stored, so that the place can be
 * read offline on the way.
 * @param {number} itemLimit
 * @returns {{query: import('@tanstack/react-query').UseQueryResult, interviews: import('@podmoga/domain').Interview[]}}
 */
export function useUpcomingInterviews(itemLimit) {
  const firebase = useFirebase();
  const { userId } = useSession();
  const earliestStartMs = useCurrentTime() - INTERVIEW_DURATION_MS;
  const [fromMs] = useState(earliestStartMs);
  const query = useLiveQuery({
    queryKey: ['interviews', itemLimit],
    subscribe: (onData, onError) =>
      subscribeToInterviews(firebase, { userId, fromMs, itemLimit }, onData, onError),
    meta: { persist: true },
  });
  const interviews = (query.data ?? []).filter(({ inviteAt }) => inviteAt > earliestStartMs);
  return { query, interviews };
}
