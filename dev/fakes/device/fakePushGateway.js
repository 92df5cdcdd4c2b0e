import { createFakePermission } from './createFakePermission.js';
import { deviceState } from './deviceState.js';

const messageListeners = new Set();
const openListeners = new Set();
let shouldShowInForeground = () => false;

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

deviceState.deliverPush = (payload) => {
  if (shouldShowInForeground(payload)) {
    deviceState.displayedNotifications.push(payload);
  }
  messageListeners.forEach((listener) => listener(payload));
};

deviceState.openPush = (payload) => openListeners.forEach((listener) => listener(payload));

/**
 * Uses no browser API, so the phone's dev entry point shares it with the preview.
 * @type {import('@podmoga/mobile/core/adapters/types.js').PushGateway}
 */
export const fakePushGateway = {
  ...createFakePermission('notifications'),
  async register() {
    deviceState.pushToken ??= `fake-push-token-${Math.random().toString(36).slice(2)}`;
    return { token: deviceState.pushToken, platform: 'android' };
  },
  async unregister() {
    deviceState.pushToken = null;
  },
  onMessage: (listener) => addListener(messageListeners, listener),
  onOpen(listener) {
    const { launchNotification } = deviceState;
    if (launchNotification) {
      deviceState.launchNotification = null;
      listener(launchNotification);
    }
    return addListener(openListeners, listener);
  },
  setForegroundFilter(shouldShow) {
    shouldShowInForeground = shouldShow;
  },
};
