import { DAY_MS, RESPONSE_DAILY_LIMIT } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { callFunction, clock, createEmployer, createVacancy, createWorker, db, readDocument } =
  setUpBackend();

let employer;
let worker;
beforeEach(async () => {
  [employer, worker] = await Promise.all([createEmployer(), createWorker()]);
});

function respond(vacancy, message = 'Живу рядом.') {
  return callFunction('createResponse', { vacancyId: vacancy.id, message }, worker);
}

function expectRefusal(call, code) {
  return expect(call).rejects.toMatchObject({ details: { code } });
}

it('stores the trimmed message and notifies the employer', async () => {
  const vacancy = await createVacancy(employer);

  const { responseId } = await respond(vacancy, '  <b>Живу</b> рядом {{count}} ');

  expect(await readDocument(`responses/${responseId}`)).toMatchObject({
    workerId: worker.id,
    employerId: employer.id,
    message: '<b>Живу</b> рядом {{count}}',
    status: 'sent',
    vacancyTitle: vacancy.title,
  });
  const { docs } = await db.collection(`users/${employer.id}/notifications`).get();
  expect(docs.map((snapshot) => snapshot.get('kind'))).toEqual(['response_created']);
});

it('refuses a second response', async () => {
  const vacancy = await createVacancy(employer);
  await respond(vacancy);
  await expectRefusal(respond(vacancy), 'already_responded');
});

it.each([{ status: 'draft' }, { status: 'paused' }, { status: 'closed' }, { hidden: true }])(
  'refuses a vacancy with %j',
  async (fields) => {
    await expectRefusal(respond(await createVacancy(employer, fields)), 'vacancy_unavailable');
  },
);

it('refuses an expired vacancy before the job has closed it', async () => {
  const vacancy = await createVacancy(employer);
  clock.advance(30 * DAY_MS);
  await expectRefusal(respond(vacancy), 'vacancy_unavailable');
});

it("refuses the caller's own vacancy", async () => {
  await expectRefusal(respond(await createVacancy(worker)), 'own_vacancy');
});

it('refuses a worker whose profile is not published', async () => {
  worker = await createWorker({ profile: { published: false } });
  await expectRefusal(respond(await createVacancy(employer)), 'profile_not_published');
});

it('refuses a worker whom the employer blocked', async () => {
  await db.doc(`users/${employer.id}/lists/blockedUsers`).set({ userIds: [worker.id] });
  await expectRefusal(respond(await createVacancy(employer)), 'user_unavailable');
});

it.each(['   ', 'я'.repeat(1001)])('refuses a blank or oversized message %#', async (message) => {
  await expectRefusal(respond(await createVacancy(employer), message), 'invalid_input');
});

it('accepts exactly 20 responses a day under concurrent calls, and names the retry time', async () => {
  const vacancies = await Promise.all(Array.from({ length: 23 }, () => createVacancy(employer)));
  for (const vacancy of vacancies.slice(0, 17)) await respond(vacancy);

  const results = await Promise.allSettled(vacancies.slice(17).map((vacancy) => respond(vacancy)));

  const expectedDetails = {
    code: 'response_limit',
    params: { limit: RESPONSE_DAILY_LIMIT, retryAt: clock.now() + DAY_MS },
  };
  const refusals = results.filter(({ status }) => status === 'rejected');
  expect(refusals.map(({ reason }) => reason.details)).toEqual(Array(3).fill(expectedDetails));
  expect((await db.collection('responses').get()).size).toBe(RESPONSE_DAILY_LIMIT);

  clock.advance(DAY_MS);
  await expect(respond(await createVacancy(employer))).resolves.toHaveProperty('responseId');
});
