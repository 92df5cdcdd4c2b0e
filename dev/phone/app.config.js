import { createNativeConfig } from '@podmoga/mobile/config/createNativeConfig.js';

/** @returns {import('expo/config').ExpoConfig} A build that installs beside the store's app. */
export default function createAppConfig() {
  const { env } = process;
  return createNativeConfig({
    applicationId: 'app.podmoga.mobile.dev',
    mobileDirectory: '../../apps/mobile',
    // The Maps SDKs crash without a key; with an invalid one they draw no tiles.
    mapsApiKeys: {
      android: env.GOOGLE_MAPS_ANDROID_API_KEY || 'invalid-key',
      ios: env.GOOGLE_MAPS_IOS_API_KEY || 'invalid-key',
    },
  });
}
