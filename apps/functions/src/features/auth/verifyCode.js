import {
  buildNewUser,
  COLLECTION,
  DomainError,
  ERROR_CODE,
  verifyCodeSchema,
} from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { hasChangedFields } from '@podmoga/functions/core/documents.js';
import { storeCities } from '@podmoga/functions/core/storeCities.js';
import { findContactOwner, parseContact } from './contacts.js';
import { redeemCode } from './signInCodes.js';

function createAccount({ db }, transaction, { contact, language, consent }) {
  if (!consent) throw new DomainError(ERROR_CODE.CONSENT_REQUIRED);
  const reference = db.collection(COLLECTION.USERS).doc();
  const user = buildNewUser({
    userId: reference.id,
    [contact.kind]: contact.value,
    language,
    consent,
    createdAt: consent.acceptedAt,
  });
  transaction.create(reference, user);
  return reference.id;
}

function openAccount(transaction, user, consent) {
  if (user.get('blocked')) throw new DomainError(ERROR_CODE.ACCOUNT_BLOCKED);
  if (consent && hasChangedFields(user.get('consent'), consent, ['termsVersion', 'dataVersion'])) {
    transaction.update(user.ref, { consent });
  }
  return user.id;
}

/**
 * Exchanges a code for a custom token, and creates the account of a new contact. The first
 * sign-in with the token creates the Auth user, which holds no contact.
 */
export const verifyCode = defineCallable({
  schema: verifyCodeSchema,
  allowGuest: true,
  async handler(context, { input: { phoneOrEmail, code, language, consent: versions } }) {
    const contact = parseContact(phoneOrEmail);
    const consent = versions && { ...versions, acceptedAt: new Date(context.clock.now()) };

    // Everything that can fail runs before the commit, so that the same code serves a retry.
    return redeemCode(context, { contact, code }, async (transaction) => {
      const user = await findContactOwner(context, transaction, contact);
      const userId = user
        ? openAccount(transaction, user, consent)
        : createAccount(context, transaction, { contact, language, consent });
      // The rules look up the city that the user chooses next.
      await storeCities(context.db);
      return { token: await context.auth.createCustomToken(userId) };
    });
  },
});
