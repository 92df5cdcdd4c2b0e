import { COLLECTION, getCity, getCityDate, recordActivitySchema } from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { updateChangedFields } from '@podmoga/functions/core/documents.js';

/** Stores today's date, in the caller's city, as their last activity; at most once a day. */
export const recordActivity = defineCallable({
  schema: recordActivitySchema,
  async handler({ db, clock }, { user }) {
    const city = getCity(user.cityId);
    if (!city) return;
    const lastActiveDate = getCityDate(city, clock.now());

    await db.runTransaction(async (transaction) => {
      const snapshots = await transaction.getAll(
        db.collection(COLLECTION.PUBLIC_USERS).doc(user.id),
        db.collection(COLLECTION.WORKER_PROFILES).doc(user.id),
      );
      snapshots.forEach((snapshot) =>
        updateChangedFields(transaction, snapshot, { lastActiveDate }),
      );
    });
  },
});
