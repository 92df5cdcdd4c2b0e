import { expect } from '@playwright/test';
import { findSignInCode } from '@podmoga/dev-fakes/server/index.js';
import { callDevEndpoint } from '@podmoga/dev-functions/devEndpoints.js';

/**
 * Waits for a sign-in code to be sent to a contact.
 * @param {string} contact A normalized phone number or e-mail address.
 * @returns {Promise<string>} The latest code.
 */
export async function getSignInCode(contact) {
  const readCode = async () =>
    findSignInCode((await callDevEndpoint('getDevOutbox')).messages, contact);
  await expect.poll(readCode, `a sign-in code for ${contact}`).toBeDefined();
  return readCode();
}

/**
 * @param {string} token
 * @returns {Promise<object[]>} The payloads pushed to a device token so far.
 */
export async function getPushes(token) {
  const { pushes } = await callDevEndpoint('getDevOutbox');
  return pushes.filter((push) => push.token === token).map((push) => push.payload);
}

/**
 * Runs a scheduled job to its end, on the real clock.
 * @param {string} name
 * @returns {Promise<void>}
 */
export async function runJob(name) {
  await callDevEndpoint(`runDevJobs?name=${name}`);
}
