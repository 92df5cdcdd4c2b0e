import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import englishLocale from './locales/en.json';
import russianLocale from './locales/ru.json';

const EXAMPLE_SETTINGS = parseEnv(readFileSync(`${__dirname}/.env.example`, 'utf8'));

function runExpoConfig(settings) {
  return spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        ...settings,
      },
    },
  );
}

test('names a missing setting', () => {
  const { status, stderr } = runExpoConfig({ ...EXAMPLE_SETTINGS, SUPPORT_EMAIL: '' });

  expect(status).not.toBe(0);
  expect(stderr).toContain('Missing settings: SUPPORT_EMAIL.');
});

describe('the resolved native projects', () => {
  let android;
  let manifest;
  let infoPlist;

  beforeAll(() => {
    const { modResults } = JSON.parse(runExpoConfig(EXAMPLE_SETTINGS).stdout)._internal;
    android = modResults.android;
    manifest = android.manifest.manifest;
    infoPlist = modResults.ios.infoPlist;
  });

  test('request only the Android permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('exclude the app from Android backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test("give Android's dialogs the primary colour in both schemes", () => {
    const createAccent = (value) => ({ $: { name: 'colorAccent' }, _: value });
    const appTheme = android.styles.resources.style.find((style) => style.$.name === 'AppTheme');

    expect(appTheme.item).toContainEqual(createAccent('@color/colorAccent'));
    expect(android.colors.resources.color).toContainEqual(createAccent('#0369A1'));
    expect(android.colorsNight.resources.color).toContainEqual(createAccent('#38BDF8'));
  });

  test('describe only the iOS permissions that the app uses', () => {
    const descriptionKeys = Object.keys(infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(descriptionKeys.sort()).toEqual([
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('have each iOS permission text in English and Russian', () => {
    expect(infoPlist).toMatchObject(englishLocale.ios);
    expect(Object.keys(russianLocale.ios)).toEqual(Object.keys(englishLocale.ios));
  });
});
