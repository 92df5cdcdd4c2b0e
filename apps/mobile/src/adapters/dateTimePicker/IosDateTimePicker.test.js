import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/index.js';
import { IosDateTimePicker } from './IosDateTimePicker.js';

jest.mock('@react-native-community/datetimepicker', () => () => null);

async function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderScreen(
    <IosDateTimePicker
      mode="date"
      value="2027-01-15"
      title="Дата начала"
      confirmLabel="Готово"
      {...callbacks}
    />,
  );
  return callbacks;
}

function selectDate(date) {
  fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, date);
}

// The sheet animates on timers.
beforeAll(() => jest.useFakeTimers());

test('confirms the selected date', async () => {
  const { onConfirm } = await renderPicker();

  selectDate(new Date(2027, 1, 1, 12));
  fireEvent.press(screen.getByRole('button', { name: 'Готово' }));

  expect(onConfirm.mock.calls).toEqual([['2027-02-01']]);
});

test('discards the selection when the sheet is closed', async () => {
  const { onConfirm, onCancel } = await renderPicker();

  selectDate(new Date(2027, 1, 1, 12));
  fireEvent.press(screen.getByRole('button', { name: 'Закрыть' }));

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
