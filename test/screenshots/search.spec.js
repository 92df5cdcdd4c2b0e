import {
  createNamedWorker,
  offsetPoint,
  openMap,
  panMapNorth,
} from '@podmoga/test/e2e/steps/search.js';
import { captureScreen, expect, test, TEST_LOGINS } from './support/index.js';

const getButton = (parent, name) => parent.getByRole('button', { name }).first();
const getPricePin = (map) => getButton(map, /₽/);

async function waitForCards(page) {
  await expect(getButton(page, /₽/)).toBeVisible();
}

async function closeSheet(page, buttonName) {
  await getButton(page.getByRole('dialog'), buttonName).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** A trial click waits until the sheet has stopped moving. */
async function waitForSheet(page, t) {
  await getButton(page.getByRole('dialog'), t('ui:close')).click({ trial: true });
}

/** Advances the page's clock past the request timeouts. */
async function advanceUntilFailure(page, t) {
  await expect(async () => {
    await page.clock.fastForward('00:21');
    await expect(getButton(page, t('ui:retry'))).toBeVisible({ timeout: 300 });
  }).toPass();
}

test('worker search and its sheets', async ({ openApp, setOffline, t }) => {
  const page = await openApp({ user: TEST_LOGINS.employer });
  await getButton(page, t('common:categoryPlural.nanny')).click();
  await waitForCards(page);
  await captureScreen(page, 'search-workers');

  await getButton(page, t('search:area.title')).click();
  await waitForSheet(page, t);
  await captureScreen(page, 'search-area');
  await closeSheet(page, t('common:action.done'));

  await getButton(page, t('search:filter.title')).click();
  await waitForSheet(page, t);
  await captureScreen(page, 'search-filters');
  await page.getByRole('textbox', { name: t('search:filter.budgetMin.label') }).fill('900');
  await page.getByRole('textbox', { name: t('search:filter.budgetMax.label') }).fill('500');
  await getButton(page, t('search:filter.apply.worker')).click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await captureScreen(page, 'search-filters-error');
  await page.getByRole('textbox', { name: t('search:filter.budgetMin.label') }).fill('300');
  await page.getByRole('textbox', { name: t('search:filter.budgetMax.label') }).fill('900');
  await page.getByRole('switch', { name: t('search:filter.verifiedOnly') }).click();
  await captureScreen(page, 'search-filters-verified');
  await closeSheet(page, t('search:filter.apply.worker'));
  await expect(page.getByRole('progressbar')).toBeHidden();

  await setOffline(page, true);
  await expect(page.getByText(t('ui:offline.banner'))).toBeVisible();
  await captureScreen(page, 'search-offline');
  await openMap(page);
  await captureScreen(page, 'map-offline');
  await page.getByRole('tab', { name: t('common:tab.Search') }).click();
  await getButton(page, t('search:filter.reset')).click();
  await getButton(page, t('common:categoryPlural.cook')).click();
  await expect(page.getByRole('heading', { name: t('ui:offline.title') })).toBeVisible();
  await captureScreen(page, 'search-offline-empty');
});

test('vacancy search and map without location', async ({ openApp, t }) => {
  const page = await openApp({ user: TEST_LOGINS.worker, permissions: { location: 'blocked' } });
  await waitForCards(page);
  await captureScreen(page, 'search-vacancies-denied');

  await getButton(page, t('search:filter.title')).click();
  await waitForSheet(page, t);
  await captureScreen(page, 'search-filters-vacancies');
  await closeSheet(page, t('ui:close'));

  const map = await openMap(page);
  await expect(map.getByRole('button').first()).toBeVisible();
  await page.evaluate(() => globalThis.podmogaPreview.zoomMap(1));
  await expect(getPricePin(map)).toBeVisible();
  await captureScreen(page, 'map-vacancies-denied');
});

test('search while loading', async ({ openApp, t }) => {
  const page = await openApp({ user: TEST_LOGINS.employer });
  await waitForCards(page);
  await page.clock.install();
  // Requests to Firestore stay unanswered.
  await page.route(`http://${process.env.FIRESTORE_EMULATOR_HOST}/**`, () => {});
  await getButton(page, t('common:categoryPlural.nanny')).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'search-loading');
  await openMap(page);
  await expect(page.getByText(t('map:loading'))).toBeVisible();
  await captureScreen(page, 'map-loading');

  await advanceUntilFailure(page, t);
  await captureScreen(page, 'map-error');
  await page.getByRole('tab', { name: t('common:tab.Search') }).click();
  await advanceUntilFailure(page, t);
  await captureScreen(page, 'search-error');
});

test('empty results', async ({ city, factories, openApp, t }) => {
  const user = await factories.createEmployer();
  const page = await openApp({ user, position: offsetPoint(city.center, 100) });
  await expect(getButton(page, t('search:nextStep.postVacancy.action'))).toBeVisible();
  await captureScreen(page, 'search-empty-city-far');

  const point = offsetPoint(city.center, 8);
  await createNamedWorker(factories, 'Марина', { point, categories: ['tutor'] });
  const nearbyPage = await openApp({ user });
  const widerRadiusLabel = t('search:suggestion.radius.action', { radiusKm: 10 });
  await getButton(nearbyPage, t('common:categoryPlural.tutor')).click();
  await expect(getButton(nearbyPage, widerRadiusLabel)).toBeVisible();
  await captureScreen(nearbyPage, 'search-empty');
  await openMap(nearbyPage);
  await expect(
    getButton(nearbyPage, t('search:empty.radius.worker', { radiusKm: 5 })),
  ).toBeVisible();
  await captureScreen(nearbyPage, 'map-empty');
});

test('worker map', async ({ openApp, t }) => {
  const page = await openApp({ user: TEST_LOGINS.employer });
  await getButton(page, t('common:categoryPlural.nanny')).click();
  const map = await openMap(page);
  // The map's first region would undo an earlier zoom.
  await expect(map.getByRole('button').first()).toBeVisible();
  // A narrow map opens further out, where every demo pin is in a cluster.
  if (page.viewportSize().width < 390)
    await page.evaluate(() => globalThis.podmogaPreview.zoomMap(1));
  await getPricePin(map).click();
  await captureScreen(page, 'map-workers');

  await panMapNorth(map, 120);
  await expect(getButton(page, t('map:searchThisArea'))).toBeVisible();
  await captureScreen(page, 'map-search-this-area');
});

test('workers at one point', async ({ factories, openApp, t }) => {
  for (const name of ['Марина', 'Галина', 'Александра Константинопольская']) {
    await createNamedWorker(factories, name);
  }
  const page = await openApp({ user: await factories.createEmployer() });
  await getButton(await openMap(page), t('map:cluster.worker', { count: 3 })).click();
  await waitForSheet(page, t);
  await captureScreen(page, 'map-same-point');
});

test('map failure', async ({ openApp, t }) => {
  const page = await openApp({ user: TEST_LOGINS.employer, isMapBroken: true });
  await openMap(page);
  await expect(page.getByText(t('location:mapFailed'))).toBeVisible();
  await captureScreen(page, 'map-failure');
});
