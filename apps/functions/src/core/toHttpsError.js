import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

const STATUS_BY_ERROR_CODE = {
  [ERROR_CODE.UNAUTHENTICATED]: 'unauthenticated',
  [ERROR_CODE.ACCOUNT_BLOCKED]: 'permission-denied',
  [ERROR_CODE.ROLE_REQUIRED]: 'permission-denied',
  [ERROR_CODE.FORBIDDEN]: 'permission-denied',
  [ERROR_CODE.NOT_FOUND]: 'not-found',
  [ERROR_CODE.INVALID_INPUT]: 'invalid-argument',
  [ERROR_CODE.PAYLOAD_TOO_LARGE]: 'invalid-argument',
  [ERROR_CODE.BUSY]: 'aborted',
  [ERROR_CODE.NETWORK]: 'unavailable',
};

const ERROR_CODE_BY_GRPC_STATUS = {
  [GrpcStatus.ABORTED]: ERROR_CODE.BUSY,
  [GrpcStatus.DEADLINE_EXCEEDED]: ERROR_CODE.NETWORK,
  [GrpcStatus.UNAVAILABLE]: ERROR_CODE.NETWORK,
};

/**
 * Converts an expected failure to an `HttpsError` whose `details` are `{code, params}`.
 * @param {Error} error
 * @returns {Error} `error` itself when it is unexpected; the SDK logs it and answers `internal`.
 */
export function toHttpsError(error) {
  const code = error instanceof DomainError ? error.code : ERROR_CODE_BY_GRPC_STATUS[error.code];
  if (!code) return error;
  const status = STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition';
  return new HttpsError(status, code, { code, params: error.params ?? {} });
}
