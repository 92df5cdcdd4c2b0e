import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Sheet } from '../../core/components/index.js';
import { useTheme } from '../../core/theme/index.js';
import { formatPickerValue, toNativePickerProps } from './pickerValues.js';

/**
 * The iOS picker has no dialog of its own, so it is shown in the app's sheet.
 * @param {import('../../core/adapters/types.js').DateTimePickerProps} props
 * @returns {import('react').ReactElement}
 */
export function IosDateTimePicker(props) {
  const { mode, title, confirmLabel, onConfirm, onCancel } = props;
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const nativeProps = toNativePickerProps(props);
  const [selectedDate, setSelectedDate] = useState(nativeProps.value);

  return (
    <Sheet visible title={title} onClose={onCancel}>
      <NativeDateTimePicker
        {...nativeProps}
        value={selectedDate}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <Button
        label={confirmLabel}
        onPress={() => onConfirm(formatPickerValue(mode, selectedDate))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
