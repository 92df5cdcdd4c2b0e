import { expect } from '@playwright/test';

/** @typedef {import('@playwright/test').Page} Page */

const KM_PER_LATITUDE_DEGREE = 111.2;

/**
 * @param {{lat: number, lng: number}} point
 * @param {number} northKm
 * @param {number} [eastKm]
 * @returns {{lat: number, lng: number}}
 */
export function offsetPoint({ lat, lng }, northKm, eastKm = 0) {
  return {
    lat: lat + northKm / KM_PER_LATITUDE_DEGREE,
    lng: lng + eastKm / KM_PER_LATITUDE_DEGREE / Math.cos((lat * Math.PI) / 180),
  };
}

/**
 * Stores a published nanny.
 * @param {object} factories
 * @param {string} displayName
 * @param {object} [profile] Fields over the factory's.
 * @returns {Promise<object>}
 */
export function createNamedWorker(factories, displayName, profile) {
  return factories.createWorker({ displayName, profile: { displayName, ...profile } });
}

/**
 * @param {Page | import('@playwright/test').Locator} parent
 * @param {string} name A worker's name or a vacancy's title.
 * @returns {import('@playwright/test').Locator} Its card in the list, or its pin on the map.
 */
export function getResult(parent, name) {
  return parent.getByRole('button', { name });
}

/**
 * Opens the filter sheet, lets `editFilters` change it, and applies it.
 * @param {Page} page
 * @param {(sheet: import('@playwright/test').Locator) => Promise<unknown>} editFilters
 * @returns {Promise<void>}
 */
export async function applyFilters(page, editFilters) {
  await page.getByRole('button', { name: /^Фильтры/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Фильтры' });
  await editFilters(sheet);
  await sheet.getByRole('button', { name: /^Показать/ }).click();
  await expect(sheet).toBeHidden();
}

/**
 * @param {Page} page
 * @param {string} label A chip of the area sheet, such as «3 км» or «Весь город».
 * @returns {Promise<void>}
 */
export async function chooseRadius(page, label) {
  await page.getByRole('button', { name: /^Где искать/ }).click();
  await page.getByRole('radio', { name: label, exact: true }).click();
  await page.getByRole('button', { name: 'Готово' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/**
 * @param {Page} page
 * @returns {Promise<import('@playwright/test').Locator>} The map of the Map tab.
 */
export async function openMap(page) {
  await page.getByRole('tab', { name: /^(Карта|Map)$/ }).click();
  return page.getByRole('group', { name: /^(Карта|Map of) / });
}

/**
 * Pans `map` so that its content moves down by `distancePx`, revealing the north.
 * @param {import('@playwright/test').Locator} map
 * @param {number} distancePx
 * @returns {Promise<void>}
 */
export async function panMapNorth(map, distancePx) {
  const { mouse } = map.page();
  const { x, y, height } = await map.boundingBox();
  const startY = y + (height - distancePx) / 2;
  await mouse.move(x + 8, startY);
  await mouse.down();
  await mouse.move(x + 8, startY + distancePx, { steps: 5 });
  await mouse.up();
}

/**
 * Restarts the app on a device with no network. Only the app's own files still load.
 * @param {Page} page
 * @param {(page: Page, isOffline: boolean) => Promise<void>} setOffline The fixture.
 * @returns {Promise<void>}
 */
export async function reloadOffline(page, setOffline) {
  const { origin } = new URL(page.url());
  await page.route(`${origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await setOffline(page, true);
  await page.reload();
}
