import { formatPickerValue, parsePickerValue, toNativePickerProps } from './pickerValues.js';

test.each([
  ['date', '2027-01-01'],
  ['date', '2028-02-29'],
  ['time', '00:05'],
  ['time', '23:59'],
])('keeps the %s %s through a round trip', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});

test.each([
  ['2026-12-31', '2027-01-10'],
  ['2027-01-15', '2027-01-15'],
  ['2027-03-01', '2027-01-20'],
])('clamps %s to %s within min and max', (value, expectedValue) => {
  const props = toNativePickerProps({ mode: 'date', value, min: '2027-01-10', max: '2027-01-20' });

  expect(formatPickerValue('date', props.value)).toBe(expectedValue);
});
