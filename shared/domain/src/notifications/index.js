export * from './notificationKinds.js';
