/** Roles of an account. Only the server assigns them. */
export const ROLE = { EMPLOYER: 'employer', WORKER: 'worker', MODERATOR: 'moderator' };

/** Languages of the interface. */
export const LANGUAGE = { RU: 'ru', EN: 'en' };

/** Currencies of the covered countries. */
export const CURRENCY = { RUB: 'RUB', KZT: 'KZT' };

/** The two kinds of searchable document. */
export const LISTING_TYPE = { WORKER: 'worker', VACANCY: 'vacancy' };

/** Job categories, in display order. */
export const CATEGORY = {
  NANNY: 'nanny',
  CLEANING: 'cleaning',
  TUTOR: 'tutor',
  CARER: 'carer',
  HOUSEKEEPER: 'housekeeper',
  COOK: 'cook',
  DRIVER: 'driver',
  OTHER: 'other',
};

/** Work schedules, in display order. */
export const SCHEDULE = {
  FULL_TIME: 'full_time',
  PART_TIME: 'part_time',
  SHIFTS: 'shifts',
  ROTATION: 'rotation',
  SIDE_JOB: 'side_job',
  TEMPORARY: 'temporary',
};

/** The period that a budget pays for. Amounts in different units are never compared. */
export const BUDGET_UNIT = { HOUR: 'hour', SHIFT: 'shift', DAY: 'day', MONTH: 'month' };

/** Subjects that a tutor teaches. */
export const TUTOR_SUBJECT = {
  PRIMARY_SCHOOL: 'primary_school',
  MATHS: 'maths',
  PHYSICS: 'physics',
  ENGLISH: 'english',
  EXAM_PREPARATION: 'exam_preparation',
  RUSSIAN: 'russian',
  KAZAKH: 'kazakh',
  CHEMISTRY: 'chemistry',
  MUSIC: 'music',
};

/** Languages that a worker speaks, as ISO 639-1 codes. */
export const SPOKEN_LANGUAGE = {
  RUSSIAN: 'ru',
  KAZAKH: 'kk',
  ENGLISH: 'en',
  UZBEK: 'uz',
  KYRGYZ: 'ky',
  TAJIK: 'tg',
  ARMENIAN: 'hy',
  TATAR: 'tt',
  GERMAN: 'de',
  FRENCH: 'fr',
};

/** Ages that a nanny works with: under 1, 1–3, 3–7, and 7 or older. */
export const CHILD_AGE_GROUP = {
  INFANT: 'infant',
  TODDLER: 'toddler',
  PRESCHOOL: 'preschool',
  SCHOOL: 'school',
};

/** Whether a worker takes new work. */
export const AVAILABILITY = {
  LOOKING: 'looking',
  SIDE_JOBS: 'side_jobs',
  NOT_LOOKING: 'not_looking',
};

/** Life cycle of a vacancy. */
export const VACANCY_STATUS = {
  DRAFT: 'draft',
  PUBLISHED: 'published',
  PAUSED: 'paused',
  CLOSED: 'closed',
};

/** Life cycle of a response. */
export const RESPONSE_STATUS = {
  SENT: 'sent',
  VIEWED: 'viewed',
  SHORTLISTED: 'shortlisted',
  INVITED: 'invited',
  DECLINED: 'declined',
  WITHDRAWN: 'withdrawn',
};

/** Kinds of chat message. */
export const MESSAGE_KIND = { TEXT: 'text', INVITATION: 'invitation' };

/** Life cycle of an interview invitation. */
export const INVITATION_STATUS = {
  PENDING: 'pending',
  ACCEPTED: 'accepted',
  DECLINED: 'declined',
  CANCELLED: 'cancelled',
};

/** Purposes of a stored image. */
export const IMAGE_KIND = {
  PROFILE_PHOTO: 'profile_photo',
  CERTIFICATE: 'certificate',
  IDENTITY_DOCUMENT: 'identity_document',
};

/** Kinds of identity check. */
export const VERIFICATION_KIND = { WORKER_PASSPORT: 'worker_passport', EMPLOYER_ID: 'employer_id' };

/** Life cycle of an identity check. */
export const VERIFICATION_STATUS = {
  PENDING: 'pending',
  VERIFIED: 'verified',
  REJECTED: 'rejected',
};

/** Kinds of content that a user can report. */
export const REPORT_TARGET_TYPE = {
  PROFILE: 'profile',
  VACANCY: 'vacancy',
  REVIEW: 'review',
  REPLY: 'reply',
  MESSAGE: 'message',
};

/** Causes of `hidden`. Content is visible again only when every cause is removed. */
export const HIDDEN_REASON = { REPORTS: 'reports', MODERATOR: 'moderator', BLOCKED: 'blocked' };

/** Keys of `users.notificationSettings`. */
export const NOTIFICATION_SETTING = {
  MESSAGES: 'messages',
  RESPONSES: 'responses',
  INTERVIEWS: 'interviews',
  VACANCIES: 'vacancies',
  SAVED_SEARCHES: 'savedSearches',
  ACCOUNT: 'account',
};
