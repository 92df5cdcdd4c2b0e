// The native pickers show a Date in the device's time zone. Both conversions use that same zone,
// so the wall-clock value survives the round trip.

// A date on which no time zone changes to or from daylight saving time.
const TIME_MODE_DATE = '2001-01-10';

function padNumber(number) {
  return String(number).padStart(2, '0');
}

/**
 * @param {'date' | 'time'} mode
 * @param {string} value 'YYYY-MM-DD' in date mode, 'HH:mm' in time mode.
 * @returns {Date}
 */
export function parsePickerValue(mode, value) {
  const dateTime = mode === 'date' ? `${value} 12:00` : `${TIME_MODE_DATE} ${value}`;
  const [year, month, day, hours, minutes] = dateTime.split(/\D/).map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

/**
 * @param {'date' | 'time'} mode
 * @param {Date} date
 * @returns {string} 'YYYY-MM-DD' in date mode, 'HH:mm' in time mode.
 */
export function formatPickerValue(mode, date) {
  return mode === 'date'
    ? [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padNumber).join('-')
    : [date.getHours(), date.getMinutes()].map(padNumber).join(':');
}

/**
 * Converts the adapter's props to those of the native picker, with `value` clamped to the range.
 * @param {import('../../core/adapters/types.js').DateTimePickerProps} props
 * @returns {{mode: 'date' | 'time', value: Date, minimumDate?: Date, maximumDate?: Date}}
 */
export function toNativePickerProps({ mode, value, min, max }) {
  const lowerBoundedValue = min && value < min ? min : value;
  const clampedValue = max && lowerBoundedValue > max ? max : lowerBoundedValue;
  return {
    mode,
    value: parsePickerValue(mode, clampedValue),
    minimumDate: min ? parsePickerValue(mode, min) : undefined,
    maximumDate: max ? parsePickerValue(mode, max) : undefined,
  };
}
