/**
 * A `UserStorage` over a map of JSON strings.
 * @returns {import('@podmoga/mobile/core/storage/createUserStorage.js').UserStorage}
 */
export function createMemoryStorage() {
  const values = new Map();
  return {
    getKeys: async (keyPrefix) => [...values.keys()].filter((key) => key.startsWith(keyPrefix)),
    getItem: async (key) => JSON.parse(values.get(key) ?? null),
    setItem: async (key, value) => void values.set(key, JSON.stringify(value)),
    removeItem: async (key) => void values.delete(key),
  };
}
