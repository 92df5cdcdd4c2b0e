import { createNativeConfig } from './src/config/createNativeConfig.js';

const REQUIRED_SETTINGS = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
  'SUPPORT_EMAIL',
];

/** @returns {import('expo/config').ExpoConfig} The production config; see .env.example. */
export default function createAppConfig() {
  const { env } = process;
  const missingSettings = REQUIRED_SETTINGS.filter((name) => !env[name]?.trim());
  if (missingSettings.length > 0) {
    throw new Error(
      `Missing settings: ${missingSettings.join(', ')}. Set them in the environment or in apps/mobile/.env.`,
    );
  }

  return {
    ...createNativeConfig({
      applicationId: env.APPLICATION_ID || 'app.podmoga.mobile',
      mobileDirectory: '.',
      mapsApiKeys: { android: env.GOOGLE_MAPS_ANDROID_API_KEY, ios: env.GOOGLE_MAPS_IOS_API_KEY },
      googleServicesFile: env.GOOGLE_SERVICES_FILE || undefined,
    }),
    extra: {
      firebaseOptions: { apiKey: env.FIREBASE_API_KEY, projectId: env.FIREBASE_PROJECT_ID },
      region: env.FIREBASE_REGION || 'europe-west1',
      supportEmail: env.SUPPORT_EMAIL,
    },
  };
}
