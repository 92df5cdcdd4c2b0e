import { calculateDistanceKm, roundPoint } from '@podmoga/domain';
import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useUserStorage } from '@podmoga/mobile/core/storage/index.js';
import { useQuery } from '@tanstack/react-query';

const QUERY_KEY = ['deviceLocation'];
const REFUSAL_STORAGE_KEY = 'isLocationRefused';
const POSITION_TIMEOUT_MS = 6000;
/** A smaller shift is noise in the fix, and would restart the search under the user's finger. */
const MIN_SHIFT_KM = 0.15;

async function readPermission(location, storage) {
  const permission = await location.getPermission();
  if (permission.granted || !permission.canAskAgain) return permission;
  // Android can ask again after a refusal; only the banner's action does so.
  if (await storage.getItem(REFUSAL_STORAGE_KEY)) return permission;
  const answer = await location.requestPermission();
  await storage.setItem(REFUSAL_STORAGE_KEY, !answer.granted);
  return answer;
}

async function readPoint(location, previousPoint) {
  const position = await location.getPosition({ timeoutMs: POSITION_TIMEOUT_MS });
  if (!position) return previousPoint;
  const point = roundPoint(position);
  const isSamePoint = previousPoint && calculateDistanceKm(previousPoint, point) < MIN_SHIFT_KM;
  return isSamePoint ? previousPoint : point;
}

/**
 * @typedef {object} DeviceLocation
 * @property {import('@podmoga/domain').Point | null} point Rounded.
 * @property {boolean} isPermissionDenied
 * @property {boolean} isPending The first reading has not finished.
 * @property {() => Promise<unknown>} refreshPoint
 * @property {() => Promise<void>} requestAccess Asks again, or opens the system settings.
 */

/**
 * The device's position. It asks for the permission when first enabled, and reads both again
 * whenever the app returns to the foreground.
 * @param {{enabled: boolean}} options
 * @returns {DeviceLocation}
 */
export function useDeviceLocation({ enabled }) {
  const { location, system } = useAdapters();
  const storage = useUserStorage();
  const { data, isPending, refetch } = useQuery({
    queryKey: QUERY_KEY,
    async queryFn({ client }) {
      const { granted, canAskAgain } = await readPermission(location, storage);
      const previousPoint = client.getQueryData(QUERY_KEY)?.point ?? null;
      const point = granted ? await readPoint(location, previousPoint) : null;
      return { point, isPermissionDenied: !granted, canAskAgain };
    },
    enabled,
    networkMode: 'always',
    refetchOnMount: false,
    refetchOnWindowFocus: 'always',
  });

  async function requestAccess() {
    if (!data.canAskAgain) {
      await system.openSettings();
      return;
    }
    await location.requestPermission();
    await refetch();
  }

  return {
    point: data?.point ?? null,
    isPermissionDenied: data?.isPermissionDenied ?? false,
    isPending,
    refreshPoint: refetch,
    requestAccess,
  };
}
