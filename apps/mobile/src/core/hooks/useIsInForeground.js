import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => focusManager.subscribe(listener);
const getIsFocused = () => focusManager.isFocused();

/**
 * @returns {boolean} Whether the app is on screen.
 */
export function useIsInForeground() {
  return useSyncExternalStore(subscribe, getIsFocused);
}
