import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { SelectField, useFormField } from '@podmoga/mobile/core/forms/index.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

/**
 * A form field that opens the system's date or time picker.
 * @param {{name: string, mode: 'date' | 'time', label: string, hint?: string, icon: string,
 *   initialValue: string, min?: string, max?: string, formatValue?: (value: string) => string}} props
 *   The picker opens on `initialValue` while the field is empty.
 * @returns {import('react').ReactNode}
 */
export function FormDateTimeField({
  name,
  label,
  hint,
  icon,
  initialValue,
  formatValue = String,
  ...pickerProps
}) {
  const { t } = useTranslation('common');
  const { DateTimePicker } = useAdapters();
  const { value, onChange, error, fieldRef } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <SelectField
        ref={fieldRef}
        {...{ label, hint, icon, error }}
        value={value && formatValue(value)}
        onPress={openPicker}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          value={value ?? initialValue}
          title={label}
          confirmLabel={t('action.done')}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
