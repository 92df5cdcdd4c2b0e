import { COLLECTION, DomainError, ERROR_CODE, linkContactSchema } from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { findContactOwner, parseContact } from './contacts.js';
import { redeemCode } from './signInCodes.js';

/**
 * Adds or replaces the caller's phone number or e-mail address, given a code from `requestCode`.
 * Only a correct code reveals that the contact belongs to another account.
 */
export const linkContact = defineCallable({
  schema: linkContactSchema,
  async handler(context, { input, user }) {
    const contact = parseContact(input.phoneOrEmail);
    // A retry after a lost answer finds its code used and the contact already linked.
    if (user[contact.kind] === contact.value) return;
    await redeemCode(context, { contact, code: input.code }, async (transaction) => {
      const owner = await findContactOwner(context, transaction, contact);
      if (owner && owner.id !== user.id) throw new DomainError(ERROR_CODE.CONTACT_TAKEN);
      const reference = context.db.collection(COLLECTION.USERS).doc(user.id);
      transaction.update(reference, { [contact.kind]: contact.value });
    });
  },
});
