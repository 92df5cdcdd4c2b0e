import { buildWorkerProfile } from '@podmoga/dev-seed/builders.js';
import {
  getCity,
  getCityCenter,
  SEARCH_MAP_RESULT_LIMIT,
  SEARCH_READ_BUDGET,
} from '@podmoga/domain';
import { offsetPoint, openMap } from '@podmoga/test/e2e/steps/search.js';
import { captureScreen, expect, test } from './support/index.js';

/** No other spec uses this city, so its profiles stay for the next variant. */
const CITY_ID = 'omsk';
const PROFILE_COUNT = SEARCH_READ_BUDGET + 100;
const GRID_SIDE = Math.ceil(Math.sqrt(PROFILE_COUNT));
const GRID_STEP_KM = 0.2;

/** The emulator runs triggers in order, so a later write's effect marks the end of its queue. */
async function waitForTriggers(db) {
  const reference = db.doc('workerProfiles/grid-1');
  await reference.update({ firstPublishedAt: null });
  await expect
    .poll(async () => (await reference.get()).get('firstPublishedAt'), { timeout: 150_000 })
    .not.toBeNull();
}

/** Nannies on a grid. Only the one at its corner, the farthest, has a driving licence. */
async function storeProfiles(db) {
  const profiles = db.collection('workerProfiles');
  if ((await profiles.doc('grid-0').get()).exists) return;
  const center = getCityCenter(getCity(CITY_ID));
  const getOffsetKm = (cellIndex) => (cellIndex - GRID_SIDE / 2) * GRID_STEP_KM;
  const batch = db.batch();
  for (let index = 0; index < PROFILE_COUNT; index += 1) {
    const userId = `grid-${index}`;
    const point = offsetPoint(
      center,
      getOffsetKm(Math.floor(index / GRID_SIDE)),
      getOffsetKm(index % GRID_SIDE),
    );
    const fields = { userId, cityId: CITY_ID, point, photoUrl: null, hasLicence: index === 0 };
    batch.set(profiles.doc(userId), buildWorkerProfile(fields));
  }
  await batch.commit();
  await waitForTriggers(db);
}

test('more workers than the map shows and than one step reads', async ({
  db,
  factories,
  openApp,
  t,
}) => {
  test.slow();
  await storeProfiles(db);
  const page = await openApp({ user: await factories.createEmployer({ cityId: CITY_ID }) });
  const continueButton = page.getByRole('button', { name: t('search:partial.continue') });
  const waitOptions = { timeout: 60_000 };

  await openMap(page);
  await expect(page.getByText(t('map:limit', { limit: SEARCH_MAP_RESULT_LIMIT }))).toBeVisible(
    waitOptions,
  );
  await captureScreen(page, 'map-first-300');

  await page.getByRole('button', { name: t('search:filter.title'), exact: true }).click();
  await page.getByRole('switch', { name: t('search:filter.hasLicence') }).click();
  await page.getByRole('button', { name: t('search:filter.apply.worker') }).click();
  await expect(continueButton).toBeVisible(waitOptions);
  await captureScreen(page, 'map-partial');

  await page.getByRole('tab', { name: t('common:tab.Search') }).click();
  await expect(page.getByRole('heading', { name: t('search:partial.title') })).toBeVisible(
    waitOptions,
  );
  await captureScreen(page, 'search-partial');

  await continueButton.click();
  await expect(page.getByText(t('search:total', { total: 1 }))).toBeVisible(waitOptions);
});
