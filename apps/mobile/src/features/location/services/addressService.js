import { COLLECTION } from '@podmoga/domain';
import { readDocument } from '@podmoga/mobile/core/firebase/index.js';
import { doc } from 'firebase/firestore';

/**
 * `addressId` is `PROFILE_ADDRESS_ID` or a vacancy's id.
 * @typedef {{userId: string, addressId: string}} AddressKey
 */

function getAddressReference({ firestore }, { userId, addressId }) {
  return doc(firestore, COLLECTION.USERS, userId, COLLECTION.ADDRESSES, addressId);
}

/**
 * @param {object} firebase
 * @param {AddressKey} key
 * @returns {Promise<string>} The private address of a listing; empty when there is none.
 */
export async function readAddress(firebase, key) {
  const address = await readDocument(getAddressReference(firebase, key));
  return address?.text ?? '';
}

/**
 * Adds the address to the batch that writes its listing, so that `hasAddress` cannot disagree.
 * @param {object} firebase
 * @param {import('firebase/firestore').WriteBatch} batch
 * @param {AddressKey & {text: string}} address An empty `text` deletes the address.
 * @returns {void}
 */
export function addAddressWrite(firebase, batch, { text, ...key }) {
  const reference = getAddressReference(firebase, key);
  if (text) {
    batch.set(reference, { text });
  } else {
    batch.delete(reference);
  }
}
