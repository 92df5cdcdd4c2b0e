import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

async function openDialer(phone) {
  await Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
}

async function openMail({ to, subject = '' }) {
  await Linking.openURL(`mailto:${to}?subject=${encodeURIComponent(subject)}`);
}

async function playLightHaptic() {
  try {
    await impactAsync(ImpactFeedbackStyle.Light);
  } catch {
    // Haptics are decorative, and a device without a vibrator must not fail the user's action.
  }
}

/** @type {import('../core/adapters/types.js').SystemAdapter} */
export const system = {
  openDialer,
  openSettings: () => Linking.openSettings(),
  openMail,
  createUuid: () => randomUUID(),
  getLanguageCode: () => getLocales()[0].languageCode,
  hideSplashScreen: () => SplashScreen.hide(),
  playLightHaptic,
};
