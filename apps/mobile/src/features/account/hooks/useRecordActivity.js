import { HOUR_MS } from '@podmoga/domain';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useQuery } from '@tanstack/react-query';
import { recordActivity } from '../services/accountService.js';

/** Reports activity on launch, and on a return to the app after an hour or more. */
export function useRecordActivity() {
  const firebase = useFirebase();
  // A query, because react-query already reruns one on focus and on reconnect.
  useQuery({
    queryKey: ['activity'],
    queryFn: () => recordActivity(firebase),
    staleTime: HOUR_MS,
  });
}
