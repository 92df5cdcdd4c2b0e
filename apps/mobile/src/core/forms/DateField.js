import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters/index.js';
import { useDisclosure } from '../components/index.js';
import { useFormat } from '../format/index.js';
import { SelectField } from './SelectField.js';
import { useFormField } from './useFormField.js';

const DEFAULT_TIME = '12:00';

/**
 * @typedef {import('./Field.js').FieldProps & {mode?: 'date' | 'time', min?: string, max?: string,
 *   placeholder?: string}} DateFieldProps
 */

function clampDate(isoDate, min = isoDate, max = isoDate) {
  if (isoDate < min) {
    return min;
  }
  return isoDate > max ? max : isoDate;
}

/**
 * A field that opens the system picker. `value` is `YYYY-MM-DD`, or `HH:mm` in time mode. An
 * optional field can be cleared to null.
 * @param {DateFieldProps & {value: string | null, onChange: (value: string | null) => void}} props
 * @returns {import('react').ReactNode}
 */
export function DateField({ mode = 'date', value, onChange, min, max, ...props }) {
  const { t } = useTranslation('ui');
  const { DateTimePicker } = useAdapters();
  const { formatCalendarDate } = useFormat();
  const picker = useDisclosure();
  const isDate = mode === 'date';

  function getInitialValue() {
    return isDate
      ? clampDate(value || format(new Date(), 'yyyy-MM-dd'), min, max)
      : value || DEFAULT_TIME;
  }

  function confirmValue(pickedValue) {
    picker.close();
    onChange(pickedValue);
  }

  return (
    <>
      <SelectField
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        value={value && isDate ? formatCalendarDate(value) : value}
        onPress={picker.open}
        onClear={props.optional ? () => onChange(null) : undefined}
        {...props}
      />
      {picker.sheetProps.visible && (
        <DateTimePicker
          mode={mode}
          value={getInitialValue()}
          min={min}
          max={max}
          title={props.label}
          confirmLabel={t('form.done')}
          onConfirm={confirmValue}
          onCancel={picker.close}
        />
      )}
    </>
  );
}

/**
 * A DateField bound to a form field.
 * @param {DateFieldProps & {name: string}} props
 * @returns {import('react').ReactNode}
 */
export function FormDateField({ name, ...props }) {
  const { t } = useTranslation('ui');
  const { value, onChange, error, fieldRef } = useFormField(name);
  // The general text for a missing value asks the user to type.
  const missingValueError = props.mode === 'time' ? t('form.timeRequired') : t('form.dateRequired');
  return (
    <DateField
      ref={fieldRef}
      value={value}
      onChange={onChange}
      error={error && !value ? missingValueError : error}
      {...props}
    />
  );
}
