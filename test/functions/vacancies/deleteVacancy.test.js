import { vacancyDraftSchema } from '@podmoga/domain';
import { saveVacancy } from '@podmoga/mobile/features/vacancies/services/vacancyService.js';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { callFunction, createClient, createEmployer, createVacancy, db, readDocument } =
  setUpBackend();

it('deletes the vacancy and its private address, and succeeds on a retry', async () => {
  const employer = await createEmployer();
  const vacancy = await createVacancy(employer, { hasAddress: true });
  const addressPath = `users/${employer.id}/addresses/${vacancy.id}`;
  await db.doc(addressPath).set({ text: 'Тверская, 1' });

  await callFunction('deleteVacancy', { vacancyId: vacancy.id }, employer);
  await callFunction('deleteVacancy', { vacancyId: vacancy.id }, employer);

  expect(await readDocument(`vacancies/${vacancy.id}`)).toBeNull();
  expect(await readDocument(addressPath)).toBeNull();
});

it("refuses another employer's vacancy", async () => {
  const vacancy = await createVacancy(await createEmployer());

  const call = callFunction('deleteVacancy', { vacancyId: vacancy.id }, await createEmployer());

  await expect(call).rejects.toMatchObject({ details: { code: 'forbidden' } });
});

describe('the id of a deleted vacancy', () => {
  async function recreateVacancy(status, getCreator) {
    const owner = await createEmployer();
    const { id, cityId, budgetUnit } = await createVacancy(owner, { status });
    await callFunction('deleteVacancy', { vacancyId: id }, owner);
    const creator = await getCreator(owner);
    const values = { ...vacancyDraftSchema.cast({ cityId, budgetUnit }), id };
    await saveVacancy(await createClient(creator), { userId: creator.id, values });
    return readDocument(`vacancies/${id}`);
  }

  it.each([
    ['its owner', (owner) => owner],
    ['another employer', () => createEmployer()],
  ])('is refused to %s once it was published', async (_name, getCreator) => {
    const request = recreateVacancy('published', getCreator);

    await expect(request).rejects.toMatchObject({ code: 'not_found' });
  });

  it('stays usable for a draft that is still open in an editor', async () => {
    expect(await recreateVacancy('draft', (owner) => owner)).toMatchObject({ status: 'draft' });
  });
});
