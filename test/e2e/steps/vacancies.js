import { expect } from '@playwright/test';
import { choosePinAtDevice } from './profile.js';

/** @typedef {import('@playwright/test').Page} Page */

/**
 * @param {Page} page
 * @returns {Promise<void>}
 */
export async function openMyItems(page) {
  await page.getByRole('tab', { name: 'Моё' }).click();
}

/**
 * Opens the editor of a new vacancy from the My items tab.
 * @param {Page} page
 * @returns {Promise<void>}
 */
export async function openVacancyEditor(page) {
  await openMyItems(page);
  await page.getByRole('button', { name: 'Создать вакансию' }).click();
  await expect(page.getByRole('heading', { name: 'Новая вакансия' })).toBeVisible();
}

/**
 * Fills a nanny vacancy from a template, pinned at the device's position, and opens its preview.
 * @param {Page} page
 * @param {{title?: string, budget?: string}} [fields]
 * @returns {Promise<void>}
 */
export async function openVacancyPreview(page, { title, budget = '600' } = {}) {
  await openVacancyEditor(page);
  await page.getByRole('radio', { name: 'Няня', exact: true }).click();
  await page.getByRole('button', { name: 'Шаблон: Няня на вечер' }).click();
  if (title) await page.getByRole('textbox', { name: 'Название' }).fill(title);
  await page.getByRole('textbox', { name: 'Оплата' }).fill(budget);
  await choosePinAtDevice(page);
  await page.getByRole('button', { name: 'Просмотр' }).click();
}

/**
 * Publishes the vacancy of `openVacancyPreview`, and stops at the matching workers. The button
 * «Готово» leads back to My items.
 * @param {Page} page
 * @param {{title?: string, budget?: string}} [fields]
 * @returns {Promise<void>}
 */
export async function publishVacancy(page, fields) {
  await openVacancyPreview(page, fields);
  await page.getByRole('button', { name: 'Опубликовать' }).click();
  await expect(page.getByText('Вакансия опубликована')).toBeVisible();
}

/**
 * Opens a vacancy from the list that is on screen.
 * @param {Page} page
 * @param {string} title
 * @returns {Promise<void>}
 */
export async function openVacancy(page, title) {
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/**
 * Responds to the open vacancy.
 * @param {Page} page
 * @param {string} [message]
 * @returns {Promise<void>}
 */
export async function respondToVacancy(page, message = 'Здравствуйте! Живу рядом.') {
  await page.getByRole('button', { name: 'Откликнуться' }).click();
  await page.getByRole('textbox', { name: 'Сопроводительное сообщение' }).fill(message);
  await page.getByRole('button', { name: 'Отправить отклик' }).click();
  await expect(page.getByRole('button', { name: 'Вы уже откликнулись' })).toBeVisible();
}

/**
 * Opens the responses to the employer's only vacancy that has any.
 * @param {Page} page
 * @returns {Promise<void>}
 */
export async function openResponses(page) {
  await openMyItems(page);
  await page.getByRole('button', { name: /^\d+ отклик/ }).click();
  await expect(page.getByRole('heading', { name: 'Отклики' })).toBeVisible();
}

/**
 * Chooses an action from the menu of the only vacancy on screen.
 * @param {Page} page
 * @param {string} label
 * @returns {Promise<void>}
 */
export async function chooseVacancyAction(page, label) {
  await page.getByRole('button', { name: 'Действия с вакансией' }).click();
  const menu = page.getByRole('dialog', { name: 'Действия с вакансией' });
  await menu.getByRole('button', { name: label }).click();
  await expect(menu).toBeHidden();
}
