import { SEARCH_MAP_RESULT_LIMIT, SEARCH_ORIGIN } from '@podmoga/domain';
import {
  BAR_MAX_FONT_SCALE,
  MaxFontScaleContext,
} from '@podmoga/mobile/core/components/fontScale.js';
import { Chip, Column, IconButton, useDisclosure } from '@podmoga/mobile/core/components/index.js';
import { createStyles, useTheme } from '@podmoga/mobile/core/theme/index.js';
import { PinMap } from '@podmoga/mobile/features/location/components/PinMap.js';
import { OriginBanner } from '@podmoga/mobile/features/search/components/OriginBanner.js';
import { useResultRenderer } from '@podmoga/mobile/features/search/hooks/useResultRenderer.js';
import { useSearchResults } from '@podmoga/mobile/features/search/hooks/useSearchResults.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapCamera } from '../hooks/useMapCamera.js';
import { useMapMarkers } from '../hooks/useMapMarkers.js';
import { MapChips } from './MapChips.js';
import { MapFailure } from './MapFailure.js';
import { MapNotice } from './MapNotice.js';
import { SamePointSheet } from './SamePointSheet.js';

/**
 * The results on a map, with its controls and the preview card.
 * @param {{search: import('@podmoga/mobile/features/search/hooks/useSearch.js').Search,
 *   onOpenFilters: () => void, onOpenArea: () => void, onOpenList: () => void,
 *   onRetry: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function ResultMap({ search, onOpenFilters, onOpenArea, onOpenList, onRetry }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { colors, sizes, spacing } = useTheme();
  const topOffset = useSafeAreaInsets().top + spacing.sm;
  const { criteria } = search;
  const searchResults = useSearchResults(search, SEARCH_MAP_RESULT_LIMIT);
  const { results } = searchResults;
  const camera = useMapCamera(criteria);
  const samePointSheet = useDisclosure();
  const [samePointIds, setSamePointIds] = useState([]);
  const [selectedId, setSelectedId] = useState(null);
  const [panelHeight, setPanelHeight] = useState(0);

  const findResults = (ids) => results?.filter(({ listing }) => ids.includes(listing.id)) ?? [];
  const previewResults = findResults([selectedId]);
  const renderResult = useResultRenderer(criteria.listingType, previewResults);

  function openGroup({ point, results: groupResults, expansionZoom }) {
    const ids = groupResults.map(({ listing }) => listing.id);
    setSelectedId(ids.length === 1 ? ids[0] : null);
    if (expansionZoom !== null) {
      camera.zoomToPoint(point, expansionZoom);
    } else if (ids.length > 1) {
      setSamePointIds(ids);
      samePointSheet.open();
    }
  }

  const canReturnToDevice =
    search.origin.kind === SEARCH_ORIGIN.MAP_POINT && search.device.point !== null;

  function recenterMap() {
    if (canReturnToDevice) search.setOriginKind(SEARCH_ORIGIN.DEVICE);
    camera.recenterMap();
  }

  const markers = useMapMarkers({ search, results, camera, selectedId, onPressGroup: openGroup });
  const circle = {
    center: criteria.origin,
    radiusKm: criteria.radiusKm,
    strokeColor: colors.accent,
    fillColor: colors.accentOverlay,
  };

  return (
    <PinMap
      hasPin={false}
      accessibilityLabel={t(`label.${criteria.listingType}`)}
      markers={markers}
      circle={search.isReady && criteria.radiusKm !== null ? circle : undefined}
      // The bottom padding keeps Google's logo visible above the card.
      padding={{ top: topOffset + sizes.touchTarget, bottom: panelHeight }}
      onPress={() => setSelectedId(null)}
      fallback={<MapFailure onOpenList={onOpenList} onRetry={onRetry} />}
      {...camera.mapProps}
    >
      {/* The overlays do not scroll, and with a larger font they would cover the map. */}
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
        <Column gap="sm" style={[styles.overlay, { top: topOffset }]}>
          <MapChips search={search} onOpenFilters={onOpenFilters} onOpenArea={onOpenArea} />
          <OriginBanner search={search} onChooseOrigin={onOpenArea} style={styles.banner} />
          {camera.changedArea && (
            <View style={styles.areaButton}>
              <Chip
                icon="search"
                label={t('searchThisArea')}
                onPress={() => search.setCriteriaWithOrigin({ ...criteria, ...camera.changedArea })}
              />
            </View>
          )}
        </Column>
        <View style={[styles.overlay, styles.bottom]}>
          <IconButton
            variant="floating"
            icon="locate-outline"
            label={t(canReturnToDevice ? 'searchNearMe' : 'recenter')}
            onPress={recenterMap}
            style={styles.recenterButton}
          />
          <View
            style={styles.panel}
            onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
          >
            {previewResults.length > 0 ? (
              renderResult(previewResults[0])
            ) : (
              <MapNotice search={search} searchResults={searchResults} onOpenList={onOpenList} />
            )}
          </View>
        </View>
      </MaxFontScaleContext>
      <SamePointSheet
        listingType={criteria.listingType}
        results={findResults(samePointIds)}
        {...samePointSheet.sheetProps}
      />
    </PinMap>
  );
}

const useStyles = createStyles(({ spacing, radius, shadows }) => ({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  banner: { marginHorizontal: spacing.screen, borderRadius: radius.md, ...shadows.floating },
  areaButton: { alignSelf: 'center' },
  bottom: { bottom: 0, paddingHorizontal: spacing.screen },
  recenterButton: { alignSelf: 'flex-end', marginBottom: spacing.md },
  panel: { paddingBottom: spacing.md, pointerEvents: 'box-none' },
}));
