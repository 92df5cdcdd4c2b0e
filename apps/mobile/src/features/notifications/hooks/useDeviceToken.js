import { DAY_MS } from '@podmoga/domain';
import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useBeforeSignOut, useSession } from '@podmoga/mobile/core/session/index.js';
import { useQuery } from '@tanstack/react-query';
import { deleteDeviceToken, saveDeviceToken } from '../services/deviceTokenService.js';
import { useDeviceId } from './useDeviceId.js';
import { usePushPermission } from './usePushPermission.js';

/** Stores this device's push token while pushes are permitted, and deletes it at sign-out. */
export function useDeviceToken() {
  const firebase = useFirebase();
  const { pushGateway } = useAdapters();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const { findDeviceId, getOrCreateDeviceId } = useDeviceId();
  const { permission, requestPermission } = usePushPermission();

  async function registerDevice() {
    // The permission is granted, so this shows no prompt. It creates the Android channel.
    await requestPermission();
    const deviceId = await getOrCreateDeviceId();
    await saveDeviceToken(firebase, { ...(await pushGateway.register()), deviceId, userId });
    return deviceId;
  }

  // As a query, a failed registration is repeated on reconnect and on return to the foreground.
  useQuery({
    queryKey: ['deviceToken'],
    queryFn: registerDevice,
    enabled: permission?.granted === true,
    staleTime: DAY_MS,
  });

  // Offline the document remains, until the gateway rejects its invalidated token.
  useBeforeSignOut(async () => {
    const deviceId = await findDeviceId();
    if (deviceId && isOnline) await deleteDeviceToken(firebase, deviceId);
  });
}
