import { withTimeout } from './withTimeout.js';

const WRITE_TIMEOUT_MS = 15_000;

/**
 * Awaits the server's acknowledgement of a Firestore write. A rules refusal is `FORBIDDEN` and a
 * timeout is `NETWORK`. A timed-out write stays queued in the SDK, so a retry must reuse its id.
 * @template T
 * @param {Promise<T>} write
 * @param {{timeoutMs?: number}} [options]
 * @returns {Promise<T>}
 */
export function awaitWrite(write, { timeoutMs = WRITE_TIMEOUT_MS } = {}) {
  return withTimeout(write, timeoutMs);
}
