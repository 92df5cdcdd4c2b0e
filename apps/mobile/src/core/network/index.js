import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

/**
 * @returns {boolean} Whether the network adapter reports a connection.
 */
export function useIsOnline() {
  return useSyncExternalStore(subscribe, getIsOnline);
}
