import { COLLECTION, getCity, getCityDate, recordActivitySchema } from '@podmoga/domain';
import { defineCallable } from '../../core/definitions.js';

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
      for (const snapshot of snapshots) {
        if (snapshot.exists && snapshot.get('lastActiveDate') !== lastActiveDate) {
          transaction.update(snapshot.ref, { lastActiveDate });
        }
      }
    });
  },
});
