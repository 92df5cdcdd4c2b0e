import { roundPoint } from '@podmoga/domain';
import { Button, Column, EmptyState, Sheet, Text } from '@podmoga/mobile/core/components/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevicePoint } from '../hooks/useDevicePoint.js';
import { getPinRegion } from '../mapRegions.js';
import { DevicePointFailure } from './DevicePointFailure.js';
import { PinMap } from './PinMap.js';

function PickerBody({ city, point, onConfirm }) {
  const { t } = useTranslation('location');
  const styles = useStyles();
  const { requestPoint, failure } = useDevicePoint();
  const mapRef = useRef(null);
  // Null until the user acts, so that the city centre is never saved as a location by accident.
  const [chosenPoint, setChosenPoint] = useState(point);
  const [isDevicePoint, setIsDevicePoint] = useState(false);

  function movePin(nextPoint) {
    setChosenPoint(nextPoint);
    mapRef.current?.animateToRegion(getPinRegion(city, nextPoint));
  }

  async function movePinToDevice() {
    const devicePoint = await requestPoint();
    setIsDevicePoint(devicePoint !== null);
    if (devicePoint) movePin(devicePoint);
  }

  const fallback = (
    <View style={styles.fallback}>
      <EmptyState
        compact
        icon={isDevicePoint ? 'navigate' : 'map-outline'}
        title={isDevicePoint ? t('picker.positionFound') : t('mapFailed')}
        message={isDevicePoint ? t('picker.confirmPosition') : t('picker.mapFailedHint')}
      />
    </View>
  );

  return (
    <>
      <PinMap
        ref={mapRef}
        accessibilityLabel={t('picker.map')}
        initialRegion={getPinRegion(city, point)}
        onPress={movePin}
        onRegionChange={(region, { isGesture }) => isGesture && setChosenPoint(region)}
        fallback={fallback}
      >
        {/* A failure's banner shortens the map, where this text would cover the pin. */}
        {failure === null && (
          <Text variant="secondary" style={styles.instruction}>
            {t('picker.instruction')}
          </Text>
        )}
      </PinMap>
      <Column gap="sm" style={styles.footer}>
        <DevicePointFailure failure={failure} />
        <Button
          variant="tonal"
          icon="navigate"
          label={t('device.myPosition')}
          onPress={movePinToDevice}
        />
        <Button
          label={t('picker.confirm')}
          disabled={!chosenPoint}
          onPress={() => onConfirm(roundPoint(chosenPoint))}
        />
      </Column>
    </>
  );
}

/**
 * A full-height map on which the user places a pin.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 * @param {import('@podmoga/domain').City} props.city
 * @param {import('@podmoga/domain').Point | null} props.point The pin to start from.
 * @param {(point: import('@podmoga/domain').Point) => void} props.onSelect Receives a rounded point.
 * @returns {import('react').ReactNode}
 */
export function LocationPicker({ visible, onClose, city, point, onSelect }) {
  const { t } = useTranslation('location');

  function confirmPoint(chosenPoint) {
    onSelect(chosenPoint);
    onClose();
  }

  return (
    <Sheet fullHeight scroll={false} title={t('picker.title')} visible={visible} onClose={onClose}>
      <PickerBody city={city} point={point} onConfirm={confirmPoint} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, shadows }) => ({
  instruction: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.screen,
    right: spacing.screen,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  fallback: { flex: 1, paddingHorizontal: spacing.screen, backgroundColor: colors.background },
  footer: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
}));
