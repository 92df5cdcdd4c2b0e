import { getCity } from '@podmoga/domain';
import { Card, useDisclosure } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { SelectField, useFormField } from '@podmoga/mobile/core/forms/index.js';
import { CityPickerSheet } from '@podmoga/mobile/features/account/components/CityPickerSheet.js';
import { LocationField } from '@podmoga/mobile/features/location/components/LocationField.js';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/**
 * The city, and a pin or an address in it.
 * @returns {import('react').ReactNode}
 */
export function VacancyLocationFields() {
  const { t } = useTranslation('vacancies');
  const { formatCityName } = useFormat();
  const { clearErrors } = useFormContext();
  const cityPicker = useDisclosure();
  const { value: cityId, onChange: setCityId } = useFormField('cityId');
  const { value: point, onChange: setPoint, error, fieldRef } = useFormField('point');
  const addressField = useFormField('address');
  const city = getCity(cityId);

  function selectCity(nextCityId) {
    if (nextCityId === cityId) return;
    setCityId(nextCityId);
    setPoint(null);
  }

  function changeAddress(address) {
    addressField.onChange(address);
    // The missing location is reported on `point`, and an address also supplies it.
    clearErrors('point');
  }

  return (
    <Card title={t('editor.location')}>
      <SelectField
        label={t('editor.city')}
        value={formatCityName(city)}
        onPress={cityPicker.open}
      />
      <View ref={fieldRef}>
        <LocationField
          city={city}
          point={point}
          address={addressField.value}
          error={error}
          addressError={addressField.error}
          onChangePoint={setPoint}
          onChangeAddress={changeAddress}
        />
      </View>
      <CityPickerSheet selectedCityId={cityId} onSelect={selectCity} {...cityPicker.sheetProps} />
    </Card>
  );
}
