import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { network } from './network.js';

test('turns off the reachability requests to a third-party host', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  network.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

test('reads the state again on a return to the foreground', () => {
  network.subscribe(jest.fn());
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;

  reportAppState('background');
  reportAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
