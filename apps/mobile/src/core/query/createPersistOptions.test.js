import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createUserStorage } from '../storage/index.js';
import { createPersistOptions } from './createPersistOptions.js';

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

function createOptions({ userId = 'first', appVersion = '1.0.0' } = {}) {
  return createPersistOptions(createUserStorage(userId), appVersion);
}

function createClientWith(entries) {
  const queryClient = createClient();
  queryClient.setQueryDefaults(['stored'], { meta: { persist: true } });
  entries.forEach(([queryKey, data], index) => {
    queryClient.setQueryData(queryKey, data, { updatedAt: index + 1 });
  });
  return queryClient;
}

async function restart(queryClient, nextLaunch) {
  await persistQueryClientSave({ queryClient, ...createOptions() });
  const nextClient = createClient();
  await persistQueryClientRestore({ queryClient: nextClient, ...createOptions(nextLaunch) });
  return nextClient;
}

const listKeys = (queryClient) => queryClient.getQueriesData({}).map(([queryKey]) => queryKey);

afterEach(() => AsyncStorage.clear());

it('restores only the queries that ask for it', async () => {
  const queryClient = createClientWith([
    [['stored'], 1],
    [['other'], 2],
  ]);

  expect((await restart(queryClient)).getQueriesData({})).toEqual([[['stored'], 1]]);
});

it('keeps the data of a query whose refetch failed', async () => {
  const queryClient = createClientWith([[['stored'], 1]]);
  const queryFn = () => Promise.reject(new Error('offline'));
  await queryClient.prefetchQuery({ queryKey: ['stored'], queryFn });

  const state = (await restart(queryClient)).getQueryState(['stored']);

  expect(state).toMatchObject({ data: 1, status: 'success', error: null });
});

it('restores a query as stale however recently it was read', async () => {
  const queryClient = createClientWith([]);
  queryClient.setQueryData(['stored'], 'old');
  const options = { queryKey: ['stored'], queryFn: () => 'current', staleTime: 30_000 };

  expect(await (await restart(queryClient)).fetchQuery(options)).toBe('current');
});

it('drops the oldest queries above the size limit', async () => {
  const entries = [1, 2, 3].map((id) => [['stored', id], 'я'.repeat(400_000)]);

  expect(listKeys(await restart(createClientWith(entries)))).toEqual([
    ['stored', 3],
    ['stored', 2],
  ]);
});

it.each([{ userId: 'second' }, { appVersion: '1.0.1' }])(
  'restores nothing for %j',
  async (next) => {
    const queryClient = createClientWith([[['stored'], 1]]);

    expect(listKeys(await restart(queryClient, next))).toEqual([]);
  },
);

it('starts empty from a corrupt cache', async () => {
  await AsyncStorage.setItem('user:first:queryCache', '{"clientState":');
  const queryClient = createClient();

  await persistQueryClientRestore({ queryClient, ...createOptions() });

  expect(listKeys(queryClient)).toEqual([]);
});
