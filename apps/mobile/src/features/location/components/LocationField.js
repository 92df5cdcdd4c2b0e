import { calculateDistanceKm, getCityCenter } from '@podmoga/domain';
import {
  Banner,
  Button,
  Column,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
  useDisclosure,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { Field, TextField } from '@podmoga/mobile/core/forms/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevicePoint } from '../hooks/useDevicePoint.js';
import { getPinRegion } from '../mapRegions.js';
import { DevicePointFailure } from './DevicePointFailure.js';
import { LocationPicker } from './LocationPicker.js';
import { PinMap } from './PinMap.js';

const CITY_RADIUS_KM = 60;

function MapPreview({ city, point, isInvalid, onPress }) {
  const { t } = useTranslation('location');
  const styles = useStyles();
  const region = getPinRegion(city, point);
  const fallback = (
    <Column gap="xs" align="center" justify="center" flex style={styles.fallback}>
      <Icon name={point ? 'location' : 'map-outline'} size={28} tone="secondary" />
      <Text variant="secondary" tone="secondary" align="center">
        {point ? t('pinSet') : t('mapFailed')}
      </Text>
    </Column>
  );
  return (
    <Touchable
      aria-label={point ? t('pinSet') : t('openMap')}
      onPress={onPress}
      style={[styles.preview, isInvalid && styles.invalid]}
    >
      <View aria-hidden style={styles.picture}>
        <PinMap
          // The map reads `initialRegion` once.
          key={`${region.lat},${region.lng}`}
          accessibilityLabel={t('picker.map')}
          initialRegion={region}
          isInteractive={false}
          hasPin={Boolean(point)}
          fallback={fallback}
        />
      </View>
    </Touchable>
  );
}

function NewPinButtons({ onSelect, onOpenPicker }) {
  const { t } = useTranslation('location');
  const { requestPoint, failure } = useDevicePoint();

  async function selectDevicePoint() {
    const devicePoint = await requestPoint();
    if (devicePoint) onSelect(devicePoint);
  }

  return (
    <>
      <DevicePointFailure failure={failure} />
      <Button
        variant="tonal"
        size="small"
        icon="navigate"
        label={t('device.myPosition')}
        onPress={selectDevicePoint}
      />
      <Button
        variant="outline"
        size="small"
        icon="location"
        label={t('setPin')}
        onPress={onOpenPicker}
      />
    </>
  );
}

function PinButtons({ onRemove, onOpenPicker }) {
  const { t } = useTranslation('location');
  return (
    <Row>
      <Button
        flex
        variant="tonal"
        size="small"
        icon="location"
        label={t('movePin')}
        onPress={onOpenPicker}
      />
      <IconButton icon="trash-outline" tone="secondary" label={t('removePin')} onPress={onRemove} />
    </Row>
  );
}

/**
 * Edits the location of a listing: a pin, a private address, or both.
 * @param {object} props
 * @param {import('@podmoga/domain').City} props.city
 * @param {import('@podmoga/domain').Point | null} props.point
 * @param {string} props.address
 * @param {(point: import('@podmoga/domain').Point | null) => void} props.onChangePoint Receives a rounded point.
 * @param {(address: string) => void} props.onChangeAddress
 * @param {string} [props.error] Translated text, shown under the pin's controls.
 * @param {string} [props.addressError] Translated text, shown under the address.
 * @returns {import('react').ReactNode}
 */
export function LocationField({
  city,
  point,
  address,
  onChangePoint,
  onChangeAddress,
  error,
  addressError,
}) {
  const { t } = useTranslation('location');
  const { formatCityName, formatDistance } = useFormat();
  const picker = useDisclosure();
  const centerDistanceKm = point ? calculateDistanceKm(point, getCityCenter(city)) : 0;

  return (
    <Column>
      <Field error={error} hint={t('privacy')}>
        <MapPreview city={city} point={point} isInvalid={Boolean(error)} onPress={picker.open} />
        {point ? (
          <PinButtons onRemove={() => onChangePoint(null)} onOpenPicker={picker.open} />
        ) : (
          <NewPinButtons onSelect={onChangePoint} onOpenPicker={picker.open} />
        )}
      </Field>
      {centerDistanceKm > CITY_RADIUS_KM && (
        <Banner
          tone="warning"
          message={t('farFromCity', {
            distance: formatDistance(centerDistanceKm),
            city: formatCityName(city),
          })}
        />
      )}
      <TextField
        label={t('address.label')}
        placeholder={t('address.placeholder')}
        hint={point ? t('address.hint') : t('address.hintWithoutPin')}
        value={address}
        onChangeText={onChangeAddress}
        error={addressError}
        autoComplete="street-address"
      />
      <LocationPicker city={city} point={point} onSelect={onChangePoint} {...picker.sheetProps} />
    </Column>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  preview: {
    height: 132,
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.error },
  picture: { flex: 1, pointerEvents: 'none' },
  fallback: { backgroundColor: colors.input },
}));
