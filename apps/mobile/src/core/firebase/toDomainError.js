import { DomainError, ERROR_CODE } from '@podmoga/domain';

const ERROR_CODE_BY_FIREBASE_CODE = {
  aborted: ERROR_CODE.BUSY,
  'deadline-exceeded': ERROR_CODE.NETWORK,
  'not-found': ERROR_CODE.NOT_FOUND,
  'permission-denied': ERROR_CODE.FORBIDDEN,
  'resource-exhausted': ERROR_CODE.BUSY,
  unauthenticated: ERROR_CODE.UNAUTHENTICATED,
  unavailable: ERROR_CODE.NETWORK,
  'auth/network-request-failed': ERROR_CODE.NETWORK,
  'auth/user-disabled': ERROR_CODE.ACCOUNT_BLOCKED,
  'functions/deadline-exceeded': ERROR_CODE.NETWORK,
  // The SDK reports a failed connection and a crashed function with the same code.
  'functions/internal': ERROR_CODE.NETWORK,
  'functions/resource-exhausted': ERROR_CODE.BUSY,
  'functions/unauthenticated': ERROR_CODE.UNAUTHENTICATED,
  'functions/unavailable': ERROR_CODE.NETWORK,
};

/**
 * Converts an expected failure of the Firebase SDK to a `DomainError`.
 * @param {Error} error
 * @returns {Error} `error` itself when it is unexpected or already a `DomainError`.
 */
export function toDomainError(error) {
  if (error instanceof DomainError) return error;
  if (error.details?.code) return new DomainError(error.details.code, error.details.params);
  const code = ERROR_CODE_BY_FIREBASE_CODE[error.code];
  return code ? new DomainError(code) : error;
}
