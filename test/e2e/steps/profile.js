import { expect } from '@playwright/test';
import { buildNewWorkerProfile } from '@podmoga/domain';

/** @typedef {import('@playwright/test').Page} Page */

/**
 * Stores a worker whose profile is as empty as right after the role choice.
 * @param {object} factories
 * @param {{displayName?: string}} [fields]
 * @returns {Promise<object>}
 */
export function createNewWorker(factories, { displayName = 'Галина' } = {}) {
  // The factory supplies the owner, the city and the time.
  const { userId, cityId, currency, updatedAt, ...profile } = buildNewWorkerProfile({
    displayName,
    cityId: 'moscow',
  });
  return factories.createWorker({ displayName, profile });
}

/**
 * Opens the profile editor from the My items tab.
 * @param {Page} page
 * @returns {Promise<void>}
 */
export async function openProfileEditor(page) {
  await page.getByRole('tab', { name: 'Моё' }).click();
  await page.getByRole('button', { name: /^(Заполнить|Открыть|Изменить) анкету$/ }).click();
  await expect(page.getByRole('heading', { name: 'Анкета', exact: true })).toBeVisible();
}

/**
 * Starts the app for `options.user` and opens the profile editor.
 * @param {(options: object) => Promise<Page>} openApp
 * @param {object} options For `openApp`.
 * @returns {Promise<Page>}
 */
export async function startInProfileEditor(openApp, options) {
  const page = await openApp(options);
  await openProfileEditor(page);
  return page;
}

/**
 * Starts the app for a new employer and opens the profile of `worker` from the search.
 * @param {{factories: object, openApp: (options: object) => Promise<Page>}} fixtures
 * @param {{displayName: string}} worker
 * @returns {Promise<Page>}
 */
export async function viewProfileAsEmployer({ factories, openApp }, worker) {
  const page = await openApp({ user: await factories.createEmployer() });
  await page.getByRole('button', { name: worker.displayName }).click();
  return page;
}

/**
 * Takes the profile photo with the fake camera and waits for its upload.
 * @param {Page} page
 * @returns {Promise<void>}
 */
export async function takeProfilePhoto(page) {
  await page.getByRole('button', { name: 'Добавить фото' }).click();
  await page.getByRole('button', { name: 'Сделать фото' }).click();
  await expect(page.getByRole('button', { name: 'Заменить фото' })).toBeEnabled();
}

/**
 * Sets the pin of the open editor to the device's position.
 * @param {Page} page
 * @returns {Promise<void>}
 */
export async function choosePinAtDevice(page) {
  await page.getByRole('button', { name: 'Я сейчас здесь' }).click();
  await expect(page.getByRole('button', { name: 'Изменить место' })).toBeVisible();
}

/**
 * Fills the open, empty profile editor and publishes it.
 * @param {Page} page
 * @param {{category?: string, birthYear?: string, hourlyRate?: string, address?: string}} [fields]
 *   `category` is a chip's label. With `address`, no pin is set.
 * @returns {Promise<void>}
 */
export async function publishProfile(
  page,
  { category = 'Няня', birthYear = '1985', hourlyRate = '500', address } = {},
) {
  await takeProfilePhoto(page);
  await page.getByRole('textbox', { name: 'Год рождения' }).fill(birthYear);
  await page.getByRole('checkbox', { name: category, exact: true }).click();
  await page.getByRole('textbox', { name: 'Ставка в час' }).fill(hourlyRate);
  await (address
    ? page.getByRole('textbox', { name: 'Адрес' }).fill(address)
    : choosePinAtDevice(page));
  await page.getByRole('button', { name: 'Опубликовать' }).click();
  await expect(page.getByText('Анкета опубликована', { exact: true })).toBeVisible();
}
