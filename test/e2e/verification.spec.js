import { createPendingVerification } from '@podmoga/dev-seed/moderationData.js';
import {
  createUniqueName,
  fillPassportForm,
  getButton,
  openQueue,
  openVerification,
  submitDocuments,
  takeDocumentPhoto,
} from './steps/moderation.js';
import { expect, test } from './support/index.js';

async function openRequest({ factories, openApp, t }, applicant) {
  const page = await openApp({ user: await factories.createModerator() });
  await openQueue(page, t, 'verifications');
  await page.getByRole('button', { name: applicant.displayName }).click();
  return page;
}

const readDeviceStorage = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('acceptance 11: an approved worker shows the verified badge', async ({
  factories,
  openApp,
  t,
}) => {
  const worker = await factories.createWorker({ displayName: createUniqueName('Марина') });
  const workerPage = await openApp({ user: worker });
  await openVerification(workerPage, t);
  await fillPassportForm(workerPage, t);
  await submitDocuments(workerPage, t);

  const moderatorPage = await openRequest({ factories, openApp, t }, worker);
  await expect(moderatorPage.getByText('5678', { exact: true })).toBeVisible();
  await getButton(moderatorPage, 'Подтвердить').click();

  await expect(workerPage.getByRole('heading', { name: 'Документы проверены' })).toBeVisible();
  const employerPage = await openApp({ user: await factories.createEmployer() });
  await employerPage.getByRole('button', { name: worker.displayName }).click();
  await expect(employerPage.getByRole('heading', { name: worker.displayName })).toBeVisible();
  await expect(employerPage.getByText('Паспорт проверен', { exact: true })).toBeVisible();
});

test('the photos survive a restart, and the whole number reaches no request or storage', async ({
  factories,
  openApp,
  t,
}) => {
  const page = await openApp({ user: await factories.createWorker() });
  const requestBodies = [];
  page.on('request', (request) => requestBodies.push(request.postData() ?? ''));
  await openVerification(page, t);
  await fillPassportForm(page, t);
  expect(await readDeviceStorage(page)).not.toContain('345678');

  await page.reload();
  await expect(getButton(page, 'Селфи: Переснять')).toBeVisible();
  await page.getByRole('textbox', { name: 'Серия и номер' }).fill('45 12 345678');
  await submitDocuments(page, t);

  expect(requestBodies.join()).toContain('"passportMasked":"5678"');
  expect(requestBodies.join()).not.toContain('345678');
  await expect.poll(() => readDeviceStorage(page)).not.toMatch(/345678|data:image/);
});

test('a rejected employer sees the reason and submits again', async ({
  db,
  factories,
  openApp,
  t,
}) => {
  const employer = await factories.createEmployer({ displayName: createUniqueName('Елена') });
  await createPendingVerification(db, employer);
  const moderatorPage = await openRequest({ factories, openApp, t }, employer);
  await getButton(moderatorPage, 'Увеличить: Селфи с документом').waitFor();
  await getButton(moderatorPage, 'Отклонить').click();
  await getButton(moderatorPage, 'Фото нечёткое или обрезано').click();

  const page = await openApp({ user: employer });
  await openVerification(page, t);
  await expect(page.getByText('Фото нечёткое или обрезано')).toBeVisible();
  await getButton(page, 'Отправить заново').click();
  await takeDocumentPhoto(page, t, 'selfieWithId');
  await submitDocuments(page, t);

  expect(await readDeviceStorage(moderatorPage)).not.toContain('data:image');
});

test('a decision opens the next request', async ({ db, factories, openApp, t }) => {
  // Older than the requests of other tests, so these two are adjacent in the queue.
  const submittedMs = Date.UTC(2020, 0, 1);
  const applicants = [];
  for (const offsetMs of [0, 1]) {
    const applicant = await factories.createEmployer({ displayName: createUniqueName('Тимур') });
    await createPendingVerification(db, applicant, { now: new Date(submittedMs + offsetMs) });
    applicants.push(applicant);
  }
  const page = await openRequest({ factories, openApp, t }, applicants[0]);

  await getButton(page, 'Подтвердить').click();

  await expect(page.getByRole('heading', { name: applicants[1].displayName })).toBeVisible();
  await getButton(page, 'Назад').click();
  await expect(page.getByRole('button', { name: applicants[1].displayName })).toBeVisible();
  await expect(page.getByRole('button', { name: applicants[0].displayName })).toBeHidden();
});
