import { HIRING_FIXTURES, WORKER_NAME } from './fixtures/hiring.js';
import { getMessage, submitInvitation } from './steps/chat.js';
import { publishProfile } from './steps/profile.js';
import {
  chooseVacancyAction,
  openMyItems,
  openResponses,
  openVacancy,
  respondToVacancy,
} from './steps/vacancies.js';
import { expect, test as base } from './support/index.js';

const test = base.extend({
  ...HIRING_FIXTURES,

  /** Opens the My items tab on a new device of `user`. */
  openItemsPage: ({ openApp }, provide) =>
    provide(async (user) => {
      const page = await openApp({ user });
      await openMyItems(page);
      return page;
    }),

  /** Opens the responses to `vacancy` on a new device of its employer. */
  openResponsesPage: ({ openApp, employer }, provide) =>
    provide(async () => {
      const page = await openApp({ user: employer });
      await openResponses(page);
      return page;
    }),
});

function getCard(page, title, status) {
  return page.getByRole('button', { name: new RegExp(`${title}.*${status}`) });
}

test('acceptance 4: the button reads "Already responded" after a response', async ({
  db,
  openApp,
  vacancy,
  worker,
}) => {
  const page = await openApp({ user: worker });
  await openVacancy(page, vacancy.title);
  await respondToVacancy(page);
  await page.getByRole('button', { name: 'Назад' }).click();
  await expect(getCard(page, vacancy.title, 'Вы откликнулись')).toBeVisible();

  const englishPage = await openApp({ user: worker, language: 'en' });
  await openVacancy(englishPage, vacancy.title);

  await expect(englishPage.getByRole('button', { name: 'Already responded' })).toBeDisabled();
  const responses = await db.collection('responses').where('vacancyId', '==', vacancy.id).get();
  expect(responses.size).toBe(1);
});

test('keeps the cover message while the worker publishes a profile', async ({
  factories,
  openApp,
  vacancy,
}) => {
  const profile = { published: false, photoUrl: null, categories: [], point: null };
  const page = await openApp({ user: await factories.createWorker({ profile }) });
  await openVacancy(page, vacancy.title);
  await page.getByRole('button', { name: 'Откликнуться' }).click();
  await page.getByRole('textbox', { name: 'Сопроводительное сообщение' }).fill('Живу рядом');

  await page.getByRole('button', { name: 'Заполнить анкету' }).click();
  await publishProfile(page);
  await page.getByRole('button', { name: 'Отправить отклик' }).click();

  await expect(page.getByRole('button', { name: 'Вы уже откликнулись' })).toBeVisible();
  await expect(page.getByText('Живу рядом', { exact: true })).toBeVisible();
});

test("a withdrawn response leaves the employer's list", async ({
  factories,
  openItemsPage,
  openResponsesPage,
  vacancy,
  worker,
}) => {
  await factories.createResponse(vacancy, worker);
  const employerPage = await openResponsesPage();
  await expect(getCard(employerPage, WORKER_NAME, 'Новый')).toBeVisible();
  const workerPage = await openItemsPage(worker);

  await workerPage.getByRole('button', { name: 'Отозвать отклик' }).click();
  await workerPage.getByRole('button', { name: 'Отозвать', exact: true }).click();

  await expect(getCard(workerPage, vacancy.title, 'Отозван')).toBeVisible();
  await expect(employerPage.getByRole('heading', { name: 'Откликов пока нет' })).toBeVisible();
});

test('the worker sees a response viewed, shortlisted and declined live', async ({
  factories,
  openItemsPage,
  openResponsesPage,
  vacancy,
  worker,
}) => {
  await factories.createResponse(vacancy, worker);
  const workerPage = await openItemsPage(worker);
  const page = await openResponsesPage();
  await expect(page.getByRole('radio', { name: 'Новые · 1' })).toBeVisible();

  await getCard(page, WORKER_NAME, 'Новый').click();
  await expect(getCard(workerPage, vacancy.title, 'Просмотрен')).toBeVisible();
  await page.getByRole('button', { name: 'Назад' }).click();
  await expect(page.getByRole('radio', { name: 'Новые', exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'На заметку' }).click();
  await expect(getCard(workerPage, vacancy.title, 'Вас рассматривают')).toBeVisible();

  await page.getByRole('button', { name: 'Отказать' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Отказать' }).click();
  await expect(getCard(workerPage, vacancy.title, 'Отказ')).toBeVisible();

  await page.getByRole('radio', { name: 'На заметке' }).click();
  await expect(page.getByRole('heading', { name: 'Таких откликов нет' })).toBeVisible();
});

test('the employer writes to an applicant and invites them from the list', async ({
  city,
  factories,
  openResponsesPage,
  vacancy,
  worker,
}) => {
  await factories.createResponse(vacancy, worker);
  const page = await openResponsesPage();

  await page.getByRole('button', { name: 'Написать' }).click();
  await expect(page.getByText('Начните разговор')).toBeVisible();
  await page.getByRole('button', { name: 'Назад' }).click();
  await page.getByRole('button', { name: 'Пригласить' }).click();
  await submitInvitation(page, { city, place: 'Кофейня' });
  await expect(getMessage(page, 'Кофейня')).toBeVisible();
  await page.getByRole('button', { name: 'Назад' }).click();

  await expect(getCard(page, WORKER_NAME, 'Приглашение')).toBeVisible();
});

test('loads the next page of responses on scroll', async ({
  factories,
  openResponsesPage,
  vacancy,
  worker,
}) => {
  await factories.createResponse(vacancy, worker, { now: new Date(Date.now() - 60_000) });
  const laterWorkers = await Promise.all(
    Array.from({ length: 20 }, () => factories.createWorker()),
  );
  await Promise.all(laterWorkers.map((applicant) => factories.createResponse(vacancy, applicant)));
  const page = await openResponsesPage();

  await expect(async () => {
    await page.getByRole('button', { name: 'Написать' }).last().scrollIntoViewIfNeeded();
    await expect(getCard(page, WORKER_NAME, 'Новый')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('hiring tells the other applicants and asks the worker to update availability', async ({
  db,
  employer,
  factories,
  openItemsPage,
  vacancy,
  worker,
}) => {
  const otherWorker = await factories.createWorker({ displayName: 'Галина' });
  await factories.createResponse(vacancy, worker);
  await factories.createResponse(vacancy, otherWorker);
  const page = await openItemsPage(employer);
  await expect(page.getByRole('button', { name: '2 отклика · 2 новых' })).toBeVisible();

  await chooseVacancyAction(page, 'Закрыть вакансию');
  await page.getByRole('radio', { name: WORKER_NAME }).click();
  await page.getByRole('button', { name: 'Закрыть вакансию' }).click();

  await expect(getCard(page, vacancy.title, 'Помощник найден')).toBeVisible();
  const workerPage = await openItemsPage(worker);
  await expect(getCard(workerPage, vacancy.title, 'Вас выбрали')).toBeVisible();
  await expect(workerPage.getByRole('button', { name: 'Обновить занятость' })).toBeVisible();
  const notifications = db.collection(`users/${otherWorker.id}/notifications`);
  await expect
    .poll(async () => (await notifications.get()).docs.map((snapshot) => snapshot.get('kind')))
    .toEqual(['vacancy_filled']);
});
