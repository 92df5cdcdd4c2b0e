import { useUserStorage } from '@podmoga/mobile/core/storage/index.js';
import { usePushPermission } from './usePushPermission.js';

const STORAGE_KEY = 'push/hasAsked';

/**
 * @returns {() => Promise<void>} Asks for the notification permission, once per account on a device. Call
 *   it after an action whose answer arrives later, such as a response or a message.
 */
export function useRequestPushPermission() {
  const { permission, requestPermission } = usePushPermission();
  const storage = useUserStorage();

  return async function requestPushPermission() {
    if (permission?.granted || (await storage.getItem(STORAGE_KEY))) return;
    await storage.setItem(STORAGE_KEY, true);
    await requestPermission();
  };
}
