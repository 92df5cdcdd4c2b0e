import { getMessage, openThread, sendMessage } from './steps/chat.js';
import { createReviewedWorker, getReview, openWorkerProfile } from './steps/reviews.js';
import { openVacancy, openVacancyPreview } from './steps/vacancies.js';
import { expect, test } from './support/index.js';

const NETWORK_ERROR_TEXT = 'Нет связи с сервером';
const FAULTS = [
  { faultName: 'an unreachable function', isDelivered: false },
  { faultName: 'a lost answer', isDelivered: true },
];

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Fails each request that matches `url`, after the server has run it when `isDelivered`. */
function failRequests(page, url, { isDelivered }) {
  return page.route(url, async (route) => {
    if (isDelivered) await route.fetch();
    await route.abort();
  });
}

async function readDocuments(db, collectionName, [field, value]) {
  const { docs } = await db.collection(collectionName).where(field, '==', value).get();
  return docs.map((snapshot) => snapshot.data());
}

test.beforeEach(({ consoleErrors }) => {
  consoleErrors.allow(/net::ERR_FAILED/);
});

for (const { faultName, isDelivered } of FAULTS) {
  test(`a retry after ${faultName} publishes one vacancy`, async ({ db, factories, openApp }) => {
    const employer = await factories.createEmployer();
    const page = await openApp({ user: employer });
    await openVacancyPreview(page);
    await failRequests(page, '**/setVacancyStatus', { isDelivered });
    await getButton(page, 'Опубликовать').click();
    await expect(page.getByText(NETWORK_ERROR_TEXT)).toBeVisible();

    await page.unroute('**/setVacancyStatus');
    await getButton(page, 'Опубликовать').click();

    await expect(page.getByText('Вакансия опубликована')).toBeVisible();
    expect(await readDocuments(db, 'vacancies', ['employerId', employer.id])).toMatchObject([
      { status: 'published', budget: 600 },
    ]);
  });

  test(`a retry after ${faultName} stores one response`, async ({ db, factories, openApp }) => {
    const vacancy = await factories.createVacancy(await factories.createEmployer());
    const page = await openApp({ user: await factories.createWorker() });
    await openVacancy(page, vacancy.title);
    await getButton(page, 'Откликнуться').click();
    await page.getByRole('textbox', { name: 'Сопроводительное сообщение' }).fill('Живу рядом');
    await failRequests(page, '**/createResponse', { isDelivered });
    await getButton(page, 'Отправить отклик').click();
    await expect(page.getByText(NETWORK_ERROR_TEXT)).toBeVisible();

    await page.unroute('**/createResponse');
    await getButton(page, 'Отправить отклик').click();

    await expect(getButton(page, 'Вы уже откликнулись')).toBeVisible();
    expect(await readDocuments(db, 'responses', ['vacancyId', vacancy.id])).toMatchObject([
      { message: 'Живу рядом' },
    ]);
  });
}

test('a publication that ends after its preview was closed is still confirmed', async ({
  factories,
  openApp,
}) => {
  const page = await openApp({ user: await factories.createEmployer() });
  await openVacancyPreview(page);
  await page.route('**/setVacancyStatus', async (route) => {
    await getButton(page, 'Закрыть').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await route.continue();
  });

  await getButton(page, 'Опубликовать').click();

  await expect(page.getByText('Вакансия опубликована')).toBeVisible();
});

test("a retry after Firestore's answers were lost stores one review", async ({
  db,
  factories,
  openApp,
}) => {
  const text = 'Год с нашим сыном, ни одного опоздания.';
  const employer = await factories.createEmployer();
  const worker = await createReviewedWorker(factories, []);
  await factories.createConversation(employer, worker);
  const page = await openApp({ user: employer });
  await openWorkerProfile(page, worker);
  await getButton(page, 'Оставить отзыв').click();
  await page.getByRole('radio', { name: 'Оценка 4 из 5' }).click();
  await page.getByRole('textbox', { name: 'Текст отзыва' }).fill(text);
  await failRequests(page, /documents:commit/, { isDelivered: true });
  await getButton(page, 'Опубликовать').click();
  await expect(page.getByText(NETWORK_ERROR_TEXT)).toBeVisible({ timeout: 30_000 });

  await page.unrouteAll();
  await getButton(page, 'Опубликовать').click();

  await expect(getReview(page, text)).toBeVisible();
  expect(await readDocuments(db, 'reviews', ['workerId', worker.id])).toMatchObject([
    { rating: 4, text },
  ]);
});

test('stored data in an unknown format stops nothing and loses no queued message', async ({
  db,
  factories,
  openApp,
  setOffline,
}) => {
  const text = 'Могу выйти с понедельника';
  const employer = await factories.createEmployer();
  const worker = await factories.createWorker();
  const conversation = await factories.createConversation(employer, worker);
  const page = await openApp({ user: worker });
  const appUrl = page.url();
  await openThread(page, employer.displayName);
  await expect(page.getByRole('article')).toHaveCount(1);
  await setOffline(page, true);
  await sendMessage(page, text);
  await page.goto('about:blank');
  await setOffline(page, false);

  await page.addInitScript(() => {
    const keys = Object.keys(localStorage).filter((key) => /^user:[^:]+:(?!chatQueue)/.test(key));
    for (const key of keys) localStorage.setItem(key, '{"version":0}');
  });
  await page.goto(appUrl);

  await openThread(page, employer.displayName);
  await expect(getMessage(page, text).getByRole('img', { name: 'Отправлено' })).toBeVisible();
  expect(
    await readDocuments(db, `conversations/${conversation.id}/messages`, ['text', text]),
  ).toHaveLength(1);
});
