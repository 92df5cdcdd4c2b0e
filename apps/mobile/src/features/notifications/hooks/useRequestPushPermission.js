import { useStoredState } from '@podmoga/mobile/core/storage/index.js';
import { usePushPermission } from './usePushPermission.js';

/**
 * @returns {() => void} Asks for the notification permission, once per account on a device. Call
 *   it after an action whose answer arrives later, such as a response or a message.
 */
export function useRequestPushPermission() {
  const { permission, requestPermission } = usePushPermission();
  const [hasAsked, setHasAsked] = useStoredState('push/hasAsked', false);

  return () => {
    if (hasAsked || permission?.granted) return;
    setHasAsked(true);
    requestPermission();
  };
}
