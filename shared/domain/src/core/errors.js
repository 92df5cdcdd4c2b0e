/** Reasons for which an action is refused. The app translates each of them. */
export const ERROR_CODE = {
  UNAUTHENTICATED: 'unauthenticated',
  ACCOUNT_BLOCKED: 'account_blocked',
  ROLE_REQUIRED: 'role_required',
  FORBIDDEN: 'forbidden',
  NOT_FOUND: 'not_found',
  INVALID_INPUT: 'invalid_input',
  PAYLOAD_TOO_LARGE: 'payload_too_large',
  INVALID_TRANSITION: 'invalid_transition',
  /** Params: `retryAt`. */
  RATE_LIMITED: 'rate_limited',
  /** A transaction lost to concurrent writes; the same call can be repeated. */
  BUSY: 'busy',
  /** The device or the server is unreachable; the same call can be repeated. */
  NETWORK: 'network',

  CONTACT_INVALID: 'contact_invalid',
  CONTACT_TAKEN: 'contact_taken',
  PHONE_UNSUPPORTED: 'phone_unsupported',
  SMS_UNAVAILABLE: 'sms_unavailable',
  CODE_SEND_FAILED: 'code_send_failed',
  /** Params: `retryAt`. */
  CODE_RESEND_TOO_SOON: 'code_resend_too_soon',
  /** Params: `remainingAttemptCount`. */
  CODE_INCORRECT: 'code_incorrect',
  CODE_EXPIRED: 'code_expired',
  CODE_ATTEMPTS_EXCEEDED: 'code_attempts_exceeded',
  CONSENT_REQUIRED: 'consent_required',

  IMAGE_INVALID: 'image_invalid',
  /** Params: `maxMegabytes`, `maxMegapixels`. */
  IMAGE_TOO_LARGE: 'image_too_large',
  /** Params: `max`. */
  CERTIFICATE_LIMIT: 'certificate_limit',
  PROFILE_NOT_PUBLISHED: 'profile_not_published',
  CONTENT_HIDDEN: 'content_hidden',

  VACANCY_INCOMPLETE: 'vacancy_incomplete',
  VACANCY_UNAVAILABLE: 'vacancy_unavailable',
  /** Params: `max`. */
  VACANCY_LIMIT: 'vacancy_limit',
  /** Params: `max`. */
  DRAFT_LIMIT: 'draft_limit',
  OWN_VACANCY: 'own_vacancy',
  ALREADY_RESPONDED: 'already_responded',
  /** Params: `limit`, `retryAt`. */
  RESPONSE_LIMIT: 'response_limit',

  /** Params: `limit`, `retryAt`. */
  CONVERSATION_LIMIT: 'conversation_limit',
  /** The other user is deleted or blocked, or one of the two has blocked the other. */
  USER_UNAVAILABLE: 'user_unavailable',
  INVITATION_IN_PAST: 'invitation_in_past',
  PHONE_HIDDEN: 'phone_hidden',
  /** Params: `limit`, `retryAt`. */
  PHONE_LOOKUP_LIMIT: 'phone_lookup_limit',

  ALREADY_REPLIED: 'already_replied',
  EDIT_WINDOW_CLOSED: 'edit_window_closed',
  VERIFICATION_PENDING: 'verification_pending',
  ALREADY_VERIFIED: 'already_verified',
  ALREADY_REPORTED: 'already_reported',
  ALREADY_DECIDED: 'already_decided',
  OWN_CASE: 'own_case',

  /** Params: `max`. */
  SAVED_SEARCH_LIMIT: 'saved_search_limit',
  /** Params: `max`. */
  LIST_FULL: 'list_full',
};

/** An expected refusal, thrown by functions and by the app's services alike. */
export class DomainError extends Error {
  /**
   * @param {string} code An `ERROR_CODE` value.
   * @param {object} [params] JSON values for the translated message; times are epoch milliseconds.
   */
  constructor(code, params = {}) {
    super(code);
    this.name = 'DomainError';
    this.code = code;
    this.params = params;
  }
}
