import { buildSearchCriteria } from '@podmoga/domain';
import { captureScreen, expect, test } from './support/index.js';

const SEARCHES = [
  { listingType: 'vacancy', category: 'housekeeper', budgetMin: 60_000, budgetUnit: 'month' },
  { listingType: 'worker', radiusKm: null },
  { listingType: 'worker', category: 'tutor', tutorSubject: 'exam_preparation', minRating: 4.5 },
  {
    listingType: 'worker',
    category: 'nanny',
    radiusKm: 3,
    childAgeGroups: ['infant', 'toddler'],
    skills: ['Развивающие занятия по методу Монтессори'],
    budgetMax: 600,
    verifiedOnly: true,
  },
];

async function openSavedSearches(page, t) {
  await page.getByRole('tab', { name: t('common:tab.MyItems') }).click();
  await page.getByRole('button', { name: t('vacancies:myItems.savedSearches') }).click();
}

test('saved searches', async ({ city, db, factories, openApp, t }) => {
  const user = await factories.createWorker({ roles: ['employer', 'worker'] });
  for (const [index, fields] of SEARCHES.entries()) {
    await db.collection(`users/${user.uid}/savedSearches`).add({
      userId: user.uid,
      criteria: buildSearchCriteria({ cityId: city.id, ...fields }),
      lookupKeys: [],
      createdAt: new Date(index),
    });
  }
  const page = await openApp({ user });
  await openSavedSearches(page, t);
  await expect(page.getByText(t('savedSearches:worker.any'))).toBeVisible();
  await captureScreen(page, 'saved-searches');
});

test('no saved searches', async ({ factories, openApp, t }) => {
  const page = await openApp({ user: await factories.createEmployer() });
  await openSavedSearches(page, t);
  await expect(page.getByText(t('savedSearches:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'saved-searches-empty');
});
