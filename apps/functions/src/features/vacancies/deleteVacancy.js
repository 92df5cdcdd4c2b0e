import { COLLECTION, deleteVacancySchema, ROLE } from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readOwnVacancy } from './readVacancy.js';

/** Deletes the caller's vacancy and its private address. Deleting a missing one succeeds. */
export const deleteVacancy = defineCallable({
  schema: deleteVacancySchema,
  role: ROLE.EMPLOYER,
  async handler({ db }, { input: { vacancyId }, user }) {
    const reference = db.collection(COLLECTION.VACANCIES).doc(vacancyId);
    await db.runTransaction(async (transaction) => {
      if (!(await readOwnVacancy(transaction, reference, user.id))) return;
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
