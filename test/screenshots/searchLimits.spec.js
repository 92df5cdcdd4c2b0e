import { SEARCH_MAP_RESULT_LIMIT } from '@podmoga/domain';
import { openMap } from '@podmoga/test/e2e/steps/search.js';
import { captureScreen, expect, test } from './support/index.js';
import { GRID_CITY_ID } from './support/profileGrid.js';

test('more workers than the map shows and than one step reads', async ({
  factories,
  openApp,
  t,
}) => {
  test.slow();
  const page = await openApp({ user: await factories.createEmployer({ cityId: GRID_CITY_ID }) });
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
