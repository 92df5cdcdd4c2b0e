import { DAY_MS, LIMITS, REVIEW_REPLY_MAX_LENGTH } from '@podmoga/domain';
import { getButton } from '@podmoga/test/e2e/steps/moderation.js';
import {
  createReviewedWorker,
  getReview,
  openMyReviews,
  openWorkerProfile,
} from '@podmoga/test/e2e/steps/reviews.js';
import { LONG_NAME } from './longName.js';
import { captureScreen, expect, test } from './support/index.js';

function buildReviews() {
  const reply = { reply: 'Спасибо! Мише большой привет.', replyAt: new Date() };
  return [
    {
      authorName: 'Елена',
      rating: 5,
      text: 'Год с нашим сыном, ни одного опоздания.',
      wasHired: true,
      ...reply,
    },
    { authorName: LONG_NAME, rating: 4 },
    { rating: 5, text: 'Выручила в последний момент, дети были в восторге.', hadInterview: true },
    { authorName: 'Динара', rating: 3, text: 'Всё хорошо, но график нам не подошёл.' },
    { authorName: 'Игорь', rating: 5 },
  ];
}

test('reviews of a worker', async ({ factories, openApp, t }) => {
  const worker = await createReviewedWorker(factories, buildReviews());
  const page = await openApp({ user: await factories.createEmployer() });
  await openWorkerProfile(page, worker);
  await expect(getReview(page, 'Елена')).toBeVisible();
  const showAllButton = getButton(page, t('reviews:showAll', { total: 5 }));
  await showAllButton.evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'reviews-profile');

  await page.getByText(t('reviews:unavailable.message')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews-profile-unavailable');

  await showAllButton.click();
  await expect(getReview(page, 'Динара')).toBeVisible();
  await captureScreen(page, 'reviews-list');

  await getButton(page, t('ui:back')).click();
  await getButton(page, t('common:action.more')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('profile:view.review') })
    .click();
  await expect(page.getByText(t('reviews:unavailable.title'))).toBeVisible();
  await captureScreen(page, 'reviews-editor-unavailable');
});

test('review editor', async ({ factories, openApp, db, t }) => {
  const [employer, worker] = await Promise.all([
    factories.createEmployer(),
    createReviewedWorker(factories, []),
  ]);
  await factories.createConversation(employer, worker);
  const page = await openApp({ user: employer });
  await openWorkerProfile(page, worker);
  await getButton(page, t('reviews:action.create')).click();
  await expect(page.getByText(t('reviews:editor.ratingPrompt'))).toBeVisible();
  await captureScreen(page, 'reviews-editor');

  await getButton(page, t('common:action.publish')).click();
  await expect(page.getByText(t('errors:validation.rating_required'))).toBeVisible();
  await captureScreen(page, 'reviews-editor-errors');

  await getButton(page, t('ui:back')).click();
  const review = await factories.createReview(employer, worker, {
    rating: 4,
    reply: 'Спасибо за отзыв!',
    replyAt: new Date(),
    hidden: true,
    hiddenReasons: ['reports'],
  });
  await getButton(page, t('reviews:action.edit')).click();
  await expect(page.getByText(t('reviews:editor.ratingName.4'))).toBeVisible();
  await captureScreen(page, 'reviews-editor-hidden');

  const createdAt = new Date(Date.now() - 8 * DAY_MS);
  await db.doc(`reviews/${review.id}`).update({ createdAt, hidden: false, hiddenReasons: [] });
  await expect(page.getByText(t('reviews:editor.readOnlyNotice'))).toBeVisible();
  await expect(getReview(page, employer.displayName)).toBeVisible();
  await captureScreen(page, 'reviews-editor-read-only');
});

test('my reviews', async ({ factories, openApp, t }) => {
  const page = await openApp({ user: await createReviewedWorker(factories, buildReviews()) });
  await openMyReviews(page, t);
  await expect(getReview(page, 'Елена')).toBeVisible();
  await captureScreen(page, 'reviews-mine');

  await getReview(page, LONG_NAME)
    .getByRole('button', { name: t('reviews:reply.create') })
    .click();
  await expect(page.getByText(t('reviews:reply.createNotice'))).toBeVisible();
  await captureScreen(page, 'reviews-reply');
});

test('my reviews, offline and empty', async ({ factories, openApp, setOffline, t }) => {
  const page = await openApp({ user: await createReviewedWorker(factories, []) });
  await expect(page.getByRole('tab', { name: t('common:tab.MyItems') })).toBeVisible();
  await setOffline(page, true);
  await openMyReviews(page, t);
  await expect(page.getByRole('heading', { name: t('reviews:myTitle') })).toBeVisible();
  await captureScreen(page, 'reviews-mine-offline');

  await setOffline(page, false);
  await expect(page.getByText(t('reviews:empty.ownMessage'))).toBeVisible();
  await captureScreen(page, 'reviews-mine-empty');
});

test('longest review and reply', async ({ factories, openApp, t }) => {
  const review = {
    authorName: LONG_NAME,
    rating: 2,
    text: ''.padEnd(LIMITS.REVIEW_MAX_LENGTH, 'Дети довольны, но график нам не подошёл. '),
    reply: ''.padEnd(REVIEW_REPLY_MAX_LENGTH, 'Спасибо за доверие, мне было очень приятно. '),
    replyAt: new Date(),
    wasHired: true,
    hadInterview: true,
  };
  const page = await openApp({ user: await createReviewedWorker(factories, [review]) });
  await openMyReviews(page, t);
  await expect(getReview(page, LONG_NAME)).toBeVisible();
  await captureScreen(page, 'reviews-mine-long');

  await getButton(page, t('reviews:reply.edit')).click();
  await page.getByRole('textbox', { name: t('reviews:reply.text') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews-reply-long');
});
