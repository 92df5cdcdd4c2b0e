import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useQuery } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 5;

/**
 * Stops the previous account's pushes while nobody is signed in. The first attempt also runs
 * offline, where it only mutes them. A failure is repeated on reconnect, on return to the
 * foreground and at the next launch.
 */
export function useUnregisterSignedOutDevice() {
  const { pushGateway } = useAdapters();
  const { userId } = useSession();

  async function unregisterDevice() {
    await pushGateway.unregister();
    return true;
  }

  useQuery({
    queryKey: ['deviceUnregistered'],
    queryFn: unregisterDevice,
    enabled: userId === null,
    networkMode: 'offlineFirst',
    retry: MAX_RETRY_COUNT,
    staleTime: Infinity,
  });
}
