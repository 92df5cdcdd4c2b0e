import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { deleteApp, getApp } from 'firebase/app';

import './index.js';

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.0.0',
    extra: {
      firebaseOptions: { apiKey: 'api-key', projectId: 'demo-podmoga' },
      region: 'europe-west1',
      supportEmail: 'support@example.com',
    },
  },
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ru' }] }));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-splash-screen');
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

async function launchApp() {
  const [RootComponent] = registerRootComponent.mock.lastCall;
  await renderAsync(<RootComponent />);
  return screen.findAllByRole('heading');
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => deleteApp(getApp()));

test("opens the welcome screen in the device's language", async () => {
  await launchApp();

  expect(screen.getByRole('button', { name: 'Получить код' })).toBeOnTheScreen();
});

test('looks for the session in SecureStore before it hides the splash screen', async () => {
  await launchApp();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SecureStore.getItemAsync.mock.calls).toContainEqual([
    expect.stringContaining('authUser'),
    expect.anything(),
  ]);
  expect(SplashScreen.hide.mock.invocationCallOrder[0]).toBeGreaterThan(
    SecureStore.getItemAsync.mock.invocationCallOrder[0],
  );
});
