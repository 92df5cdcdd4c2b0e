import { impactAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { system } from './system.js';

jest.mock('expo-haptics');
jest.mock('expo-localization');

test('opens the dialler with the digits of a formatted number', async () => {
  await system.openDialer('+7 (916) 123-45-67');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+79161234567');
});

test('keeps a mail subject from adding URL parameters', async () => {
  await system.openMail({ to: 'support@example.com', subject: 'Help &bcc=x' });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'mailto:support@example.com?subject=Help%20%26bcc%3Dx',
  );
});

test('opens the system settings of the app', async () => {
  await system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('returns the first language of the device', () => {
  getLocales.mockReturnValue([{ languageCode: 'kk' }, { languageCode: 'ru' }]);

  expect(system.getLanguageCode()).toBe('kk');
});

test('ignores a failure of the vibrator', async () => {
  impactAsync.mockRejectedValue(new Error('no vibrator'));

  await expect(system.playLightHaptic()).resolves.toBeUndefined();
});
