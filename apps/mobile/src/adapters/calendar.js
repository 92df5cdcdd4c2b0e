import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_WITHOUT_PERMISSION = 17;
const RESULT_BY_ACTION = { saved: 'saved', canceled: 'canceled', deleted: 'canceled' };

async function createEvent(event) {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_WITHOUT_PERMISSION;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) {
    return 'denied';
  }
  const { action } = await createEventInCalendarAsync(event);
  return RESULT_BY_ACTION[action] ?? 'unknown';
}

/** @type {import('../core/adapters/types.js').CalendarAdapter} */
export const calendar = { createEvent };
