import {
  readApplicantProfiles,
  readRespondedVacancyIds,
  subscribeToVacancyResponses,
} from '@podmoga/mobile/features/responses/services/responseService.js';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { clock, createClient, createEmployer, createResponse, createVacancy, createWorker } =
  setUpBackend();

it("finds only the caller's responses among the listed vacancies", async () => {
  const [employer, worker] = await Promise.all([createEmployer(), createWorker()]);
  const [first, second] = await Promise.all([createVacancy(employer), createVacancy(employer)]);
  await createResponse(first, worker);
  await createResponse(second, await createWorker());

  const vacancyIds = await readRespondedVacancyIds(await createClient(worker), {
    userId: worker.id,
    vacancyIds: [first.id, second.id],
  });

  expect(vacancyIds).toEqual([first.id]);
});

it('reads the visible profiles of a batch that holds unavailable ones', async () => {
  const workers = await Promise.all([
    createWorker(),
    createWorker({ profile: { published: false } }),
    createWorker({ profile: { hidden: true } }),
  ]);
  const firebase = await createClient(await createEmployer());

  const profiles = await readApplicantProfiles(firebase, [...workers.map(({ id }) => id), 'gone']);

  expect(profiles.map(({ id }) => id)).toEqual([workers[0].id]);
});

it('lists the newest responses in the chosen statuses, up to the limit', async () => {
  const employer = await createEmployer();
  const vacancy = await createVacancy(employer);
  const responseIds = [];
  for (const status of ['sent', 'viewed', 'sent', 'withdrawn']) {
    clock.advance(1000);
    responseIds.push((await createResponse(vacancy, await createWorker(), { status })).id);
  }
  const firebase = await createClient(employer);
  const options = {
    userId: employer.id,
    vacancyId: vacancy.id,
    statuses: ['sent', 'viewed'],
    itemLimit: 2,
  };

  let unsubscribe;
  const responses = await new Promise((resolve, reject) => {
    unsubscribe = subscribeToVacancyResponses(firebase, options, resolve, reject);
  });
  unsubscribe();

  expect(responses.map(({ id }) => id)).toEqual([responseIds[2], responseIds[1]]);
});
