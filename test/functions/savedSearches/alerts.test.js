import { buildSearchCriteria, NOTIFICATION_KIND } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { callFunction, createEmployer, createVacancy, createWorker, db, readDocument, runTrigger } =
  setUpBackend();

async function saveSearch(user, fields) {
  const criteria = buildSearchCriteria({ listingType: 'worker', cityId: 'moscow', ...fields });
  await callFunction('createSavedSearch', { criteria }, user);
  return user;
}

const createNewWorker = (profile, fields) =>
  createWorker({ profile: { firstPublishedAt: null, ...profile }, ...fields });
const runWorkerTrigger = ({ uid }) =>
  runTrigger('alertSavedSearchesOfWorker', `workerProfiles/${uid}`);

async function readNotifications({ uid }) {
  const { docs } = await db.collection(`users/${uid}/notifications`).get();
  return docs.map((snapshot) => snapshot.data());
}

it('notifies an employer of a new matching worker, with a link to the profile', async () => {
  const employer = await saveSearch(await createEmployer(), { category: 'cook' });
  const worker = await createNewWorker({ categories: ['nanny', 'cook'] });

  await runWorkerTrigger(worker);

  expect(await readNotifications(employer)).toMatchObject([
    {
      kind: NOTIFICATION_KIND.SAVED_SEARCH_MATCH,
      actorId: worker.uid,
      params: { listingType: 'worker', category: 'cook', vacancyTitle: null },
      target: { role: 'employer', screen: 'WorkerProfile', params: { workerId: worker.uid } },
    },
  ]);
});

it('notifies a worker of a new address-only vacancy in the whole city', async () => {
  const worker = await saveSearch(await createWorker(), { listingType: 'vacancy', radiusKm: null });
  const fields = { firstPublishedAt: null, point: null, hasAddress: true };
  const vacancy = await createVacancy(await createEmployer(), fields);

  await runTrigger('alertSavedSearchesOfVacancy', `vacancies/${vacancy.id}`);

  expect(await readNotifications(worker)).toMatchObject([
    {
      params: { listingType: 'vacancy', category: 'nanny', vacancyTitle: vacancy.title },
      target: { role: 'worker', screen: 'VacancyDetail', params: { vacancyId: vacancy.id } },
    },
  ]);
});

it('notifies once for two matching searches and two concurrent deliveries', async () => {
  const employer = await saveSearch(await createEmployer(), { radiusKm: 1 });
  await saveSearch(employer, { radiusKm: 25 });
  const worker = await createNewWorker();

  await Promise.all([runWorkerTrigger(worker), runWorkerTrigger(worker)]);

  expect(await readNotifications(employer)).toHaveLength(1);
});

it('notifies nobody of a republication', async () => {
  const worker = await createNewWorker();
  await runWorkerTrigger(worker);
  const path = `workerProfiles/${worker.uid}`;
  const published = await readDocument(path);
  const employer = await saveSearch(await createEmployer());

  await runTrigger('alertSavedSearchesOfWorker', path, {
    before: { ...published, published: false },
  });

  expect(published.firstPublishedAt).not.toBeNull();
  expect(await readDocument(path)).toEqual(published);
  expect(await readNotifications(employer)).toEqual([]);
});

it.each([{ published: false }, { hidden: true }])(
  'keeps the first publication ahead for a profile with %j',
  async (profile) => {
    const employer = await saveSearch(await createEmployer());
    const worker = await createNewWorker(profile);

    await runWorkerTrigger(worker);

    expect(await readNotifications(employer)).toEqual([]);
    expect((await readDocument(`workerProfiles/${worker.uid}`)).firstPublishedAt).toBeNull();
  },
);

it.each([
  ['fails a filter', { hasLicence: true }],
  ['is just outside the radius', { radiusKm: 1, origin: { lat: 55.762, lng: 37.616 } }],
])('does not notify of a worker who %s', async (_name, fields) => {
  const employer = await saveSearch(await createEmployer(), fields);

  await runWorkerTrigger(await createNewWorker());

  expect(await readNotifications(employer)).toEqual([]);
});

it('does not notify a user of their own profile', async () => {
  const user = await saveSearch(await createNewWorker({}, { roles: ['worker', 'employer'] }));

  await runWorkerTrigger(user);

  expect(await readNotifications(user)).toEqual([]);
});

it.each(['employer', 'worker'])('does not notify after a block by the %s', async (blockerRole) => {
  const employer = await saveSearch(await createEmployer());
  const worker = await createNewWorker();
  const [blocker, blocked] = blockerRole === 'employer' ? [employer, worker] : [worker, employer];
  await db.doc(`users/${blocker.uid}/lists/blockedUsers`).set({ userIds: [blocked.uid] });

  await runWorkerTrigger(worker);

  expect(await readNotifications(employer)).toEqual([]);
});
