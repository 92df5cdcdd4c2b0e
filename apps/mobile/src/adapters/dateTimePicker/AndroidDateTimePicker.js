import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { formatPickerValue, toNativePickerProps } from './pickerValues.js';

/**
 * Android's own dialog. The library's component form reopens it whenever a callback changes
 * identity, which discards the selection, so the imperative API opens it once.
 * @param {import('../../core/adapters/types.js').DateTimePickerProps} props
 * @returns {null}
 */
export function AndroidDateTimePicker(props) {
  const { mode, onConfirm, onCancel } = props;
  const confirmDate = useEffectEvent((date) => onConfirm(formatPickerValue(mode, date)));
  const cancelDialog = useEffectEvent(() => onCancel());
  const getNativeProps = useEffectEvent(() => toNativePickerProps(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getNativeProps(),
      is24Hour: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
