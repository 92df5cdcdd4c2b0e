import { DAY_MS } from '@podmoga/domain';
import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useBeforeSignOut, useSession } from '@podmoga/mobile/core/session/index.js';
import { useUserStorage } from '@podmoga/mobile/core/storage/index.js';
import { useQuery } from '@tanstack/react-query';
import { deleteDeviceToken, saveDeviceToken } from '../services/deviceTokenService.js';
import { usePushPermission } from './usePushPermission.js';

const INSTALLATION_ID_KEY = 'push/installationId';

/** Registers this device for pushes while they are permitted, and removes it at sign-out. */
export function useDeviceToken() {
  const firebase = useFirebase();
  const { pushGateway, system } = useAdapters();
  const { userId } = useSession();
  const storage = useUserStorage();
  const { permission, requestPermission } = usePushPermission();

  async function registerDevice() {
    // This shows no prompt. It creates the channel on Android 12, which grants without asking.
    await requestPermission();
    const installationId = (await storage.getItem(INSTALLATION_ID_KEY)) ?? system.createUuid();
    await storage.setItem(INSTALLATION_ID_KEY, installationId);
    await saveDeviceToken(firebase, { userId, installationId }, await pushGateway.register());
    return installationId;
  }

  // As a query, a failed registration is repeated on reconnect and on return to the foreground.
  useQuery({
    queryKey: ['deviceToken'],
    queryFn: registerDevice,
    enabled: permission?.granted === true,
    staleTime: DAY_MS,
  });

  useBeforeSignOut(async () => {
    const installationId = await storage.getItem(INSTALLATION_ID_KEY);
    if (!installationId) return;
    await Promise.all([
      pushGateway.unregister(),
      deleteDeviceToken(firebase, { userId, installationId }),
    ]);
  });
}
