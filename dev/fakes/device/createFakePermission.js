import { deviceState } from './deviceState.js';

const STATE_AFTER_REQUEST = { prompt: 'granted', denied: 'blocked' };

/**
 * Returns the permission methods of a fake adapter, backed by `deviceState.permissions[name]`.
 * @param {'location' | 'camera' | 'photos' | 'calendar' | 'notifications'} name
 * @returns {{getPermission: () => Promise<object>, requestPermission: () => Promise<object>}}
 */
export function createFakePermission(name) {
  const getState = () => deviceState.permissions[name] ?? 'prompt';

  async function getPermission() {
    return { granted: getState() === 'granted', canAskAgain: getState() !== 'blocked' };
  }

  async function requestPermission() {
    deviceState.permissions[name] = STATE_AFTER_REQUEST[getState()] ?? getState();
    return getPermission();
  }

  return { getPermission, requestPermission };
}
