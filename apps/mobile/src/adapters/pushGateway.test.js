import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushGateway } from './pushGateway.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  deleteNotificationChannelAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const PAYLOAD = { title: 'Елена', body: 'Добрый день!', data: { target: '{"screen":"Chat"}' } };
const NOTIFICATION = { request: { content: { ...PAYLOAD, sound: 'default' } } };

beforeEach(() => jest.resetAllMocks());

test('creates the channel before the permission prompt, on Android only', async () => {
  const calls = [];
  Notifications.setNotificationChannelAsync.mockImplementation((id) => calls.push(id));
  Notifications.requestPermissionsAsync.mockImplementation(() => calls.push('prompt'));

  await pushGateway.requestPermission({ channelId: 'device1', channelName: 'Уведомления' });

  expect(calls).toEqual(Platform.OS === 'android' ? ['device1', 'prompt'] : ['prompt']);
});

test('registers with the native token and platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });

  expect(await pushGateway.register()).toEqual({ token: 'token-1', platform: Platform.OS });
});

describe('unregister', () => {
  beforeEach(() =>
    Notifications.getNotificationChannelsAsync.mockResolvedValue([{ id: 'device1', name: 'Чаты' }]),
  );

  test('clears the tray and leaves the Android channel muted when it fails offline', async () => {
    Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('offline'));

    await expect(pushGateway.unregister()).rejects.toThrow('offline');

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.OS === 'android' ? [['device1', { name: 'Чаты', importance: 2 }]] : [],
    );
    expect(Notifications.deleteNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test('deletes the Android channel once the token is invalid', async () => {
    await pushGateway.unregister();

    expect(Notifications.deleteNotificationChannelAsync.mock.calls).toEqual(
      Platform.OS === 'android' ? [['device1']] : [],
    );
  });
});

test('delivers the payload of a foreground notification', () => {
  const listener = jest.fn();
  pushGateway.onMessage(listener);

  Notifications.addNotificationReceivedListener.mock.lastCall[0](NOTIFICATION);

  expect(listener).toHaveBeenCalledWith(PAYLOAD);
});

test('delivers the payload of a tap while the app runs', () => {
  const listener = jest.fn();
  pushGateway.onOpen(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: NOTIFICATION,
  });

  expect(listener.mock.calls).toEqual([[PAYLOAD]]);
});

test('delivers the tap that launched the app to the first subscription only', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  pushGateway.onOpen(listener);
  pushGateway.onOpen(listener);

  expect(listener.mock.calls).toEqual([[PAYLOAD]]);
});

test.each([
  ['shows', PAYLOAD.data.target, true],
  ['hides', 'another target', false],
])('%s a foreground notification as the filter decides', async (_name, target, isShown) => {
  pushGateway.setForegroundFilter((payload) => payload.data.target === target);

  const { handleNotification } = Notifications.setNotificationHandler.mock.lastCall[0];

  expect(await handleNotification(NOTIFICATION)).toMatchObject({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
  });
});
