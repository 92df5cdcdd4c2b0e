import { secureStorage } from './secureStorage.js';

const mockEntries = new Map();
const mockGetValue = jest.fn();
const mockSetValue = jest.fn();

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: (key) => mockGetValue(key),
  setValueWithKeyAsync: (value, key) => mockSetValue(key, value),
  deleteValueWithKeyAsync: async (key) => mockEntries.delete(key),
}));

const AUTH_KEY = 'firebase:authUser:api-key:[DEFAULT]';

async function storeEntry(key, value) {
  // The native store holds UTF-8, which corrupts a split surrogate pair.
  mockEntries.set(key, Buffer.from(value).toString());
}

beforeEach(() => {
  mockEntries.clear();
  mockGetValue.mockImplementation(async (key) => mockEntries.get(key) ?? null);
  mockSetValue.mockImplementation(storeEntry);
});

test.each([
  ['a 5,000-character session', 'x'.repeat(5000)],
  ['Cyrillic text with emoji and line breaks', 'Я\n😀'.repeat(1001)],
  ['an empty string', ''],
])('restores %s under a Firebase Auth key', async (_name, value) => {
  await secureStorage.setItem(AUTH_KEY, value);

  expect(await secureStorage.getItem(AUTH_KEY)).toBe(value);
});

test('keeps every entry within 2,048 bytes', async () => {
  await secureStorage.setItem(AUTH_KEY, '😀'.repeat(3000));

  const sizes = [...mockEntries.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(2048);
});

test('returns null for an unknown key', async () => {
  expect(await secureStorage.getItem('unknown')).toBeNull();
});

test('keeps apart keys that differ only in escaped characters', async () => {
  const keys = ['a:b', 'a_b', 'a.b', 'a_3a_b'];
  await Promise.all(keys.map((key) => secureStorage.setItem(key, key)));

  expect(await Promise.all(keys.map(secureStorage.getItem))).toEqual(keys);
});

test('leaves no entry after a value is shortened and removed', async () => {
  await secureStorage.setItem(AUTH_KEY, 'x'.repeat(5000));
  await secureStorage.setItem(AUTH_KEY, 'short');
  await secureStorage.removeItem(AUTH_KEY);

  expect(mockEntries.size).toBe(0);
});

test('keeps the later of two concurrent writes intact', async () => {
  await Promise.all([
    secureStorage.setItem(AUTH_KEY, 'a'.repeat(5000)),
    secureStorage.setItem(AUTH_KEY, 'b'.repeat(1200)),
  ]);

  expect(await secureStorage.getItem(AUTH_KEY)).toBe('b'.repeat(1200));
});

test('keeps the previous value when a write fails halfway', async () => {
  await secureStorage.setItem(AUTH_KEY, 'a'.repeat(2000));
  mockSetValue.mockImplementationOnce(storeEntry).mockRejectedValueOnce(new Error('disk full'));

  await expect(secureStorage.setItem(AUTH_KEY, 'b'.repeat(2000))).rejects.toThrow('disk full');

  expect(await secureStorage.getItem(AUTH_KEY)).toBe('a'.repeat(2000));
});

test('reads an entry that cannot be decrypted as missing', async () => {
  await secureStorage.setItem(AUTH_KEY, 'session');
  mockGetValue.mockRejectedValueOnce(new Error('Could not decrypt the value'));

  expect(await secureStorage.getItem(AUTH_KEY)).toBeNull();
});

test('replaces an entry that cannot be decrypted', async () => {
  await secureStorage.setItem(AUTH_KEY, 'old session');
  mockGetValue.mockRejectedValueOnce(new Error('Could not decrypt the value'));

  await secureStorage.setItem(AUTH_KEY, 'new session');

  expect(await secureStorage.getItem(AUTH_KEY)).toBe('new session');
});
