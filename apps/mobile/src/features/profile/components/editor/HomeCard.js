import { getCity, getCityCurrency } from '@podmoga/domain';
import { Card, useDisclosure, useToast } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { SelectField, useFormField } from '@podmoga/mobile/core/forms/index.js';
import { CityPickerSheet } from '@podmoga/mobile/features/account/components/CityPickerSheet.js';
import { LocationField } from '@podmoga/mobile/features/location/components/LocationField.js';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/**
 * The city, the pin and the private address.
 * @returns {import('react').ReactNode}
 */
export function HomeCard() {
  const { t } = useTranslation('profile');
  const { formatCityName } = useFormat();
  const toast = useToast();
  const { clearErrors, getValues, setValue } = useFormContext();
  const cityPicker = useDisclosure();
  const { value: cityId, onChange: setCityId } = useFormField('cityId');
  const { fieldRef: pointRef, ...point } = useFormField('point');
  const { fieldRef: addressRef, ...address } = useFormField('address');
  const city = getCity(cityId);

  function changeCity(nextCityId) {
    setCityId(nextCityId);
    const changesCurrency = getCityCurrency(getCity(nextCityId)) !== getCityCurrency(city);
    if (changesCurrency && getValues('hourlyRate')) {
      setValue('hourlyRate', '');
      toast.show(t('editor.currencyChanged'));
    }
  }

  function changeAddress(text) {
    address.onChange(text);
    // An address also satisfies the location requirement, whose error belongs to `point`.
    clearErrors('point');
  }

  return (
    <Card ref={pointRef} collapsable={false} title={t('sections.home')}>
      <SelectField
        label={t('fields.city')}
        value={formatCityName(city)}
        onPress={cityPicker.open}
      />
      <View ref={addressRef} collapsable={false}>
        <LocationField
          city={city}
          point={point.value}
          address={address.value}
          onChangePoint={point.onChange}
          onChangeAddress={changeAddress}
          error={point.error}
          addressError={address.error}
        />
      </View>
      <CityPickerSheet selectedCityId={cityId} onSelect={changeCity} {...cityPicker.sheetProps} />
    </Card>
  );
}
