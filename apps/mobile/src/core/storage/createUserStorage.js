import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'user:';
const GUEST_ID = 'guest';

/**
 * JSON values of one user on this device.
 * @typedef {object} UserStorage
 * @property {(key: string) => Promise<any>} getItem `null` for a missing or unreadable value.
 * @property {(key: string, value: unknown) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {(keyPrefix: string) => Promise<string[]>} getKeys The keys that start with `keyPrefix`.
 * @property {() => void} close Ignores later writes, so that a delayed one cannot outlive sign-out.
 */

function getUserPrefix(userId) {
  return `${KEY_PREFIX}${userId ?? GUEST_ID}:`;
}

/**
 * @param {string | null} userId `null` while signed out.
 * @returns {UserStorage}
 */
export function createUserStorage(userId) {
  const prefix = getUserPrefix(userId);
  let isClosed = false;
  return {
    async getItem(key) {
      try {
        return JSON.parse(await AsyncStorage.getItem(prefix + key));
      } catch {
        return null;
      }
    },
    async setItem(key, value) {
      if (!isClosed) await AsyncStorage.setItem(prefix + key, JSON.stringify(value ?? null));
    },
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    async getKeys(keyPrefix) {
      const keys = await AsyncStorage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(prefix + keyPrefix))
        .map((key) => key.slice(prefix.length));
    },
    close() {
      isClosed = true;
    },
  };
}

/**
 * @returns {Promise<string | null>} The user whose data is on this device.
 */
export async function findStoredUserId() {
  const keys = await AsyncStorage.getAllKeys();
  const userIds = keys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => key.split(':')[1]);
  return userIds.find((userId) => userId !== GUEST_ID) ?? null;
}

/**
 * Erases the stored data of everyone except `userId`.
 * @param {string | null} userId
 * @returns {Promise<void>}
 */
export async function eraseOtherUsersData(userId) {
  const keys = await AsyncStorage.getAllKeys();
  const staleKeys = keys.filter(
    (key) => key.startsWith(KEY_PREFIX) && !key.startsWith(getUserPrefix(userId)),
  );
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}
