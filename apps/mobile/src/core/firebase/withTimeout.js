import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { toDomainError } from './toDomainError.js';

const DEFAULT_TIMEOUT_MS = 20_000;

/**
 * Awaits a request. Rejects with `NETWORK` after `timeoutMs`, and converts SDK errors.
 * @template T
 * @param {Promise<T>} request
 * @param {number} [timeoutMs]
 * @returns {Promise<T>}
 */
export async function withTimeout(request, timeoutMs = DEFAULT_TIMEOUT_MS) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => reject(new DomainError(ERROR_CODE.NETWORK)), timeoutMs);
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    throw toDomainError(error);
  } finally {
    clearTimeout(timer);
  }
}
