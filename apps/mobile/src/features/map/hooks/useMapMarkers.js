import { BUDGET_UNIT, LISTING_MODEL, SEARCH_ORIGIN } from '@podmoga/domain';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { ORIGIN_ICONS } from '@podmoga/mobile/features/search/originIcons.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createClusterIndex } from '../clusters.js';
import {
  ClusterPin,
  getPricePinSize,
  OriginPin,
  PIN_BOX_SIZE,
  PricePin,
} from '../components/Pins.js';

const Z_INDEX = { ORIGIN: 1, LISTING: 2, CLUSTER: 3, SELECTED: 4 };
const ROUND_PIN_SIZE = { width: PIN_BOX_SIZE, height: PIN_BOX_SIZE };

/**
 * The markers of the visible region: the device, the origin, price pins and clusters.
 * @param {object} options
 * @param {import('@podmoga/mobile/features/search/hooks/useSearch.js').Search} options.search
 * @param {import('@podmoga/domain').SearchResult[] | undefined} options.results
 * @param {import('./useMapCamera.js').MapCamera} options.camera
 * @param {string | null} options.selectedId
 * @param {(group: import('../clusters.js').PinGroup) => void} options.onPressGroup
 * @returns {import('@podmoga/mobile/core/adapters/types.js').MapMarker[]}
 */
export function useMapMarkers({ search, results, camera, selectedId, onPressGroup }) {
  const { t } = useTranslation('map');
  const { formatMoney, formatPay } = useFormat();
  const { listingType } = search.criteria;
  const { region, zoom } = camera;
  const index = useMemo(
    () =>
      createClusterIndex(
        listingType,
        (results ?? []).filter(({ distanceKm }) => distanceKm !== null),
      ),
    [listingType, results],
  );
  const groups = useMemo(() => index.getGroups(region, zoom), [index, region, zoom]);

  function describeListing(listing) {
    const { amount, unit } = LISTING_MODEL[listingType].getPay(listing);
    const name = listing.title ?? listing.displayName;
    if (amount === null) return { label: '', accessibilityLabel: name };
    // Vacancies mix units, so every unit but the usual one is named.
    const label =
      unit === BUDGET_UNIT.HOUR
        ? formatMoney(amount, listing.currency)
        : formatPay(amount, listing.currency, unit, 'short');
    return { label, accessibilityLabel: `${name}, ${formatPay(amount, listing.currency, unit)}` };
  }

  function getListingAppearance({ listing }) {
    const { label, accessibilityLabel } = describeListing(listing);
    const isSelected = listing.id === selectedId;
    return {
      size: getPricePinSize(label),
      content: <PricePin label={label} isSelected={isSelected} />,
      contentKey: `${label}:${isSelected}`,
      zIndex: isSelected ? Z_INDEX.SELECTED : Z_INDEX.LISTING,
      accessibilityLabel,
    };
  }

  function getClusterAppearance(count) {
    return {
      size: ROUND_PIN_SIZE,
      content: <ClusterPin count={count} />,
      zIndex: Z_INDEX.CLUSTER,
      accessibilityLabel: t(`cluster.${listingType}`, { count }),
    };
  }

  function createOriginMarker(kind, point) {
    return {
      id: kind,
      point,
      size: ROUND_PIN_SIZE,
      content: <OriginPin icon={kind === SEARCH_ORIGIN.DEVICE ? undefined : ORIGIN_ICONS[kind]} />,
      zIndex: Z_INDEX.ORIGIN,
      accessibilityLabel: t(`origin.${kind}`),
    };
  }

  const { origin, device, criteria, isReady } = search;
  const originMarkers = [
    device.point && createOriginMarker(SEARCH_ORIGIN.DEVICE, device.point),
    isReady &&
      origin.kind !== SEARCH_ORIGIN.DEVICE &&
      createOriginMarker(origin.kind, criteria.origin),
  ].filter(Boolean);
  const groupMarkers = groups.map((group) => ({
    id: group.id,
    point: group.point,
    onPress: () => onPressGroup(group),
    ...(group.results.length === 1
      ? getListingAppearance(group.results[0])
      : getClusterAppearance(group.results.length)),
  }));
  return [...originMarkers, ...groupMarkers];
}
