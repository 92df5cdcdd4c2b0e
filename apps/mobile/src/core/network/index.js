import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

/**
 * @returns {boolean} Whether the device has a connection and Auth has restored the session.
 */
export function useIsOnline() {
  return useSyncExternalStore(subscribe, getIsOnline);
}
