import { reloadOffline } from '@podmoga/test/e2e/steps/search.js';
import { captureScreen, expect, test } from './support/index.js';

async function openFavorites(page, t) {
  await page.getByRole('tab', { name: t('common:tab.MyItems') }).click();
  await page.getByRole('button', { name: t('vacancies:myItems.favorites') }).click();
}

test('favourites of both roles', async ({ db, factories, openApp, setOffline, t }) => {
  const user = await factories.createWorker({ roles: ['employer', 'worker'] });
  const workers = await Promise.all([
    factories.createWorker({ displayName: 'Александра-Виктория Константиновна Преображенская' }),
    factories.createWorker({
      displayName: 'Марина',
      profile: { verified: true, ratingAvg: 4.9, ratingCount: 23 },
    }),
  ]);
  const vacancy = await factories.createVacancy(await factories.createEmployer(), { urgent: true });
  await db.doc(`users/${user.uid}/lists/favorites`).set({
    workerIds: ['deleted', ...workers.map(({ uid }) => uid)],
    vacancyIds: ['deleted', vacancy.id],
  });
  const page = await openApp({ user });
  await openFavorites(page, t);
  await expect(page.getByText(t('favorites:worker.unavailableTitle'))).toBeVisible();
  await captureScreen(page, 'favorites-workers');

  await page.getByRole('tab', { name: t('favorites:vacancy.tab') }).click();
  await expect(page.getByText(t('favorites:vacancy.unavailableTitle'))).toBeVisible();
  await captureScreen(page, 'favorites-vacancies');

  await page.waitForFunction(() => Object.values(localStorage).join().includes('"listing":null'));
  await reloadOffline(page, setOffline);
  await openFavorites(page, t);
  await expect(page.getByText(t('favorites:storedCopy'))).toBeVisible();
  await captureScreen(page, 'favorites-offline');
});

test('no favourites', async ({ factories, openApp, t }) => {
  const page = await openApp({ user: await factories.createEmployer() });
  await openFavorites(page, t);
  await expect(page.getByText(t('favorites:worker.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'favorites-empty');
});

test('favourites loading', async ({ factories, openApp, t }) => {
  await factories.createWorker();
  const page = await openApp({ user: await factories.createEmployer() });
  await page.getByRole('button', { name: t('favorites:add') }).click();
  await expect(page.getByRole('button', { name: t('favorites:remove') })).toBeVisible();
  // An intercepted request that is never continued stays pending.
  await page.route('**/google.firestore.v1.Firestore/**', () => {});
  await openFavorites(page, t);
  await expect(page.getByRole('progressbar', { name: t('ui:loading') })).toBeVisible();
  await captureScreen(page, 'favorites-loading');
});
