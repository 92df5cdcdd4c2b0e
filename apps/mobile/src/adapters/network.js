import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo polls a Google host to compute isInternetReachable, which is not used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

function subscribe(listener) {
  // isConnected is null while the state is unknown; requests are then worth trying.
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
  // iOS reports no change that happens in the background, so the app could stay offline.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

/** @type {import('../core/adapters/types.js').NetworkAdapter} */
export const network = { subscribe };
