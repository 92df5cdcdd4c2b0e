import { expect } from '@playwright/test';

/** @typedef {import('@playwright/test').Page} Page */

/**
 * Types a contact on Welcome and ticks both consents, in either language.
 * @param {Page} page
 * @param {string} contact
 * @returns {Promise<void>}
 */
export async function fillWelcomeForm(page, contact) {
  await page.getByRole('textbox', { name: /Телефон или почта|Phone or e-mail/ }).fill(contact);
  await page.getByRole('checkbox', { name: /правила сервиса|terms of service/ }).click();
  await page.getByRole('checkbox', { name: /обработку данных|data processing/ }).click();
}

/**
 * Goes from Welcome to the code entry.
 * @param {Page} page
 * @param {string} contact
 * @returns {Promise<void>}
 */
export async function requestCode(page, contact) {
  await fillWelcomeForm(page, contact);
  await page.getByRole('button', { name: /Получить код|Get a code/ }).click();
  await expect(page.getByRole('heading', { name: /Введите код|Enter the code/ })).toBeVisible();
}

/**
 * Pastes a code, which submits it.
 * @param {Page} page
 * @param {string} code
 * @returns {Promise<void>}
 */
export function enterCode(page, code) {
  return page.getByRole('textbox', { name: /Код из 6 цифр|6-digit code/ }).fill(code);
}

/**
 * Completes the role choice, in Russian.
 * @param {Page} page
 * @param {{role: string, name: string, city: {searchText: string, name: string}}} choice `role` is the option's title.
 * @returns {Promise<void>}
 */
export async function chooseRole(page, { role, name, city }) {
  await page.getByRole('checkbox', { name: role }).click();
  await page.getByRole('textbox', { name: 'Имя' }).fill(name);
  await page.getByRole('button', { name: /^Город/ }).click();
  await page.getByRole('textbox', { name: 'Название города' }).fill(city.searchText);
  await page.getByRole('radio', { name: city.name }).click();
  await page.getByRole('button', { name: 'Продолжить' }).click();
}
