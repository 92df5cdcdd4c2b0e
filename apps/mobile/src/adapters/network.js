import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google host to compute isInternetReachable, which is not used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** @type {import('../core/adapters/types.js').NetworkAdapter} */
export const network = {
  // isConnected is null while the state is unknown; requests are then worth trying.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
