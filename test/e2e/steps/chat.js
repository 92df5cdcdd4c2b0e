import { expect } from '@playwright/test';
import { DAY_MS, getCityDate } from '@podmoga/domain';

/** @typedef {import('@playwright/test').Page} Page */

/**
 * @param {Page} page
 * @returns {import('@playwright/test').Locator} The Chats tab, whose name includes its badge.
 */
export function getChatsTab(page) {
  return page.getByRole('tab', { name: /^(Чаты|Chats)/ });
}

/**
 * Opens the Chats tab, then the thread with the user named `displayName`.
 * @param {Page} page
 * @param {string} displayName
 * @returns {Promise<void>}
 */
export async function openThread(page, displayName) {
  await getChatsTab(page).click();
  await page.getByRole('button', { name: `${displayName},` }).click();
}

/**
 * @param {Page} page
 * @param {string} text
 * @returns {import('@playwright/test').Locator} The messages of the open thread that hold `text`.
 */
export function getMessage(page, text) {
  return page.getByRole('article').filter({ hasText: text });
}

/**
 * Sends `text` in the open thread and waits until it is listed, delivered or not.
 * @param {Page} page
 * @param {string} text
 * @returns {Promise<void>}
 */
export async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: /^(Сообщение|Message)$/ }).fill(text);
  await page.getByRole('button', { name: /^(Отправить|Send)$/ }).click();
  await expect(getMessage(page, text)).toBeVisible();
}

async function pickValue(page, label, value) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  await page.getByRole('button', { name: 'Готово' }).click();
}

/**
 * Fills in and submits the open invitation form, in Russian.
 * @param {Page} page
 * @param {{city: object, dayOffset?: number, time?: string, place: string}} invitation
 * @returns {Promise<void>}
 */
export async function submitInvitation(page, { city, dayOffset = 2, time = '18:30', place }) {
  await pickValue(page, 'Дата', getCityDate(city, Date.now() + dayOffset * DAY_MS));
  await pickValue(page, 'Время', time);
  await page.getByRole('textbox', { name: 'Место' }).fill(place);
  await page.getByRole('button', { name: 'Отправить приглашение' }).click();
}

/**
 * Chooses an action from the menu of the open thread.
 * @param {Page} page
 * @param {string} label
 * @returns {Promise<void>}
 */
export async function chooseThreadAction(page, label) {
  await page.getByRole('button', { name: /^(Ещё|More)$/ }).click();
  await page.getByRole('button', { name: label }).click();
}
