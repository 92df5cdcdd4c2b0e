import { DAY_MS } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { callFunction, clock, createEmployer, createVacancy, db, readDocument, runJob } =
  setUpBackend();

async function getNotificationKinds(user) {
  const { docs } = await db.collection(`users/${user.id}/notifications`).get();
  return docs.map((snapshot) => snapshot.get('kind'));
}

it.each(['published', 'paused'])('closes a %s vacancy at 30 days', async (status) => {
  const vacancy = await createVacancy(await createEmployer(), { status });
  clock.advance(30 * DAY_MS);

  await runJob('expireVacancies');

  expect(await readDocument(`vacancies/${vacancy.id}`)).toMatchObject({
    status: 'closed',
    closeReason: 'expired',
  });
});

it('keeps a vacancy until its last millisecond', async () => {
  const vacancy = await createVacancy(await createEmployer());
  clock.advance(30 * DAY_MS - 1);

  await runJob('expireVacancies');

  expect(await readDocument(`vacancies/${vacancy.id}`)).toMatchObject({ status: 'published' });
});

it('closes more vacancies than one page holds', async () => {
  const employer = await createEmployer();
  await Promise.all(Array.from({ length: 205 }, () => createVacancy(employer)));
  clock.advance(31 * DAY_MS);

  await runJob('expireVacancies');

  const closed = await db.collection('vacancies').where('status', '==', 'closed').count().get();
  expect(closed.data().count).toBe(205);
});

it('notifies the owner once per term, 3 days before expiry', async () => {
  const employer = await createEmployer();
  const vacancy = await createVacancy(employer, { expiryNotified: false });

  clock.advance(26 * DAY_MS);
  await runJob('expireVacancies');
  expect(await getNotificationKinds(employer)).toEqual([]);

  clock.advance(DAY_MS);
  await runJob('expireVacancies');
  await runJob('expireVacancies');
  expect(await getNotificationKinds(employer)).toEqual(['vacancy_expiring']);

  await callFunction('setVacancyStatus', { vacancyId: vacancy.id, status: 'published' }, employer);
  clock.advance(28 * DAY_MS);
  await runJob('expireVacancies');
  expect(await getNotificationKinds(employer)).toHaveLength(2);
});
