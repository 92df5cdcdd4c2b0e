import { httpsCallable } from 'firebase/functions';
import { toDomainError } from './toDomainError.js';

const DEFAULT_TIMEOUT_MS = 30_000;

/**
 * Calls a Cloud Function; a refusal or a failed connection throws a `DomainError`.
 * @param {import('./createFirebaseClient.js').FirebaseClient} firebase
 * @param {string} name
 * @param {object} [data] `undefined` values arrive as `null`.
 * @param {{timeoutMs?: number}} [options]
 * @returns {Promise<any>} The function's result.
 */
export async function callFunction(
  { functions },
  name,
  data = {},
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
) {
  try {
    const result = await httpsCallable(functions, name, { timeout: timeoutMs })(data);
    return result.data;
  } catch (error) {
    throw toDomainError(error);
  }
}
