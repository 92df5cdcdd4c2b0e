import { expect } from '@playwright/test';
import { buildRatingSummary, DAY_MS, RATINGS } from '@podmoga/domain';

/** @typedef {import('@playwright/test').Page} Page */

/**
 * Stores a worker who has `reviews`, newest first, with the rating that they add up to.
 * @param {object} factories
 * @param {object[]} reviews Fields of each, with `rating`. `author` defaults to a new employer
 *   named `authorName`, or to a deleted user without either.
 * @param {object} [fields] Of the worker.
 * @returns {Promise<object>}
 */
export async function createReviewedWorker(factories, reviews, fields) {
  const countReviews = (rating) => reviews.filter((review) => review.rating === rating).length;
  const profile = buildRatingSummary(RATINGS.map(countReviews));
  const worker = await factories.createWorker({ displayName: 'Марина', profile, ...fields });

  async function storeReview({ author, authorName, ...review }, index) {
    const namedAuthor = authorName && (await factories.createEmployer({ displayName: authorName }));
    const now = new Date(Date.now() - index * 9 * DAY_MS);
    const authorOrDeleted = author ?? namedAuthor ?? { id: `deleted${index}` };
    // The trigger would clear a mark that has no source.
    if (review.wasHired) {
      const vacancy = await factories.createVacancy(authorOrDeleted, { status: 'closed' });
      await factories.createResponse(vacancy, worker, { hired: true });
    }
    await factories.createReview(authorOrDeleted, worker, { now, ...review });
  }
  await Promise.all(reviews.map(storeReview));
  return worker;
}

/**
 * Opens a profile from the search results.
 * @param {Page} page
 * @param {{displayName: string}} worker
 * @returns {Promise<void>}
 */
export async function openWorkerProfile(page, { displayName }) {
  await page.getByRole('button', { name: displayName }).click();
  await expect(page.getByRole('heading', { name: /^(Отзывы|Reviews)$/ })).toBeVisible();
}

/**
 * @param {Page} page
 * @param {(key: string) => string} t The fixture.
 * @returns {Promise<void>}
 */
export async function openMyReviews(page, t) {
  await page.getByRole('tab', { name: t('common:tab.MyItems') }).click();
  await page.getByRole('button', { name: t('vacancies:myItems.reviews') }).click();
}

/**
 * @param {Page} page
 * @param {string} text
 * @returns {import('@playwright/test').Locator} The review cards on screen that hold `text`.
 */
export function getReview(page, text) {
  return page.getByRole('article').filter({ hasText: text });
}
