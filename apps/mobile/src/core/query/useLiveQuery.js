import { hashKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { withTimeout } from '../firebase/index.js';
import { useLatch } from '../hooks/useLatch.js';
import { useIsOnline } from '../network/index.js';

/** @typedef {(onData: (data: any) => void, onError: (error: Error) => void) => () => void} Subscribe */

async function readCurrentValue(subscribe, signal) {
  let unsubscribe;
  let latestValue;
  const firstValue = new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The live query was cancelled')));
    unsubscribe = subscribe((value) => {
      latestValue = value;
      resolve();
    }, reject);
  });
  try {
    await withTimeout(firstValue);
    return latestValue;
  } finally {
    unsubscribe?.();
  }
}

/**
 * `useQuery` whose data follows a listener while the component is mounted. The query function
 * awaits the listener's first value, which gives the usual pending, paused and error states;
 * Firestore shares identical listeners, so it costs no extra read.
 * @param {{queryKey: unknown[], subscribe: Subscribe, enabled?: boolean} & object} options Also
 *   any `useQuery` option. The listener restarts when `queryKey` or `enabled` changes.
 * @returns {import('@tanstack/react-query').UseQueryResult}
 */
export function useLiveQuery({ queryKey, subscribe, enabled = true, ...options }) {
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);

  const startListener = useEffectEvent(() =>
    subscribe(
      (data) => queryClient.setQueryData(queryKey, data),
      () => queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false }),
    ),
  );
  // A listener needs the restored session to start, and then reconnects by itself.
  const canListen = useLatch(useIsOnline()) && enabled;
  useEffect(() => (canListen ? startListener() : undefined), [canListen, queryHash]);

  return useQuery({
    ...options,
    queryKey,
    enabled,
    queryFn: ({ signal }) => readCurrentValue(subscribe, signal),
    staleTime: Infinity,
  });
}
