import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useUserStorage } from '@podmoga/mobile/core/storage/index.js';

const STORAGE_KEY = 'push/deviceId';

/**
 * The id of this device's `deviceTokens` document and of its Android notification channel. It is
 * erased at sign-out, so no sign-in reuses a muted channel.
 * @returns {{findDeviceId: () => Promise<string | null>, getOrCreateDeviceId: () => Promise<string>}}
 */
export function useDeviceId() {
  const { system } = useAdapters();
  const { userId } = useSession();
  const storage = useUserStorage();
  const findDeviceId = () => storage.getItem(STORAGE_KEY);

  async function getOrCreateDeviceId() {
    const deviceId = (await findDeviceId()) ?? `${userId}_${system.createUuid()}`;
    await storage.setItem(STORAGE_KEY, deviceId);
    return deviceId;
  }

  return { findDeviceId, getOrCreateDeviceId };
}
