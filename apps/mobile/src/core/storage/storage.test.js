import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import {
  createUserStorage,
  eraseOtherUsersData,
  UserStorageContext,
  useStoredState,
} from './index.js';

function renderWithStorage(useHook, storage) {
  const wrapper = ({ children }) => (
    <UserStorageContext value={storage}>{children}</UserStorageContext>
  );
  return renderHook(useHook, { wrapper });
}

afterEach(() => AsyncStorage.clear());

it('reads a corrupt value as null', async () => {
  await AsyncStorage.setItem('user:first:draft', '{"title":');

  expect(await createUserStorage('first').getItem('draft')).toBeNull();
});

it("erases every other user's data and nothing else", async () => {
  await createUserStorage('first').setItem('draft', 1);
  await createUserStorage('first2').setItem('draft', 2);
  await AsyncStorage.setItem('installationId', '3');

  await eraseOtherUsersData('first');

  expect(await AsyncStorage.getAllKeys()).toEqual(['user:first:draft', 'installationId']);
});

it('ignores a write after it is closed', async () => {
  const storage = createUserStorage('first');
  storage.close();

  await storage.setItem('draft', 1);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('restores a stored state and shares its updates by key', async () => {
  const storage = createUserStorage('first');
  await storage.setItem('count', 4);
  const { result } = renderWithStorage(
    () => [useStoredState('count', 0), useStoredState('count', 0)],
    storage,
  );
  await waitFor(() => expect(result.current[0][2]).toBe(true));

  act(() => result.current[0][1]((count) => count + 1));

  expect(result.current[1][0]).toBe(5);
  expect(await storage.getItem('count')).toBe(5);
});

it('updates the initial value in place of a stored value that is not valid', async () => {
  const storage = createUserStorage('first');
  await storage.setItem('count', { total: 4 });
  const { result } = renderWithStorage(() => useStoredState('count', 0, Number.isInteger), storage);
  await waitFor(() => expect(result.current[2]).toBe(true));

  act(() => result.current[1]((count) => count + 1));

  expect(result.current[0]).toBe(1);
});
