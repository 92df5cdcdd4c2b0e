import { COLLECTION, DomainError, ERROR_CODE, normalizeContact } from '@podmoga/domain';

/** @typedef {{kind: 'phone' | 'email', value: string}} Contact */

/**
 * @param {string} phoneOrEmail
 * @returns {Contact} Throws `CONTACT_INVALID` when `phoneOrEmail` is neither.
 */
export function parseContact(phoneOrEmail) {
  const contact = normalizeContact(phoneOrEmail);
  if (!contact) throw new DomainError(ERROR_CODE.CONTACT_INVALID);
  return contact;
}

/**
 * Finds the account of a contact. An account that is being deleted no longer holds its contacts.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {FirebaseFirestore.Transaction} transaction
 * @param {Contact} contact
 * @returns {Promise<FirebaseFirestore.QueryDocumentSnapshot | null>}
 */
export async function findContactOwner({ db }, transaction, { kind, value }) {
  const query = db
    .collection(COLLECTION.USERS)
    .where(kind, '==', value)
    .where('deleting', '==', false)
    .limit(1);
  return (await transaction.get(query)).docs[0] ?? null;
}
