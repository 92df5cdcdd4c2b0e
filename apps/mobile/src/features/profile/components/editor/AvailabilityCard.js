import {
  AVAILABILITY,
  getCity,
  getCityDate,
  getFutureAvailableDate,
  SCHEDULE,
} from '@podmoga/domain';
import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { Card, IconButton, Row, useDisclosure } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { FormChips, SelectField, useFormField } from '@podmoga/mobile/core/forms/index.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEnumOptions } from '../../hooks/useEnumOptions.js';

function AvailableFromField() {
  const { t } = useTranslation('profile');
  const { formatCalendarDate } = useFormat();
  const { DateTimePicker } = useAdapters();
  const { open, close, sheetProps } = useDisclosure();
  const { value: availableFrom, onChange } = useFormField('availableFrom');
  const cityId = useWatch({ name: 'cityId' });
  const [nowMs] = useState(Date.now);
  const today = getCityDate(getCity(cityId), nowMs);
  const date = getFutureAvailableDate({ availableFrom, cityId }, nowMs);

  function chooseDate(chosenDate) {
    close();
    onChange(chosenDate);
  }

  return (
    <Row align="flex-end">
      <SelectField
        label={t('fields.availableFrom')}
        icon="calendar-outline"
        value={
          date
            ? t('fields.availableFromDate', { date: formatCalendarDate(date) })
            : t('fields.availableNow')
        }
        onPress={open}
        style={styles.select}
      />
      {date && (
        <IconButton
          icon="close"
          tone="secondary"
          label={t('fields.clearAvailableFrom')}
          onPress={() => onChange(null)}
        />
      )}
      {sheetProps.visible && (
        <DateTimePicker
          mode="date"
          value={date ?? today}
          min={today}
          title={t('fields.availableFrom')}
          confirmLabel={t('common:action.done')}
          onConfirm={chooseDate}
          onCancel={close}
        />
      )}
    </Row>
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

const styles = StyleSheet.create({
  select: { flex: 1 },
});
