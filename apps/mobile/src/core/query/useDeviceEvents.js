import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** No request can be authorized until Auth has restored the session, so that counts as offline. */
function subscribeToOnlineState({ network, auth }, setOnline) {
  let isConnected = true;
  let isAuthReady = false;
  const reportState = () => setOnline(isConnected && isAuthReady);

  async function awaitAuth() {
    reportState();
    await auth.authStateReady();
    isAuthReady = true;
    reportState();
  }

  awaitAuth();
  return network.subscribe((nextIsConnected) => {
    isConnected = nextIsConnected;
    reportState();
  });
}

function subscribeToFocus(setFocused) {
  const listener = (state) => setFocused(state === 'active');
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Reports connectivity and returns to the foreground to react-query, which refetches on both.
 * @param {import('../adapters/types.js').NetworkAdapter} network
 * @param {import('firebase/auth').Auth} auth
 */
export function useDeviceEvents(network, auth) {
  useEffect(() => {
    onlineManager.setEventListener((setOnline) =>
      subscribeToOnlineState({ network, auth }, setOnline),
    );
    focusManager.setEventListener(subscribeToFocus);
  }, [network, auth]);
}
