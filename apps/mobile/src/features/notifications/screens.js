import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen.js';
import { NotificationsScreen } from './screens/NotificationsScreen.js';

/** Stack screens by route name. */
export const screens = {
  Notifications: NotificationsScreen,
  NotificationSettings: NotificationSettingsScreen,
};
