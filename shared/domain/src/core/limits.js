/** Milliseconds in a minute. */
export const MINUTE_MS = 60_000;

/** Milliseconds in an hour. */
export const HOUR_MS = 60 * MINUTE_MS;

/** Milliseconds in a day. */
export const DAY_MS = 24 * HOUR_MS;

/**
 * Limits that `firestore.rules` also enforces; the rules tests hold both to the same values.
 * A length is a count of UTF-16 code units. Limits that only a function enforces are declared
 * beside their feature.
 */
export const LIMITS = {
  DISPLAY_NAME_MAX_LENGTH: 60,
  ADDRESS_MAX_LENGTH: 200,
  AMOUNT_MAX: 10_000_000,

  WORKER_MIN_AGE: 18,
  WORKER_MAX_AGE: 100,
  EXPERIENCE_MAX_YEARS: 70,
  SKILL_MAX_COUNT: 20,
  SKILL_MAX_LENGTH: 40,
  ABOUT_MAX_LENGTH: 2000,
  EDUCATION_MAX_LENGTH: 500,
  HOBBIES_MAX_LENGTH: 300,
  CITIZENSHIP_MAX_LENGTH: 60,
  CERTIFICATE_TITLE_MAX_LENGTH: 100,

  VACANCY_TITLE_MAX_LENGTH: 100,
  VACANCY_DESCRIPTION_MIN_LENGTH: 30,
  VACANCY_DESCRIPTION_MAX_LENGTH: 3000,

  MESSAGE_MAX_LENGTH: 4000,

  REVIEW_MIN_LENGTH: 20,
  REVIEW_MAX_LENGTH: 2000,
  REVIEW_EDIT_WINDOW_MS: 7 * DAY_MS,

  FAVORITE_MAX_COUNT: 200,
  BLOCKED_USER_MAX_COUNT: 500,
};
