import { createReports } from '@podmoga/dev-seed/moderationData.js';
import {
  confirmUserAction,
  createUniqueName,
  getButton,
  openQueue,
  openVacancyReport,
} from './steps/moderation.js';
import { openMyItems, openVacancy } from './steps/vacancies.js';
import { expect, getSignInCode, test } from './support/index.js';

async function createReportedVacancy({ db, factories }, reporterCount) {
  const employer = await factories.createEmployer();
  const vacancy = await factories.createVacancy(employer, { title: createUniqueName('Няня') });
  const reports = await Promise.all(
    Array.from({ length: reporterCount }, async () => ({
      reporter: await factories.createWorker(),
    })),
  );
  await createReports(db, { targetType: 'vacancy', targetId: vacancy.id }, reports);
  return { employer, vacancy };
}

async function openCase({ factories, openApp, t }, queue, vacancy) {
  const page = await openApp({ user: await factories.createModerator() });
  await openQueue(page, t, queue);
  await page.getByRole('button', { name: vacancy.title }).click();
  return page;
}

async function findAccount({ factories, openApp, t }, user) {
  const page = await openApp({ user: await factories.createModerator() });
  await openQueue(page, t, 'reports');
  await getButton(page, 'Пользователи').click();
  await page.getByLabel('Телефон или почта').fill(user.email);
  await expect(page.getByRole('heading', { name: 'Найденный аккаунт' })).toBeVisible();
  return page;
}

async function openOwnVacancy(openApp, employer, vacancy) {
  const page = await openApp({ user: employer });
  await openMyItems(page);
  await openVacancy(page, vacancy.title);
  return page;
}

test('the third report hides a vacancy until a moderator restores it', async ({
  db,
  factories,
  openApp,
  t,
}) => {
  const { employer, vacancy } = await createReportedVacancy({ db, factories }, 2);
  const workerPage = await openApp({ user: await factories.createWorker() });
  await openVacancy(workerPage, vacancy.title);
  await openVacancyReport(workerPage, t);
  await workerPage.getByRole('radio', { name: 'Мошенничество' }).click();
  await getButton(workerPage, 'Отправить жалобу').click();
  await expect(workerPage.getByRole('heading', { name: 'Жалоба отправлена' })).toBeVisible();

  const employerPage = await openOwnVacancy(openApp, employer, vacancy);
  await expect(employerPage.getByText('Скрыто из-за жалоб').last()).toBeVisible();

  const moderatorPage = await openCase({ factories, openApp, t }, 'reports', vacancy);
  await expect(moderatorPage.getByRole('heading', { name: '3 жалобы' })).toBeVisible();
  await getButton(moderatorPage, 'Вернуть').click();
  await expect(moderatorPage.getByText('Скрытие отменено')).toBeVisible();

  const otherWorkerPage = await openApp({ user: await factories.createWorker() });
  await expect(otherWorkerPage.getByRole('button', { name: vacancy.title })).toBeVisible();
});

test('a hidden vacancy is restored later from the archive', async ({
  db,
  factories,
  openApp,
  t,
}) => {
  const { employer, vacancy } = await createReportedVacancy({ db, factories }, 1);
  const firstPage = await openCase({ factories, openApp, t }, 'reports', vacancy);
  await getButton(firstPage, 'Скрыть').click();
  await expect(firstPage.getByText('Публикация скрыта')).toBeVisible();
  const employerPage = await openOwnVacancy(openApp, employer, vacancy);
  await expect(employerPage.getByText('Скрыто модератором').last()).toBeVisible();

  const secondPage = await openCase({ factories, openApp, t }, 'decided', vacancy);
  await getButton(secondPage, 'Вернуть').click();

  await expect(secondPage.getByRole('button', { name: vacancy.title })).toContainText('Не скрыто');
  expect((await db.doc(`vacancies/${vacancy.id}`).get()).get('hidden')).toBe(false);
});

test('a blocked user loses an open session and gets no token', async ({
  db,
  factories,
  openApp,
  t,
}) => {
  const { employer, vacancy } = await createReportedVacancy({ db, factories }, 1);
  const page = await openApp({ user: employer });
  await page.getByRole('tab', { name: 'Моё' }).waitFor();

  const moderatorPage = await openCase({ factories, openApp, t }, 'reports', vacancy);
  await confirmUserAction(moderatorPage, t, 'block');

  await expect(page.getByText(t('errors:error.account_blocked'))).toBeVisible();
  await page.getByRole('textbox', { name: 'Телефон или почта' }).fill(employer.email);
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.press('Enter');
  await getButton(page, 'Получить код').click();
  const verifyResponse = page.waitForResponse(
    (response) => response.url().endsWith('/verifyCode') && response.request().method() === 'POST',
  );
  await page.getByLabel('Код из 6 цифр').fill(await getSignInCode(employer.email));
  expect((await (await verifyResponse).json()).error.details.code).toBe('account_blocked');
  await expect(page.getByRole('tab', { name: 'Моё' })).toBeHidden();
});

test('an unblocked worker returns to search', async ({ db, factories, openApp, t }) => {
  const worker = await factories.createWorker({ displayName: createUniqueName('Марина') });
  const moderatorPage = await findAccount({ factories, openApp, t }, worker);
  await confirmUserAction(moderatorPage, t, 'block');
  expect((await db.doc(`workerProfiles/${worker.id}`).get()).get('hidden')).toBe(true);

  await confirmUserAction(moderatorPage, t, 'unblock');

  const employerPage = await openApp({ user: await factories.createEmployer() });
  await expect(employerPage.getByRole('button', { name: worker.displayName })).toBeVisible();
});

test('the moderator role reaches and leaves an open session', async ({ factories, openApp, t }) => {
  const user = await factories.createEmployer();
  const page = await openApp({ user });
  await page.getByRole('tab', { name: 'Моё' }).waitFor();
  const moderatorPage = await findAccount({ factories, openApp, t }, user);

  await confirmUserAction(moderatorPage, t, 'grantModerator');
  await openQueue(page, t, 'reports');
  await getButton(page, 'Пользователи').click();
  await page.getByLabel('Телефон или почта').fill(user.email);
  await expect(page.getByRole('heading', { name: 'Найденный аккаунт' })).toBeVisible();

  await confirmUserAction(moderatorPage, t, 'revokeModerator');
  await expect(page.getByRole('tab', { name: 'Моё' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Очередь модерации' })).toBeHidden();
});
