/** The id of the app's only Android notification channel, and the default channel for FCM. */
export const NOTIFICATION_CHANNEL_ID = 'default';
