import { randomInt } from 'node:crypto';
import {
  canReceiveSms,
  CONTACT_KIND,
  DAY_MS,
  DomainError,
  ERROR_CODE,
  HOUR_MS,
  requestCodeSchema,
  SIGN_IN_CODE,
} from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { checkRateLimit } from '@podmoga/functions/core/rateLimits.js';
import { parseContact } from './contacts.js';
import { getSubscriberAddress } from './getSubscriberAddress.js';
import { sendCode } from './sendCode.js';
import { calculateKeyedHash, FAILURE_LIMIT, getCodeReference } from './signInCodes.js';

const CONTACT_LIMITS = [
  { action: 'codeSendHourly', limit: 5, windowMs: HOUR_MS },
  { action: 'codeSendDaily', limit: 15, windowMs: DAY_MS },
];
// A mobile carrier puts many subscribers behind one address.
const IP_LIMIT = { action: 'codeSendIp', limit: 60, windowMs: HOUR_MS };
// Counted for SMS and e-mail separately, so that a flood of one leaves the other working.
const TOTAL_LIMIT = { action: 'codeSendTotal', limit: 1000, windowMs: HOUR_MS };

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE.LENGTH)).padStart(SIGN_IN_CODE.LENGTH, '0');
}

async function checkRateLimits(context, transaction, rateLimits, subjectId) {
  const recorders = await Promise.all(
    rateLimits.map((limit) => checkRateLimit(context, transaction, { subjectId, ...limit })),
  );
  return () => recorders.forEach((recordUse) => recordUse());
}

/** Starts the resend delay, which admits one of several concurrent requests. */
function reserveSend(context, { contact, reference, ip }) {
  return context.db.runTransaction(async (transaction) => {
    const nowMs = context.clock.now();
    const retryAt = (await readDocument(reference, transaction))?.resendAt?.toMillis();
    if (retryAt > nowMs) throw new DomainError(ERROR_CODE.CODE_RESEND_TOO_SOON, { retryAt });

    await checkRateLimits(context, transaction, [...CONTACT_LIMITS, FAILURE_LIMIT], reference.id);
    const recordRequest = await checkRateLimits(context, transaction, [
      { ...IP_LIMIT, subjectId: calculateKeyedHash(context, getSubscriberAddress(ip)) },
      { ...TOTAL_LIMIT, subjectId: contact.kind },
    ]);
    recordRequest();
    const resendAt = new Date(nowMs + SIGN_IN_CODE.RESEND_DELAY_MS);
    const deleteAt = new Date(nowMs + SIGN_IN_CODE.LIFETIME_MS);
    transaction.set(reference, { resendAt, deleteAt }, { merge: true });
  });
}

/** Replaces the previous code and counts the send against the contact. */
function activateCode(context, { contact, reference, code }) {
  return context.db.runTransaction(async (transaction) => {
    const recordSend = await checkRateLimits(context, transaction, CONTACT_LIMITS, reference.id);
    recordSend();
    const expiresAt = new Date(context.clock.now() + SIGN_IN_CODE.LIFETIME_MS);
    const codeHash = calculateKeyedHash(context, contact.value, code);
    const fields = { codeHash, expiresAt, attemptCount: 0, deleteAt: expiresAt };
    transaction.set(reference, fields, { merge: true });
  });
}

/**
 * Sends a one-time code. It reads no account, so neither its answer nor its timing reveals one.
 * A refused or failed request leaves the previous code valid.
 */
export const requestCode = defineCallable({
  schema: requestCodeSchema,
  allowGuest: true,
  async handler(context, { input, ip }) {
    const contact = parseContact(input.phoneOrEmail);
    if (contact.kind === CONTACT_KIND.PHONE && !canReceiveSms(contact.value)) {
      throw new DomainError(ERROR_CODE.PHONE_UNSUPPORTED);
    }
    const reference = getCodeReference(context, contact);
    const code = generateCode();

    await reserveSend(context, { contact, reference, ip });
    try {
      await sendCode(context, { contact, code, language: input.language });
      await activateCode(context, { contact, reference, code });
    } catch (error) {
      // The app takes a running resend delay to mean that a valid code was sent.
      await reference.set({ resendAt: null }, { merge: true });
      throw error;
    }
  },
});
