/** Firestore collection names. `docs/data-model.md` describes their fields. */
export const COLLECTION = {
  ADDRESSES: 'addresses',
  AUDIT_LOG: 'auditLog',
  CERTIFICATES: 'certificates',
  CITIES: 'cities',
  CONVERSATIONS: 'conversations',
  DELETED_VACANCIES: 'deletedVacancies',
  DEVICE_TOKENS: 'deviceTokens',
  HIDDEN_MESSAGES: 'hiddenMessages',
  HIDDEN_REPLIES: 'hiddenReplies',
  IMAGES: 'images',
  INTERVIEWS: 'interviews',
  JOB_CURSORS: 'jobCursors',
  LISTS: 'lists',
  MESSAGES: 'messages',
  MODERATION_CASES: 'moderationCases',
  NOTIFICATIONS: 'notifications',
  PAY_GUIDES: 'payGuides',
  PUBLIC_USERS: 'publicUsers',
  PUSH_RECEIPTS: 'pushReceipts',
  RATE_LIMITS: 'rateLimits',
  REPORTS: 'reports',
  RESPONSES: 'responses',
  REVIEWS: 'reviews',
  SAVED_SEARCHES: 'savedSearches',
  SIGN_IN_CODES: 'signInCodes',
  USERS: 'users',
  VACANCIES: 'vacancies',
  VERIFICATIONS: 'verifications',
  WORKER_PROFILES: 'workerProfiles',
};

/** Document ids in `users/{uid}/lists`. */
export const USER_LIST = { BLOCKED_USERS: 'blockedUsers', FAVORITES: 'favorites' };

/** Id of the worker profile's document in `users/{uid}/addresses`. */
export const PROFILE_ADDRESS_ID = 'profile';

/**
 * @param {{vacancyId: string, workerId: string}} ids
 * @returns {string}
 */
export function getResponseId({ vacancyId, workerId }) {
  return `${vacancyId}_${workerId}`;
}

/**
 * @param {{employerId: string, workerId: string}} ids
 * @returns {string}
 */
export function getConversationId({ employerId, workerId }) {
  return `${employerId}_${workerId}`;
}

/**
 * @param {{workerId: string, authorId: string}} ids
 * @returns {string}
 */
export function getReviewId({ workerId, authorId }) {
  return `${workerId}_${authorId}`;
}

/**
 * @param {{userId: string, kind: string}} ids
 * @returns {string}
 */
export function getVerificationId({ userId, kind }) {
  return `${userId}_${kind}`;
}
