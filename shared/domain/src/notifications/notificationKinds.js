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
