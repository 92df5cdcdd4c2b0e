import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/**
 * Reports connectivity and returns to the foreground to react-query, which refetches on both.
 * @param {import('../adapters/types.js').NetworkAdapter} network
 */
export function useDeviceEvents(network) {
  useEffect(() => {
    onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state === 'active'),
      );
      return () => subscription.remove();
    });
  }, [network]);
}
