import { NOTIFICATION_SETTING } from '../core/enums.js';

/** Events that notify a user, with the `params` that each carries. */
export const NOTIFICATION_KIND = {
  /** Params: `text`. Sent by push only; the chat list has its own unread counts. */
  MESSAGE: 'message',
  /** Params: `vacancyTitle`. */
  RESPONSE_CREATED: 'response_created',
  /** Params: `vacancyTitle`, `status` (shortlisted, declined or withdrawn). */
  RESPONSE_STATUS_CHANGED: 'response_status_changed',
  /** Params: `inviteAt` (epoch milliseconds), `cityId`. */
  INVITATION_CREATED: 'invitation_created',
  /** Params: `inviteAt`, `cityId`, `status` (accepted, declined or cancelled). */
  INVITATION_STATUS_CHANGED: 'invitation_status_changed',
  /** Params: `vacancyTitle`. */
  VACANCY_EXPIRING: 'vacancy_expiring',
  /** Params: `vacancyTitle`. Sent to applicants when a vacancy is closed or deleted. */
  VACANCY_CLOSED: 'vacancy_closed',
  /** Params: `vacancyTitle`. Sent to the other applicants when a worker is hired. */
  VACANCY_FILLED: 'vacancy_filled',
  /** No params. Sent to applicants who awaited the decision of a deleted employer. */
  EMPLOYER_DELETED: 'employer_deleted',
  /** Params: `vacancyTitle`. Asks the hired worker to update their availability. */
  HIRED: 'hired',
  /** Params: `listingType`, `category`, `vacancyTitle` (`null` for a worker). */
  SAVED_SEARCH_MATCH: 'saved_search_match',
  /** Params: `rating`. */
  REVIEW_CREATED: 'review_created',
  /** No params. */
  REVIEW_REPLIED: 'review_replied',
  /** Params: `status` (verified or rejected). */
  VERIFICATION_DECIDED: 'verification_decided',
  /** Params: `targetType`. */
  CONTENT_HIDDEN: 'content_hidden',
};

/** The key of `users.notificationSettings` that allows a push of each kind. */
export const NOTIFICATION_SETTING_BY_KIND = {
  [NOTIFICATION_KIND.MESSAGE]: NOTIFICATION_SETTING.MESSAGES,
  [NOTIFICATION_KIND.RESPONSE_CREATED]: NOTIFICATION_SETTING.RESPONSES,
  [NOTIFICATION_KIND.RESPONSE_STATUS_CHANGED]: NOTIFICATION_SETTING.RESPONSES,
  [NOTIFICATION_KIND.VACANCY_CLOSED]: NOTIFICATION_SETTING.RESPONSES,
  [NOTIFICATION_KIND.VACANCY_FILLED]: NOTIFICATION_SETTING.RESPONSES,
  [NOTIFICATION_KIND.EMPLOYER_DELETED]: NOTIFICATION_SETTING.RESPONSES,
  [NOTIFICATION_KIND.HIRED]: NOTIFICATION_SETTING.RESPONSES,
  [NOTIFICATION_KIND.INVITATION_CREATED]: NOTIFICATION_SETTING.INTERVIEWS,
  [NOTIFICATION_KIND.INVITATION_STATUS_CHANGED]: NOTIFICATION_SETTING.INTERVIEWS,
  [NOTIFICATION_KIND.VACANCY_EXPIRING]: NOTIFICATION_SETTING.VACANCIES,
  [NOTIFICATION_KIND.SAVED_SEARCH_MATCH]: NOTIFICATION_SETTING.SAVED_SEARCHES,
  [NOTIFICATION_KIND.REVIEW_CREATED]: NOTIFICATION_SETTING.ACCOUNT,
  [NOTIFICATION_KIND.REVIEW_REPLIED]: NOTIFICATION_SETTING.ACCOUNT,
  [NOTIFICATION_KIND.VERIFICATION_DECIDED]: NOTIFICATION_SETTING.ACCOUNT,
  [NOTIFICATION_KIND.CONTENT_HIDDEN]: NOTIFICATION_SETTING.ACCOUNT,
};

/**
 * The screen that a notification opens, and the role in which it opens.
 * @typedef {{role: string | null, screen: string, params?: object}} NotificationTarget
 */

/**
 * @typedef {object} Notification
 * @property {string} id
 * @property {string} kind A `NOTIFICATION_KIND` value.
 * @property {string | null} actorId The user who caused the event.
 * @property {object} params
 * @property {NotificationTarget} target
 * @property {boolean} read
 * @property {number} createdAt
 */
