import * as Location from 'expo-location';

// A new fix can take longer than the caller's timeout indoors, so a recent one is used first.
const RECENT_FIX_OPTIONS = { maxAge: 120_000, requiredAccuracy: 200 };

async function readPosition() {
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT_FIX_OPTIONS)) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // Android would otherwise show a "turn on location accuracy" dialog on every search.
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    // expo-location rejects without permission, with location services off and without a fix.
    return null;
  }
}

async function getPosition({ timeoutMs }) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  const position = await Promise.race([readPosition(), timeout]);
  clearTimeout(timer);
  return position;
}

/** @type {import('../core/adapters/types.js').LocationAdapter} */
export const location = {
  getPermission: () => Location.getForegroundPermissionsAsync(),
  requestPermission: () => Location.requestForegroundPermissionsAsync(),
  getPosition,
};
