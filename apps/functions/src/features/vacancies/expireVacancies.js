import {
  ACTIVE_VACANCY_STATUSES,
  COLLECTION,
  NOTIFICATION_KIND,
  ROLE,
  VACANCY_CLOSE_REASON,
  VACANCY_RENEWAL_WINDOW_MS,
  VACANCY_STATUS,
} from '@podmoga/domain';
import { defineJob } from '@podmoga/functions/core/definitions.js';
import { forEachPage } from '@podmoga/functions/core/documents.js';
import { notifyUser } from '@podmoga/functions/features/notifications/notifyUser.js';

/** Skips a vacancy that was renewed, closed or deleted after the page was read. */
function updateUnchangedVacancies(db, snapshots, fields) {
  return db.runTransaction(async (transaction) => {
    const currentSnapshots = await transaction.getAll(...snapshots.map(({ ref }) => ref));
    currentSnapshots.forEach((current, index) => {
      const isUnchanged =
        ACTIVE_VACANCY_STATUSES.includes(current.get('status')) &&
        current.get('expiresAt').isEqual(snapshots[index].get('expiresAt'));
      if (isUnchanged) transaction.update(current.ref, fields);
    });
  });
}

function notifyExpiry(context, snapshot) {
  const { employerId, title, expiresAt } = snapshot.data();
  return notifyUser(context, {
    id: `vacancy_expiring_${snapshot.id}_${expiresAt.toMillis()}`,
    userId: employerId,
    kind: NOTIFICATION_KIND.VACANCY_EXPIRING,
    params: { vacancyTitle: title },
    target: { role: ROLE.EMPLOYER, screen: 'VacancyDetail', params: { vacancyId: snapshot.id } },
  });
}

/** Closes vacancies past `expiresAt`, and notifies the owners of those that expire soon. */
export const expireVacancies = defineJob({
  schedule: 'every 1 hours',
  async handler(context) {
    const { db, clock } = context;
    const nowMs = clock.now();
    const activeQuery = db
      .collection(COLLECTION.VACANCIES)
      .where('status', 'in', ACTIVE_VACANCY_STATUSES)
      .orderBy('expiresAt');

    await forEachPage(activeQuery.where('expiresAt', '<=', new Date(nowMs)), (snapshots) =>
      updateUnchangedVacancies(db, snapshots, {
        status: VACANCY_STATUS.CLOSED,
        closeReason: VACANCY_CLOSE_REASON.EXPIRED,
      }),
    );

    const expiringQuery = activeQuery
      .where('expiryNotified', '==', false)
      .where('expiresAt', '<=', new Date(nowMs + VACANCY_RENEWAL_WINDOW_MS));
    await forEachPage(expiringQuery, async (snapshots) => {
      const visibleSnapshots = snapshots.filter((snapshot) => !snapshot.get('hidden'));
      await Promise.all(visibleSnapshots.map((snapshot) => notifyExpiry(context, snapshot)));
      await updateUnchangedVacancies(db, snapshots, { expiryNotified: true });
    });
  },
});
