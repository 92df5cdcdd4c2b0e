import { DAY_MS } from '@podmoga/domain';
import { expect, test as base } from '@podmoga/test/e2e/support/index.js';
import { getButton } from './steps/moderation.js';
import {
  createReviewedWorker,
  getReview,
  openMyReviews,
  openWorkerProfile,
} from './steps/reviews.js';
import { chooseVacancyAction, openMyItems } from './steps/vacancies.js';

const REVIEW_TEXT = 'Год с нашим сыном, ни одного опоздания.';

const test = base.extend({
  employer: async ({ factories }, provide) =>
    provide(await factories.createEmployer({ displayName: 'Елена' })),
});

const getReviewField = (page) => page.getByRole('textbox', { name: 'Текст отзыва' });
const getReplyField = (page) => page.getByRole('textbox', { name: 'Текст ответа' });

async function fillReview(page, { rating, text }) {
  await page.getByRole('radio', { name: `Оценка ${rating} из 5` }).click();
  await getReviewField(page).fill(text);
}

test('acceptance 9: a review is unavailable without a conversation', async ({
  factories,
  openApp,
  employer,
}) => {
  const worker = await createReviewedWorker(factories, []);
  const page = await openApp({ user: employer });
  await openWorkerProfile(page, worker);
  await expect(getButton(page, 'Оставить отзыв')).toBeDisabled();
  await expect(page.getByText('Отзыв можно оставить после переписки')).toBeVisible();

  await getButton(page, 'Ещё').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Оставить отзыв' }).click();

  await expect(page.getByText('Отзыв пока недоступен')).toBeVisible();
  await expect(getReviewField(page)).toBeHidden();
});

test('acceptance 10: a reply appears on the public profile, and a second one is refused', async ({
  factories,
  openApp,
  employer,
  t,
}) => {
  const worker = await createReviewedWorker(factories, [
    { author: employer, rating: 5, text: REVIEW_TEXT },
  ]);
  const [firstDevice, secondDevice] = [
    await openApp({ user: worker }),
    await openApp({ user: worker }),
  ];
  for (const [page, text] of [
    [firstDevice, 'Спасибо! Мише привет.'],
    [secondDevice, 'Второй ответ'],
  ]) {
    await openMyReviews(page, t);
    await getButton(page, 'Ответить').click();
    await getReplyField(page).fill(text);
  }

  await getButton(firstDevice, 'Опубликовать').click();
  await expect(getReview(firstDevice, REVIEW_TEXT)).toContainText('Спасибо! Мише привет.');
  await expect(getButton(firstDevice, 'Ответить')).toBeHidden();
  await getButton(secondDevice, 'Опубликовать').click();
  await expect(secondDevice.getByText('Вы уже ответили на этот отзыв.')).toBeVisible();

  const visitorPage = await openApp({ user: await factories.createEmployer() });
  await openWorkerProfile(visitorPage, worker);
  await expect(getReview(visitorPage, REVIEW_TEXT)).toContainText('Спасибо! Мише привет.');
});

test('the profile shows the new rating after a review is written and edited', async ({
  factories,
  openApp,
  employer,
}) => {
  const worker = await createReviewedWorker(factories, [{ authorName: 'Ольга', rating: 5 }]);
  await factories.createConversation(employer, worker);
  const page = await openApp({ user: employer });
  await openWorkerProfile(page, worker);

  await getButton(page, 'Оставить отзыв').click();
  await fillReview(page, { rating: 4, text: REVIEW_TEXT });
  await getButton(page, 'Опубликовать').click();
  await expect(getReview(page, REVIEW_TEXT)).toContainText('Елена');
  await expect(page.getByRole('img', { name: 'Оценка 4,5 из 5' })).toBeVisible();

  await getButton(page, 'Изменить мой отзыв').click();
  await expect(getReviewField(page)).toHaveValue(REVIEW_TEXT);
  await fillReview(page, { rating: 2, text: 'В последний месяц начались опоздания.' });
  await getButton(page, 'Сохранить').click();
  await expect(getReview(page, 'начались опоздания')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Оценка 3,5 из 5' })).toBeVisible();
});

test('offline, a review cannot be published and is kept as a draft', async ({
  factories,
  openApp,
  employer,
  setOffline,
}) => {
  const worker = await createReviewedWorker(factories, []);
  await factories.createConversation(employer, worker);
  const page = await openApp({ user: employer });
  await openWorkerProfile(page, worker);
  await getButton(page, 'Оставить отзыв').click();
  await fillReview(page, { rating: 4, text: REVIEW_TEXT });

  await setOffline(page, true);
  await expect(getButton(page, 'Опубликовать')).toBeDisabled();
  await getButton(page, 'Назад').click();
  await getButton(page, 'Оставить отзыв').click();

  await expect(getReviewField(page)).toHaveValue(REVIEW_TEXT);
  await expect(page.getByRole('radio', { name: 'Оценка 4 из 5' })).toBeChecked();
});

test('a worker edits a recent reply', async ({ factories, openApp, t }) => {
  const review = {
    rating: 5,
    text: REVIEW_TEXT,
    reply: 'Спасибо',
    replyAt: new Date(Date.now() - 6 * DAY_MS),
  };
  const page = await openApp({ user: await createReviewedWorker(factories, [review]) });
  await openMyReviews(page, t);

  await getButton(page, 'Изменить ответ').click();
  await getReplyField(page).fill('Большое спасибо за отзыв!');
  await getButton(page, 'Сохранить').click();

  await expect(getReview(page, REVIEW_TEXT)).toContainText('Большое спасибо за отзыв!');
});

test('a hire marks the review of that employer', async ({ factories, openApp, employer }) => {
  const worker = await createReviewedWorker(factories, [
    { author: employer, rating: 5, text: REVIEW_TEXT },
  ]);
  await factories.createResponse(await factories.createVacancy(employer), worker);
  const visitorPage = await openApp({ user: await factories.createEmployer() });
  await openWorkerProfile(visitorPage, worker);
  await expect(getReview(visitorPage, REVIEW_TEXT)).toBeVisible();
  await expect(visitorPage.getByText('Работа в этой семье')).toBeHidden();

  const page = await openApp({ user: employer });
  await openMyItems(page);
  await chooseVacancyAction(page, 'Закрыть вакансию');
  await page.getByRole('radio', { name: worker.displayName }).click();
  await page.getByRole('button', { name: 'Закрыть вакансию' }).click();

  await expect(getReview(visitorPage, REVIEW_TEXT)).toContainText('Работа в этой семье');
});

test('all reviews load page by page', async ({ factories, openApp, employer }) => {
  const reviews = Array.from({ length: 22 }, (_, index) => ({
    rating: 5,
    text: `${REVIEW_TEXT} Номер ${index + 1}.`,
  }));
  const worker = await createReviewedWorker(factories, reviews);
  const page = await openApp({ user: employer });
  await openWorkerProfile(page, worker);

  await getButton(page, 'Все 22').click();

  await expect(async () => {
    await page.getByRole('article').last().scrollIntoViewIfNeeded();
    await expect(getReview(page, 'Номер 22.')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test("a review's author opens the report form of its reply", async ({
  factories,
  openApp,
  employer,
}) => {
  const worker = await createReviewedWorker(factories, [
    { author: employer, rating: 2, text: REVIEW_TEXT, reply: 'Неправда', replyAt: new Date() },
  ]);
  const page = await openApp({ user: employer });
  await openWorkerProfile(page, worker);

  await getButton(page, 'Пожаловаться на ответ').click();

  await expect(page.getByRole('heading', { name: 'Жалоба на ответ' })).toBeVisible();
});
