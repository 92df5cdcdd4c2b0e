import { INTERVIEW_DURATION_MS } from '@podmoga/domain';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useCurrentTime } from '@podmoga/mobile/core/hooks/index.js';
import { useLiveList } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useState } from 'react';
import { subscribeToInterviews } from '../services/interviewService.js';

/**
 * The accepted interviews that have not ended, soonest first. The first page is stored, so that
 * the place can be read offline on the way.
 * @returns {{query: object, interviews: import('@podmoga/domain').Interview[]}}
 */
export function useUpcomingInterviews() {
  const firebase = useFirebase();
  const { userId } = useSession();
  const earliestStartMs = useCurrentTime() - INTERVIEW_DURATION_MS;
  const [fromMs] = useState(earliestStartMs);
  const query = useLiveList({
    queryKey: ['interviews'],
    subscribe: ({ itemLimit }, onData, onError) =>
      subscribeToInterviews(firebase, { userId, fromMs, itemLimit }, onData, onError),
  });
  const interviews = (query.data ?? []).filter(({ inviteAt }) => inviteAt > earliestStartMs);
  return { query, interviews };
}
