import { CONSENT_VERSIONS, ERROR_CODE, SIGN_IN_CODE } from '@podmoga/domain';
import { callFunction, withTimeout } from '@podmoga/mobile/core/firebase/index.js';
import { signInWithCustomToken } from 'firebase/auth';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */
/** @typedef {{kind: 'phone' | 'email', value: string}} Contact */

/**
 * A contact that has been sent a code, and the device time from which it can get another.
 * @typedef {{contact: Contact, resendAt: number}} CodeRequest
 */

/**
 * Asks for a code. One sent within the last minute counts as the answer, since it is still valid.
 * @param {FirebaseClient} firebase
 * @param {{contact: Contact, language: string}} request
 * @returns {Promise<CodeRequest>}
 */
export async function requestCode(firebase, { contact, language }) {
  const getLatestResendAt = () => Date.now() + SIGN_IN_CODE.RESEND_DELAY_MS;
  try {
    await callFunction(firebase, 'requestCode', { phoneOrEmail: contact.value, language });
    return { contact, resendAt: getLatestResendAt() };
  } catch (error) {
    if (error.code !== ERROR_CODE.CODE_RESEND_TOO_SOON) throw error;
    // `retryAt` is server time, and the device's clock may be behind it.
    return { contact, resendAt: Math.min(error.params.retryAt, getLatestResendAt()) };
  }
}

/**
 * Redeems a code for a user who has accepted the current terms and data consent.
 * @param {FirebaseClient} firebase
 * @param {{contact: Contact, code: string, language: string}} attempt
 * @returns {Promise<string>} A custom token.
 */
export async function verifyCode(firebase, { contact, code, language }) {
  const data = { phoneOrEmail: contact.value, code, language, consent: CONSENT_VERSIONS };
  const { token } = await callFunction(firebase, 'verifyCode', data);
  return token;
}

/**
 * @param {FirebaseClient} firebase
 * @param {string} token
 * @returns {Promise<void>}
 */
export async function signInWithToken({ auth }, token) {
  await withTimeout(signInWithCustomToken(auth, token));
}

/**
 * @param {FirebaseClient} firebase
 * @param {{contact: Contact, code: string}} attempt
 * @returns {Promise<void>}
 */
export async function linkContact(firebase, { contact, code }) {
  await callFunction(firebase, 'linkContact', { phoneOrEmail: contact.value, code });
}
