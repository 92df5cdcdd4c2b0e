export * from './describeNotification.js';
export * from './notificationKinds.js';
