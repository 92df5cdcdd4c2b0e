import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { open: openDialog, dismiss: dismissDialog } = DateTimePickerAndroid;

function createPicker(props) {
  return <AndroidDateTimePicker mode="time" value="18:30" {...props} />;
}

beforeEach(() => jest.clearAllMocks());

test('opens the dialog once and confirms through the latest callback', () => {
  const onConfirm = jest.fn();
  render(createPicker({ onConfirm: jest.fn() }));
  screen.rerender(createPicker({ onConfirm }));

  openDialog.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 15, 9, 5));

  expect(openDialog).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith('09:05');
});

test('reports a dismissed dialog', () => {
  const onCancel = jest.fn();
  render(createPicker({ onCancel }));

  openDialog.mock.lastCall[0].onDismiss();

  expect(onCancel).toHaveBeenCalled();
});

test('closes the dialog on unmount', () => {
  render(createPicker());

  screen.unmount();

  expect(dismissDialog).toHaveBeenCalledWith('time');
});
