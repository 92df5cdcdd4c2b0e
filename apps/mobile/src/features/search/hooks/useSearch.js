import { getCity, resolveSearchOrigin, SEARCH_ORIGIN } from '@podmoga/domain';
import { useLatch } from '@podmoga/mobile/core/hooks/index.js';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { useDeviceLocation } from './useDeviceLocation.js';
import { useHomePoint } from './useHomePoint.js';
import { useSearchSettings } from './useSearchSettings.js';

/**
 * @typedef {object} SearchState
 * @property {import('@podmoga/domain').SearchCriteria} criteria With the resolved origin.
 * @property {import('../searchSettings.js').SearchSettings} settings
 * @property {import('@podmoga/domain').City} city
 * @property {{kind: string, fallbackReason: string | null}} origin What distances are measured from.
 * @property {boolean} isReady Until then `criteria` has a provisional origin.
 * @property {import('./useDeviceLocation.js').DeviceLocation} device
 * @property {import('./useHomePoint.js').HomePoint} home
 */

/** @typedef {SearchState & import('./useSearchSettings.js').SearchActions} Search */

/**
 * The active role's current search: its stored settings with the origin resolved to a point.
 * @returns {Search}
 */
export function useSearch() {
  const { settings, isLoaded, ...actions } = useSearchSettings();
  const { originKind } = settings;
  // A new worker's editor opens over the tabs, and must not start with a permission prompt.
  const hasBeenFocused = useLatch(useIsFocused());
  const device = useDeviceLocation({
    enabled: hasBeenFocused && isLoaded && originKind === SEARCH_ORIGIN.DEVICE,
  });
  const home = useHomePoint();
  const source = {
    [SEARCH_ORIGIN.DEVICE]: device,
    [SEARCH_ORIGIN.HOME]: home,
    [SEARCH_ORIGIN.MAP_POINT]: { point: settings.criteria.origin, isPending: false },
  }[originKind];
  const city = getCity(settings.criteria.cityId);
  const isReady = isLoaded && !source.isPending;
  const { kind, point, fallbackReason } = resolveSearchOrigin({
    city,
    kind: originKind,
    point: source.point,
    isPermissionDenied: device.isPermissionDenied,
  });
  const { lat, lng } = point;
  const criteria = useMemo(
    () => ({ ...settings.criteria, origin: { lat, lng } }),
    [settings.criteria, lat, lng],
  );
  const origin = isReady ? { kind, fallbackReason } : { kind: originKind, fallbackReason: null };

  return { criteria, settings, city, origin, isReady, device, home, ...actions };
}
