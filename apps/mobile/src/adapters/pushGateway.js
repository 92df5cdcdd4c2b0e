import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

function toPayload(notification) {
  const { title, body, data } = notification.request.content;
  return { title, body, data: { target: data?.target } };
}

async function requestPermission({ channelId, channelName }) {
  // Android 13 shows the permission prompt only after a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return Notifications.requestPermissionsAsync();
}

async function register() {
  const { data, type } = await Notifications.getDevicePushTokenAsync();
  return { token: data, platform: type };
}

/** Android lets an app lower a channel's importance, but never raise it again. */
function muteChannel({ id, name }) {
  const importance = Notifications.AndroidImportance.NONE;
  return Notifications.setNotificationChannelAsync(id, { name, importance });
}

async function unregister() {
  const channels =
    Platform.OS === 'android' ? await Notifications.getNotificationChannelsAsync() : [];
  // FCM invalidates a token only online. Until then, muted channels keep its pushes off the screen.
  await Promise.all(channels.map(muteChannel));
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.unregisterForNotificationsAsync();
  await Promise.all(channels.map(({ id }) => Notifications.deleteNotificationChannelAsync(id)));
}

function onMessage(listener) {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    listener(toPayload(notification)),
  );
  return () => subscription.remove();
}

function onOpen(listener) {
  function deliverResponse(response) {
    // The native module keeps the last tap, which the next subscription would receive again.
    Notifications.clearLastNotificationResponse();
    listener(toPayload(response.notification));
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
  if (launchResponse) {
    deliverResponse(launchResponse);
  }
  return () => subscription.remove();
}

function setForegroundFilter(shouldShow) {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isShown = shouldShow(toPayload(notification));
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        // Android shows no heads-up banner for a silent notification.
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });
}

/** @type {import('../core/adapters/types.js').PushGateway} */
export const pushGateway = {
  getPermission: () => Notifications.getPermissionsAsync(),
  requestPermission,
  register,
  unregister,
  onMessage,
  onOpen,
  setForegroundFilter,
};
