import { DAY_MS, VACANCY_CREATION_DAILY_LIMIT, VACANCY_DRAFT_MAX_COUNT } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { callFunction, clock, createEmployer, createVacancy, db, readDocument } = setUpBackend();

let employer;
beforeEach(async () => {
  employer = await createEmployer({ cityId: 'almaty' });
});

function createDraft(vacancyId) {
  return callFunction('createVacancyDraft', { vacancyId }, employer);
}

function storeVacancies(count, status) {
  return Promise.all(Array.from({ length: count }, () => createVacancy(employer, { status })));
}

it("creates an empty draft in the employer's city", async () => {
  await createDraft('draft1');

  expect(await readDocument('vacancies/draft1')).toMatchObject({
    employerId: employer.id,
    status: 'draft',
    title: '',
    currency: 'KZT',
  });
});

it('leaves a stored vacancy unchanged on a retry, also at the draft limit', async () => {
  const [{ id }] = await storeVacancies(VACANCY_DRAFT_MAX_COUNT, 'draft');
  const expectedVacancy = await readDocument(`vacancies/${id}`);

  await createDraft(id);

  expect(await readDocument(`vacancies/${id}`)).toEqual(expectedVacancy);
});

it("refuses the id of another employer's vacancy", async () => {
  const { id } = await createVacancy(await createEmployer());

  await expect(createDraft(id)).rejects.toMatchObject({ details: { code: 'forbidden' } });
});

it.each(['first_second', 'a'.repeat(65), '-first'])('refuses the id %s', async (vacancyId) => {
  await expect(createDraft(vacancyId)).rejects.toMatchObject({
    details: { code: 'invalid_input' },
  });
});

it('stores exactly the maximum of drafts under concurrent calls', async () => {
  await storeVacancies(VACANCY_DRAFT_MAX_COUNT - 1, 'draft');

  const outcomes = await Promise.allSettled(['draft1', 'draft2'].map(createDraft));

  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { details: { code: 'draft_limit', params: { max: VACANCY_DRAFT_MAX_COUNT } } } },
  ]);
  expect((await db.collection('vacancies').get()).size).toBe(VACANCY_DRAFT_MAX_COUNT);
});

it('does not count closed vacancies as drafts', async () => {
  await storeVacancies(VACANCY_DRAFT_MAX_COUNT, 'closed');

  await createDraft('draft1');

  expect(await readDocument('vacancies/draft1')).toMatchObject({ status: 'draft' });
});

it('counts deleted drafts against the daily limit until 24 hours have passed', async () => {
  const retryAt = clock.now() + DAY_MS;
  for (let index = 0; index < VACANCY_CREATION_DAILY_LIMIT; index += 1) {
    await createDraft('draft1');
    await db.doc('vacancies/draft1').delete();
  }

  await expect(createDraft('draft1')).rejects.toMatchObject({
    details: { code: 'rate_limited', params: { retryAt } },
  });

  clock.set(retryAt);
  await createDraft('draft1');
  expect(await readDocument('vacancies/draft1')).not.toBeNull();
});
