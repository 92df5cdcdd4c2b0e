import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { setFirestoreConnected } from '../firebase/setFirestoreConnected.js';

/** No request can be authorized until Auth has restored the session, so that counts as offline. */
function subscribeToOnlineState({ network, firebase }, setOnline) {
  let isConnected = true;
  let isAuthReady = false;
  const reportState = () => setOnline(isConnected && isAuthReady);

  async function awaitAuth() {
    reportState();
    await firebase.auth.authStateReady();
    isAuthReady = true;
    reportState();
  }

  awaitAuth();
  return network.subscribe((nextIsConnected) => {
    if (nextIsConnected === isConnected) return;
    isConnected = nextIsConnected;
    setFirestoreConnected(firebase, isConnected);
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
 * @param {import('../firebase/createFirebaseClient.js').FirebaseClient} firebase
 */
export function useDeviceEvents(network, firebase) {
  useEffect(() => {
    onlineManager.setEventListener((setOnline) =>
      subscribeToOnlineState({ network, firebase }, setOnline),
    );
    focusManager.setEventListener(subscribeToFocus);
  }, [network, firebase]);
}
