import { COLLECTION, deleteVacancySchema, ROLE } from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readOwnVacancy } from './readVacancy.js';

/** Deletes the caller's vacancy and its private address. Deleting a missing one succeeds. */
export const deleteVacancy = defineCallable({
  schema: deleteVacancySchema,
  role: ROLE.EMPLOYER,
  async handler({ db, clock }, { input: { vacancyId }, user }) {
    const reference = db.collection(COLLECTION.VACANCIES).doc(vacancyId);
    await db.runTransaction(async (transaction) => {
      const vacancy = await readOwnVacancy(transaction, reference, user.id);
      if (!vacancy) return;
      // Responses, favourites and a moderation case outlive the vacancy under its id.
      // `createVacancyDraft` refuses an id that has a tombstone, so no new vacancy inherits them.
      if (vacancy.publishedAt) {
        const tombstoneReference = db.collection(COLLECTION.DELETED_VACANCIES).doc(vacancyId);
        transaction.set(tombstoneReference, { deletedAt: new Date(clock.now()) });
      }
      transaction.delete(reference);
      transaction.delete(
        db
          .collection(COLLECTION.USERS)
          .doc(user.id)
          .collection(COLLECTION.ADDRESSES)
          .doc(vacancyId),
      );
    });
  },
});
