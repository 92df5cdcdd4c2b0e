import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { useUnregisterSignedOutDevice } from './useUnregisterSignedOutDevice.js';

function TestScreen() {
  useUnregisterSignedOutDevice();
  return null;
}

test('a signed-in device stays registered', async () => {
  const { adapters } = await renderScreen(TestScreen);

  expect(adapters.pushGateway.unregister).not.toHaveBeenCalled();
});

test('a signed-out device unregisters offline, and again on reconnect', async () => {
  const unregister = jest.fn().mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  const adapters = { pushGateway: { unregister } };
  await renderScreen(TestScreen, { user: null, isOnline: false, adapters });
  expect(unregister).toHaveBeenCalledTimes(1);

  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(unregister).toHaveBeenCalledTimes(2), { timeout: 5000 });
});
