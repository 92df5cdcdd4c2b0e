import { callFunction } from '@podmoga/mobile/core/firebase/index.js';

/**
 * Deletes the signed-in user's account.
 * @param {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} firebase
 * @returns {Promise<void>}
 */
export function deleteAccount(firebase) {
  return callFunction(firebase, 'deleteAccount', {});
}
