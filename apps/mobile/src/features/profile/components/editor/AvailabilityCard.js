import {
  AVAILABILITY,
  getCity,
  getCityDate,
  getFutureAvailableDate,
  SCHEDULE,
} from '@podmoga/domain';
import { Card } from '@podmoga/mobile/core/components/index.js';
import {
  DateField,
  FormChips,
  useEnumOptions,
  useFormField,
} from '@podmoga/mobile/core/forms/index.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

function AvailableFromField() {
  const { t } = useTranslation('profile');
  const { value: availableFrom, onChange } = useFormField('availableFrom');
  const cityId = useWatch({ name: 'cityId' });
  const [nowMs] = useState(Date.now);
  return (
    <DateField
      optional
      label={t('fields.availableFrom')}
      placeholder={t('fields.availableNow')}
      min={getCityDate(getCity(cityId), nowMs)}
      value={getFutureAvailableDate({ availableFrom, cityId }, nowMs)}
      onChange={onChange}
    />
  );
}

/**
 * Whether the worker takes new work, from when, and on which schedules.
 * @returns {import('react').ReactNode}
 */
export function AvailabilityCard() {
  const { t } = useTranslation('profile');
  const availability = useWatch({ name: 'availability' });
  const availabilityOptions = useEnumOptions(AVAILABILITY, 'availability');
  const scheduleOptions = useEnumOptions(SCHEDULE, 'schedule');
  return (
    <Card title={t('sections.availability')}>
      <FormChips
        name="availability"
        label={t('fields.availability')}
        options={availabilityOptions}
      />
      {availability !== AVAILABILITY.NOT_LOOKING && <AvailableFromField />}
      <FormChips
        multiple
        name="schedules"
        label={t('fields.schedules')}
        options={scheduleOptions}
      />
    </Card>
  );
}
