import { buildNewUser, LANGUAGE, ROLE } from '@podmoga/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { isValidElement } from 'react';
import { AppProviders } from '../AppProviders.js';
import { FeedbackProvider } from '../core/components/index.js';
import { createI18n } from '../core/i18n/index.js';
import { createQueryClient } from '../core/query/index.js';
import { describeUser } from '../core/session/describeUser.js';
import { SessionContext } from '../core/session/index.js';
import { createUserStorage, UserStorageContext } from '../core/storage/index.js';
import { TRANSLATIONS } from '../translations/index.js';
import { createTestAdapters } from './createTestAdapters.js';
import { createTestFirebase } from './createTestFirebase.js';
import './quietLibraries.js';

const Stack = createNativeStackNavigator();

const SETTINGS = {
  functionsUrl: 'https://functions.test',
  supportEmail: 'support@podmoga.test',
  appVersion: '1.0.0',
};

const firebaseApps = [];
const queryClients = [];

afterEach(async () => {
  // Unmounting starts the garbage collection timers, so the clients are cleared after it.
  await cleanupAsync();
  queryClients.splice(0).forEach((queryClient) => queryClient.clear());
  await Promise.all(firebaseApps.splice(0).map(deleteApp));
  await AsyncStorage.clear();
});

/**
 * @param {object} [fields]
 * @returns {import('../core/session/useSession.js').User} An employer in Moscow by default.
 */
export function createTestUser({ id = 'user1', ...fields } = {}) {
  return {
    ...buildNewUser({ userId: id, language: LANGUAGE.RU, consent: null, createdAt: 0 }),
    id,
    email: 'user@example.com',
    displayName: 'Елена',
    roles: [ROLE.EMPLOYER],
    cityId: 'moscow',
    ...fields,
  };
}

function createSeededQueryClient(queryData) {
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, staleTime: Infinity, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  queryData.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
  return queryClient;
}

/**
 * Renders a screen in a stack, under the app's providers. `docs/app-core.md` lists the options.
 * @param {import('react').ComponentType | import('react').ReactElement} content
 * @param {object} [options]
 * @returns {Promise<{adapters: object, session: object, queryClient: object, storage: object, onNavigate: Function}>}
 */
export async function renderScreen(
  content,
  {
    user = {},
    session: sessionOverrides,
    params,
    queryData = [],
    storedValues = {},
    callables = {},
    adapters: adapterOverrides,
    language = LANGUAGE.RU,
    isOnline = true,
  } = {},
) {
  const sessionUser = user && createTestUser(user);
  const session = {
    ...describeUser(sessionUser, null),
    userId: sessionUser?.id ?? null,
    setActiveRole: jest.fn(),
    signOut: jest.fn(),
    signOutReason: null,
    addSignOutTask: () => () => {},
    ...sessionOverrides,
  };
  const adapters = createTestAdapters(adapterOverrides);
  const queryClient = createSeededQueryClient(queryData);
  queryClients.push(queryClient);
  const i18n = createI18n({ resources: TRANSLATIONS, language });
  const storage = createUserStorage(session.userId);
  for (const [key, value] of Object.entries(storedValues)) await storage.setItem(key, value);
  const firebase = await createTestFirebase(callables);
  firebaseApps.push(firebase.firestore.app);
  onlineManager.setOnline(isOnline);

  // The stack holds one screen, so every navigation arrives as an unhandled action.
  const onNavigate = jest.fn();
  const reportAction = ({ type, payload }) => onNavigate(payload?.name ?? type, payload?.params);
  const component = isValidElement(content) ? () => content : content;

  await renderAsync(
    <AppProviders adapters={adapters} firebase={firebase} settings={SETTINGS} i18n={i18n}>
      <UserStorageContext value={storage}>
        <QueryClientProvider client={queryClient}>
          <SessionContext value={session}>
            <FeedbackProvider>
              <NavigationContainer onUnhandledAction={reportAction}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Test" component={component} initialParams={params} />
                </Stack.Navigator>
              </NavigationContainer>
            </FeedbackProvider>
          </SessionContext>
        </QueryClientProvider>
      </UserStorageContext>
    </AppProviders>,
  );
  return { adapters, session, queryClient, storage, onNavigate };
}
