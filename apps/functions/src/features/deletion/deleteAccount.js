import { buildNewUser, COLLECTION, deleteAccountSchema } from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { getCodeReference } from '../auth/signInCodes.js';

/**
 * Replaces the caller's `users` document with a tombstone that holds no personal data, which ends
 * their access and frees their contacts at once. `eraseDeletedAccount` removes the rest.
 */
export const deleteAccount = defineCallable({
  schema: deleteAccountSchema,
  async handler(context, { user }) {
    const { db, clock } = context;
    const { id: userId, language, createdAt } = user;
    const batch = db.batch();
    batch.set(db.collection(COLLECTION.USERS).doc(userId), {
      ...buildNewUser({ userId, language, consent: null, createdAt }),
      deleting: true,
      deletedAt: new Date(clock.now()),
    });
    // Deleted here and not later, when a code can belong to the contact's new registration.
    for (const value of [user.phone, user.email].filter(Boolean)) {
      batch.delete(getCodeReference(context, { value }));
    }
    await batch.commit();
  },
});
