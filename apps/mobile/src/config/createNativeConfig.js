import englishLocale from '../../locales/en.json' with { type: 'json' };
import packageJson from '../../package.json' with { type: 'json' };
import { DARK_COLORS, LIGHT_COLORS } from '../core/theme/colors.js';
import { withAccentColor } from './withAccentColor.js';

// Requested by Expo's template or by a library's manifest for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_CALENDAR',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_CALENDAR',
];

function createPlugins(assetDirectory, mapsApiKeys) {
  const texts = englishLocale.ios;
  return [
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: LIGHT_COLORS.primary,
        dark: { backgroundColor: DARK_COLORS.background },
      },
    ],
    ['expo-localization', { supportedLocales: ['ru', 'en'], supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: texts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: texts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: texts.NSPhotoLibraryUsageDescription, microphonePermission: false },
    ],
    [
      'expo-calendar',
      {
        // The system's event editor needs a permission only on iOS 16, which reads the first key.
        calendarPermission: texts.NSCalendarsUsageDescription,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: `${assetDirectory}/notification-icon.png`,
        color: LIGHT_COLORS.primary,
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: mapsApiKeys.android, iosGoogleMapsApiKey: mapsApiKeys.ios },
    ],
    [withAccentColor, { light: LIGHT_COLORS.primary, dark: DARK_COLORS.primary }],
  ];
}

/**
 * Returns the Expo config that every phone build shares. Runs in Node, at build time.
 * @param {object} options
 * @param {string} options.applicationId The iOS bundle identifier and the Android package.
 * @param {string} options.mobileDirectory The path of apps/mobile, relative to the Expo project.
 * @param {{android?: string, ios?: string}} options.mapsApiKeys
 * @param {string} [options.googleServicesFile] The path of google-services.json, which FCM needs.
 * @returns {import('expo/config').ExpoConfig}
 */
export function createNativeConfig({
  applicationId,
  mobileDirectory,
  mapsApiKeys,
  googleServicesFile,
}) {
  const assetDirectory = `${mobileDirectory}/assets`;
  return {
    name: 'Podmoga',
    slug: 'podmoga',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    locales: {
      ru: `${mobileDirectory}/locales/ru.json`,
      en: `${mobileDirectory}/locales/en.json`,
    },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: applicationId,
      versionCode: 1,
      googleServicesFile,
      // The device's storage holds chats, drafts and a typed home address.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: LIGHT_COLORS.primary,
      },
    },
    plugins: createPlugins(assetDirectory, mapsApiKeys),
  };
}
