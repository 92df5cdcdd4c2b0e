import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from './calendar.js';

jest.mock('expo-calendar/legacy');

const EVENT = {
  title: 'Собеседование',
  startDate: new Date('2027-01-15T05:00:00Z'),
  endDate: new Date('2027-01-15T06:00:00Z'),
  location: 'Кофейня у метро',
};

function setSystemVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  setSystemVersion(Platform.select({ ios: '17.0', android: 34 }));
  createEventInCalendarAsync.mockReset().mockResolvedValue({ action: 'saved' });
  requestCalendarPermissionsAsync.mockReset().mockResolvedValue({ granted: false });
});

test('opens the event editor without requesting a permission', async () => {
  await calendar.createEvent(EVENT);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
});

test.each([
  ['saved', 'saved'],
  ['canceled', 'canceled'],
  ['done', 'unknown'],
])('reports the editor action %s as %s', async (action, expectedResult) => {
  createEventInCalendarAsync.mockResolvedValue({ action });

  expect(await calendar.createEvent(EVENT)).toBe(expectedResult);
});

test('reports a refused permission only on iOS 16', async () => {
  setSystemVersion(Platform.select({ ios: '16.7.2', android: 16 }));

  expect(await calendar.createEvent(EVENT)).toBe(Platform.OS === 'ios' ? 'denied' : 'saved');
});
