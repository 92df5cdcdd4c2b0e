import { ACTIVE_VACANCY_MAX_COUNT, DAY_MS, VACANCY_PUBLICATION_DAILY_LIMIT } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const backend = setUpBackend();
const { callFunction, clock, createEmployer, createResponse, createVacancy, createWorker } =
  backend;
const { db, readDocument } = backend;

const DRAFT_FIELDS = { status: 'draft', publishedAt: null, expiresAt: null, employerName: '' };

let employer;
beforeEach(async () => {
  employer = await createEmployer({ publicUser: { verified: true } });
});

function setStatus(vacancy, status, hiredWorkerId) {
  const input = { vacancyId: vacancy.id, status, hiredWorkerId };
  return callFunction('setVacancyStatus', input, employer);
}

function readVacancy(vacancy) {
  return readDocument(`vacancies/${vacancy.id}`);
}

function expectRefusal(call, code) {
  return expect(call).rejects.toMatchObject({ details: { code } });
}

describe('publishing', () => {
  it("starts a 30-day term and copies the employer's name and badge", async () => {
    const vacancy = await createVacancy(employer, { ...DRAFT_FIELDS, verified: false });

    await setStatus(vacancy, 'published');

    const stored = await readVacancy(vacancy);
    expect(stored).toMatchObject({
      status: 'published',
      vacancyId: vacancy.id,
      employerName: employer.displayName,
      verified: true,
    });
    expect(stored.expiresAt.toMillis()).toBe(clock.now() + 30 * DAY_MS);
  });

  it('changes nothing on a retry', async () => {
    const vacancy = await createVacancy(employer, DRAFT_FIELDS);
    await setStatus(vacancy, 'published');
    const expectedVacancy = await readVacancy(vacancy);
    clock.advance(60_000);

    await setStatus(vacancy, 'published');

    expect(await readVacancy(vacancy)).toEqual(expectedVacancy);
  });

  it.each([
    { title: '' },
    { category: null },
    { description: ' '.repeat(30) },
    { budget: null },
    { point: null, hasAddress: false },
  ])('refuses a draft with %j', async (fields) => {
    const vacancy = await createVacancy(employer, { ...DRAFT_FIELDS, ...fields });
    await expectRefusal(setStatus(vacancy, 'published'), 'vacancy_incomplete');
  });

  it('refuses to republish a hidden vacancy', async () => {
    const vacancy = await createVacancy(employer, { hidden: true, hiddenReasons: ['reports'] });
    await setStatus(vacancy, 'closed');
    await expectRefusal(setStatus(vacancy, 'published'), 'content_hidden');
  });

  it("refuses another employer's vacancy", async () => {
    const vacancy = await createVacancy(await createEmployer(), DRAFT_FIELDS);
    await expectRefusal(setStatus(vacancy, 'published'), 'forbidden');
  });

  it('holds the active limit under concurrent calls', async () => {
    for (let count = 1; count < ACTIVE_VACANCY_MAX_COUNT; count += 1) {
      await createVacancy(employer, { status: count % 2 ? 'paused' : 'published' });
    }
    const drafts = await Promise.all([1, 2, 3].map(() => createVacancy(employer, DRAFT_FIELDS)));

    const results = await Promise.allSettled(drafts.map((draft) => setStatus(draft, 'published')));

    expect(results.map((result) => result.reason?.details.code ?? 'ok').sort()).toEqual([
      'ok',
      'vacancy_limit',
      'vacancy_limit',
    ]);
  });

  it('limits the number of new terms a day', async () => {
    const vacancy = await createVacancy(employer, DRAFT_FIELDS);
    for (let count = 0; count < VACANCY_PUBLICATION_DAILY_LIMIT; count += 1) {
      await setStatus(vacancy, 'published');
      await setStatus(vacancy, 'closed');
    }
    await expectRefusal(setStatus(vacancy, 'published'), 'rate_limited');
  });
});

describe('the term', () => {
  it('is not extended by a pause', async () => {
    const vacancy = await createVacancy(employer);
    const { expiresAt } = await readVacancy(vacancy);
    await setStatus(vacancy, 'paused');
    clock.advance(5 * DAY_MS);

    await setStatus(vacancy, 'published');

    expect(await readVacancy(vacancy)).toMatchObject({ status: 'published', expiresAt });
  });

  it.each([28, 31])('restarts when published again on day %d', async (dayCount) => {
    const vacancy = await createVacancy(employer);
    clock.advance(dayCount * DAY_MS);

    await setStatus(vacancy, 'published');

    expect((await readVacancy(vacancy)).expiresAt.toMillis()).toBe(clock.now() + 30 * DAY_MS);
  });
});

it('refuses to pause a draft', async () => {
  const vacancy = await createVacancy(employer, DRAFT_FIELDS);
  await expectRefusal(setStatus(vacancy, 'paused'), 'invalid_transition');
});

describe('hiring', () => {
  it('marks the response and notifies the worker once', async () => {
    const [vacancy, worker] = [await createVacancy(employer), await createWorker()];
    const response = await createResponse(vacancy, worker);

    await setStatus(vacancy, 'closed', worker.id);
    await setStatus(vacancy, 'closed', worker.id);

    expect(await readVacancy(vacancy)).toMatchObject({ status: 'closed', closeReason: 'hired' });
    expect(await readDocument(`responses/${response.id}`)).toMatchObject({ hired: true });
    const { docs } = await db.collection(`users/${worker.id}/notifications`).get();
    expect(docs.map((snapshot) => snapshot.get('kind'))).toEqual(['hired']);
  });

  it('survives republishing', async () => {
    const [vacancy, worker] = [await createVacancy(employer), await createWorker()];
    const response = await createResponse(vacancy, worker);
    await setStatus(vacancy, 'closed', worker.id);
    const before = await readVacancy(vacancy);

    await setStatus(vacancy, 'published');
    await backend.runTrigger('copyVacancyToResponses', `vacancies/${vacancy.id}`, { before });

    expect(await readDocument(`responses/${response.id}`)).toMatchObject({ hired: true });
  });

  it('refuses a worker who did not respond, and leaves the vacancy open', async () => {
    const [vacancy, worker] = [await createVacancy(employer), await createWorker()];

    await expectRefusal(setStatus(vacancy, 'closed', worker.id), 'not_found');

    expect(await readVacancy(vacancy)).toMatchObject({ status: 'published' });
  });

  it('refuses a worker who withdrew', async () => {
    const [vacancy, worker] = [await createVacancy(employer), await createWorker()];
    await createResponse(vacancy, worker, { status: 'withdrawn' });
    await expectRefusal(setStatus(vacancy, 'closed', worker.id), 'invalid_transition');
  });
});
