import {
  COLLECTION,
  DomainError,
  ERROR_CODE,
  PHONE_LOOKUP_RATE_LIMIT,
  getContactPhoneSchema,
} from '@podmoga/domain';
import { assertContactAllowed } from '@podmoga/functions/core/contactPermission.js';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { checkRateLimit } from '@podmoga/functions/core/rateLimits.js';

/** Returns `{phone}` of a user who allows calls. */
export const getContactPhone = defineCallable({
  schema: getContactPhoneSchema,
  async handler(context, { input: { userId }, user }) {
    await assertContactAllowed(context, user.id, userId);
    const contact = await readDocument(context.db.collection(COLLECTION.USERS).doc(userId));
    if (!contact?.showPhone || !contact.phone) throw new DomainError(ERROR_CODE.PHONE_HIDDEN);

    await context.db.runTransaction(async (transaction) => {
      const recordUse = await checkRateLimit(context, transaction, {
        ...PHONE_LOOKUP_RATE_LIMIT,
        action: 'phoneLookup',
        subjectId: user.id,
        itemId: userId,
        errorCode: ERROR_CODE.PHONE_LOOKUP_LIMIT,
      });
      recordUse();
    });
    return { phone: contact.phone };
  },
});
