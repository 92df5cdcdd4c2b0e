import { getCity, getCityCurrency } from '@podmoga/domain';
import { Card, useDisclosure, useToast } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { SelectField, useFormField } from '@podmoga/mobile/core/forms/index.js';
import { CityPickerSheet } from '@podmoga/mobile/features/account/components/CityPickerSheet.js';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocationField } from './LocationField.js';

/**
 * The `cityId`, `point` and `address` fields of the enclosing form. Another city removes the pin,
 * and another currency also empties the field `amountName`.
 * @param {{title: string, amountName: string}} props
 * @returns {import('react').ReactNode}
 */
export function LocationCard({ title, amountName }) {
  const { t } = useTranslation('location');
  const { formatCityName } = useFormat();
  const toast = useToast();
  const { clearErrors, getValues, setValue } = useFormContext();
  const cityPicker = useDisclosure();
  const { value: cityId, onChange: setCityId } = useFormField('cityId');
  const { fieldRef: pointRef, ...point } = useFormField('point');
  const { fieldRef: addressRef, ...address } = useFormField('address');
  const city = getCity(cityId);

  function changeCity(nextCityId) {
    if (nextCityId === cityId) return;
    setCityId(nextCityId);
    point.onChange(null);
    const changesCurrency = getCityCurrency(getCity(nextCityId)) !== getCityCurrency(city);
    if (changesCurrency && getValues(amountName)) {
      setValue(amountName, '');
      toast.show(t('currencyChanged'));
    }
  }

  function changeAddress(text) {
    address.onChange(text);
    // An address also satisfies the location requirement, whose error belongs to `point`.
    clearErrors('point');
  }

  return (
    <Card ref={pointRef} collapsable={false} title={title}>
      <SelectField
        label={t('account:city.label')}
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
