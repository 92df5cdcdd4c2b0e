import { DomainError, ERROR_CODE, HOUR_MS, MINUTE_MS, VALIDATION_CODE } from '@podmoga/domain';

const ERROR_CODES = Object.values(ERROR_CODE);
const VALIDATION_CODES = Object.values(VALIDATION_CODE);

/** Rounds up, so that the action is available at the stated time. */
function formatDelay(t, delayMs) {
  if (delayMs <= MINUTE_MS) {
    return t('errors:delay.seconds', { count: Math.max(1, Math.ceil(delayMs / 1000)) });
  }
  if (delayMs <= HOUR_MS) {
    return t('errors:delay.minutes', { count: Math.ceil(delayMs / MINUTE_MS) });
  }
  return t('errors:delay.hours', { count: Math.ceil(delayMs / HOUR_MS) });
}

/**
 * @param {unknown} error
 * @returns {boolean} Whether repeating the same request can succeed.
 */
export function isRetryableError(error) {
  return error?.code === ERROR_CODE.NETWORK || error?.code === ERROR_CODE.BUSY;
}

/**
 * @param {import('i18next').TFunction} t Of any namespace.
 * @param {unknown} error
 * @returns {string} The text of a `DomainError`, or a general text for any other error.
 */
export function getErrorMessage(t, error) {
  if (!(error instanceof DomainError) || !ERROR_CODES.includes(error.code)) {
    return t('errors:unexpected');
  }
  const { retryAt, remainingAttemptCount, ...params } = error.params;
  return t(`errors:error.${error.code}`, {
    ...params,
    count: remainingAttemptCount ?? params.limit ?? params.max,
    delay: retryAt && formatDelay(t, retryAt - Date.now()),
  });
}

/**
 * @param {import('i18next').TFunction} t Of any namespace.
 * @param {string | {code: string, params?: object} | undefined} message A yup message.
 * @returns {string | undefined} `undefined` when there is no `message`.
 */
export function getValidationMessage(t, message) {
  if (!message) return undefined;
  const { code, params = {} } = typeof message === 'string' ? { code: message } : message;
  const knownCode = VALIDATION_CODES.includes(code) ? code : VALIDATION_CODE.INVALID;
  return t(`errors:validation.${knownCode}`, { ...params, count: params.min ?? params.max });
}
