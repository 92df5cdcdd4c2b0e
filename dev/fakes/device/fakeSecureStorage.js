/** @type {import('@podmoga/mobile/core/adapters/types.js').SecureStorage} */
export const fakeSecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
