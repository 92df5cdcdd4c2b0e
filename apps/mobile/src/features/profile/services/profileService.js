import { buildProfileFields, COLLECTION, PROFILE_ADDRESS_ID } from '@podmoga/domain';
import { awaitWrite, subscribeToDocument } from '@podmoga/mobile/core/firebase/index.js';
import { addAddressWrite } from '@podmoga/mobile/features/location/services/addressService.js';
import { doc, serverTimestamp, updateDoc, writeBatch } from 'firebase/firestore';

/** @typedef {import('@podmoga/domain').WorkerProfile} WorkerProfile */

function getProfileReference({ firestore }, userId) {
  return doc(firestore, COLLECTION.WORKER_PROFILES, userId);
}

/**
 * @param {object} firebase
 * @param {string} userId
 * @param {(profile: WorkerProfile | null) => void} onData `null` when it is deleted, or
 *   another user's and unpublished or hidden.
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToProfile(firebase, userId, onData, onError) {
  return subscribeToDocument(getProfileReference(firebase, userId), onData, onError);
}

/**
 * Writes the profile, the private address and the account's name in one batch. Choosing another
 * city in the editor also moves the account.
 * @param {object} firebase
 * @param {WorkerProfile} profile The stored profile.
 * @param {object} values The output of `createProfileSchema`, with `published`.
 * @returns {Promise<void>}
 */
export function saveProfile(firebase, profile, values) {
  const { displayName, cityId, address, published } = values;
  const userId = profile.id;
  const batch = writeBatch(firebase.firestore);
  batch.update(getProfileReference(firebase, userId), {
    ...buildProfileFields(values),
    published,
    updatedAt: serverTimestamp(),
  });
  batch.update(doc(firebase.firestore, COLLECTION.USERS, userId), {
    displayName,
    ...(cityId !== profile.cityId && { cityId }),
  });
  addAddressWrite(firebase, batch, { userId, addressId: PROFILE_ADDRESS_ID, text: address });
  return awaitWrite(batch.commit());
}

/**
 * @param {object} firebase
 * @param {string} userId
 * @param {Partial<WorkerProfile>} fields
 * @returns {Promise<void>}
 */
export function updateProfile(firebase, userId, fields) {
  const reference = getProfileReference(firebase, userId);
  return awaitWrite(updateDoc(reference, { ...fields, updatedAt: serverTimestamp() }));
}
