import { createHmac, timingSafeEqual } from 'node:crypto';
import { COLLECTION, DAY_MS, DomainError, ERROR_CODE, SIGN_IN_CODE } from '@podmoga/domain';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { checkRateLimit } from '@podmoga/functions/core/rateLimits.js';

/** @typedef {import('@podmoga/functions/createFunctions.js').Context} Context */
/** @typedef {import('./contacts.js').Contact} Contact */

/** Wrong codes for one contact, across resends. */
export const FAILURE_LIMIT = { action: 'codeFailure', limit: 20, windowMs: DAY_MS };

/**
 * A keyed hash, so that a copy of the database reveals no code, contact or IP address.
 * @param {Context} context
 * @param {...string} parts
 * @returns {string} Hexadecimal digits.
 */
export function calculateKeyedHash({ settings }, ...parts) {
  return createHmac('sha256', settings.codeSecret).update(JSON.stringify(parts)).digest('hex');
}

/**
 * @param {Context} context
 * @param {Contact} contact
 * @returns {FirebaseFirestore.DocumentReference} Its id is also the contact's rate limit subject.
 */
export function getCodeReference(context, contact) {
  const contactHash = calculateKeyedHash(context, contact.value);
  return context.db.collection(COLLECTION.SIGN_IN_CODES).doc(contactHash);
}

function createWrongCodeError(attemptCount) {
  const remainingAttemptCount = SIGN_IN_CODE.MAX_ATTEMPT_COUNT - attemptCount;
  return remainingAttemptCount > 0
    ? new DomainError(ERROR_CODE.CODE_INCORRECT, { remainingAttemptCount })
    : new DomainError(ERROR_CODE.CODE_ATTEMPTS_EXCEEDED);
}

/**
 * Checks a code and, when it is correct, runs `applyCode` in the transaction that consumes it.
 * @template T
 * @param {Context} context
 * @param {{contact: Contact, code: string}} attempt
 * @param {(transaction: FirebaseFirestore.Transaction) => Promise<T>} applyCode When it throws, the
 *   code stays valid.
 * @returns {Promise<T>}
 */
export async function redeemCode(context, { contact, code }, applyCode) {
  const reference = getCodeReference(context, contact);
  const codeHash = calculateKeyedHash(context, contact.value, code);

  // A wrong code is returned rather than thrown, because a throw would roll back its count.
  const { error, result } = await context.db.runTransaction(async (transaction) => {
    const stored = await readDocument(reference, transaction);
    if (!stored?.codeHash || stored.expiresAt.toMillis() <= context.clock.now()) {
      throw new DomainError(ERROR_CODE.CODE_EXPIRED);
    }
    if (stored.attemptCount >= SIGN_IN_CODE.MAX_ATTEMPT_COUNT) {
      throw new DomainError(ERROR_CODE.CODE_ATTEMPTS_EXCEEDED);
    }
    const failureLimit = { ...FAILURE_LIMIT, subjectId: reference.id };
    const recordFailure = await checkRateLimit(context, transaction, failureLimit);

    if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(stored.codeHash))) {
      const attemptCount = stored.attemptCount + 1;
      recordFailure();
      transaction.update(reference, { attemptCount });
      return { error: createWrongCodeError(attemptCount) };
    }
    const appliedResult = await applyCode(transaction);
    transaction.delete(reference);
    return { result: appliedResult };
  });

  if (error) throw error;
  return result;
}
