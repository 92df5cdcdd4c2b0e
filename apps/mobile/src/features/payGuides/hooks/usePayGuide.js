import { HOUR_MS } from '@podmoga/domain';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useQuery } from '@tanstack/react-query';

import { readPayGuide } from '../services/payGuideService.js';

const PAY_GUIDE_STALE_TIME_MS = 6 * HOUR_MS;

/**
 * Reads one guide, once every part of `key` is chosen.
 * @param {Partial<import('@podmoga/domain').PayGuideKey>} key
 * @returns {import('@podmoga/domain').PayGuide | null}
 */
export function usePayGuide(key) {
  const firebase = useFirebase();
  const { data } = useQuery({
    queryKey: ['payGuide', key],
    queryFn: () => readPayGuide(firebase, key),
    enabled: Object.values(key).every(Boolean),
    staleTime: PAY_GUIDE_STALE_TIME_MS,
  });
  return data ?? null;
}
