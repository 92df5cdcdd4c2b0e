import { setUpBackend } from '@podmoga/test/support/backend.js';

const { callFunction, createEmployer, createVacancy, db, readDocument } = setUpBackend();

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
