import { DAY_MS, DomainError, ERROR_CODE } from '@podmoga/domain';
import { MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import { isRetryableError } from '../errors/index.js';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

function assertOnline() {
  if (!onlineManager.isOnline()) throw new DomainError(ERROR_CODE.NETWORK);
}

/**
 * Offline, queries pause and keep their data, and mutations fail at once with `NETWORK`.
 * @returns {QueryClient}
 */
export function createQueryClient() {
  return new QueryClient({
    mutationCache: new MutationCache({ onMutate: assertOnline }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Garbage collection also removes a query from the persisted cache.
        gcTime: DAY_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryableError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
