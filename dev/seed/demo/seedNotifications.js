import { COLLECTION, DAY_MS, HOUR_MS, NOTIFICATION_KIND, ROLE } from '@podmoga/domain';

function storeNotifications(db, user, notifications) {
  const collection = db.collection(`${COLLECTION.USERS}/${user.id}/${COLLECTION.NOTIFICATIONS}`);
  return Promise.all(
    notifications.map((notification, index) =>
      collection.add({
        ...notification,
        read: index >= 2,
        createdAt: new Date(Date.now() - (index + 1) * HOUR_MS),
        deleteAt: new Date(Date.now() + 60 * DAY_MS),
      }),
    ),
  );
}

/**
 * Stores the notifications that the demo vacancy's responses would have caused.
 * @param {FirebaseFirestore.Firestore} db
 * @param {{employer: object, worker: object, vacancy: object, applicants: object[]}} story
 * @returns {Promise<void>}
 */
export async function seedNotifications(db, { employer, worker, vacancy, applicants }) {
  const vacancyTitle = vacancy.title;
  const params = { vacancyId: vacancy.id };
  await storeNotifications(
    db,
    employer,
    applicants.map(({ id }) => ({
      kind: NOTIFICATION_KIND.RESPONSE_CREATED,
      actorId: id,
      params: { vacancyTitle },
      target: { role: ROLE.EMPLOYER, screen: 'VacancyResponses', params },
    })),
  );
  await storeNotifications(db, worker, [
    {
      kind: NOTIFICATION_KIND.RESPONSE_STATUS_CHANGED,
      actorId: employer.id,
      params: { vacancyTitle, status: 'shortlisted' },
      target: { role: ROLE.WORKER, screen: 'VacancyDetail', params },
    },
  ]);
}
