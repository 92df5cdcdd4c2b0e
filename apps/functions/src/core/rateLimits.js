import { COLLECTION, DomainError, ERROR_CODE } from '@podmoga/domain';
import { readDocument } from './documents.js';

/**
 * Checks a sliding-window limit inside `transaction`, which makes it exact under concurrent calls.
 * @param {import('../createFunctions.js').Context} context
 * @param {FirebaseFirestore.Transaction} transaction
 * @param {object} rateLimit
 * @param {string} rateLimit.action Names the limit.
 * @param {string} rateLimit.subjectId A user id, or a hash of a contact or an IP address.
 * @param {number} rateLimit.limit
 * @param {number} rateLimit.windowMs
 * @param {string} [rateLimit.itemId] Repeated use of one `itemId` within the window counts once.
 * @param {string} [rateLimit.errorCode] Thrown with `{limit, retryAt}` when the limit is reached.
 * @returns {Promise<() => void>} Records the use; call it after the transaction's last read.
 */
export async function checkRateLimit(
  { db, clock },
  transaction,
  { action, subjectId, limit, windowMs, itemId = null, errorCode = ERROR_CODE.RATE_LIMITED },
) {
  const nowMs = clock.now();
  const reference = db.collection(COLLECTION.RATE_LIMITS).doc(`${action}_${subjectId}`);
  const stored = await readDocument(reference, transaction);
  const uses = (stored?.uses ?? []).filter((use) => use.timeMs > nowMs - windowMs);

  if (itemId !== null && uses.some((use) => use.itemId === itemId)) return () => {};
  if (uses.length >= limit) {
    throw new DomainError(errorCode, { limit, retryAt: uses.at(-limit).timeMs + windowMs });
  }
  return () =>
    transaction.set(reference, {
      subjectId,
      uses: [...uses, { timeMs: nowMs, itemId }],
      deleteAt: new Date(nowMs + windowMs),
    });
}
