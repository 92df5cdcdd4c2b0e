import { NOTIFICATION_SETTING } from '@podmoga/domain';

/** The icon of each notification setting, and of the notifications that belong to it. */
export const SETTING_ICONS = {
  [NOTIFICATION_SETTING.MESSAGES]: 'chatbubble',
  [NOTIFICATION_SETTING.RESPONSES]: 'paper-plane',
  [NOTIFICATION_SETTING.INTERVIEWS]: 'calendar',
  [NOTIFICATION_SETTING.VACANCIES]: 'hourglass',
  [NOTIFICATION_SETTING.SAVED_SEARCHES]: 'search',
  [NOTIFICATION_SETTING.ACCOUNT]: 'shield-checkmark',
};
