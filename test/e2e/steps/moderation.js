import { randomInt } from 'node:crypto';
import { expect } from '@playwright/test';
import { openAccountItem } from './account.js';

/** @typedef {import('@playwright/test').Page} Page */
/** @typedef {import('i18next').TFunction} TFunction */

/**
 * All tests share the moderation queue, so each finds its own item by a unique name.
 * @param {string} name
 * @returns {string}
 */
export function createUniqueName(name) {
  return `${name} ${randomInt(1000, 10_000)}`;
}

/**
 * @param {Page} page
 * @param {string} name The whole accessible name.
 * @returns {import('@playwright/test').Locator}
 */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/**
 * @param {Page} page On any tab.
 * @param {TFunction} t
 * @returns {Promise<void>}
 */
export function openVerification(page, t) {
  return openAccountItem(page, t('account:verification'));
}

/**
 * @param {Page} page On any tab, as a moderator.
 * @param {TFunction} t
 * @param {'verifications' | 'reports' | 'decided'} queue
 * @returns {Promise<void>}
 */
export async function openQueue(page, t, queue) {
  await openAccountItem(page, t('account:moderationQueue'));
  await selectQueue(page, t, queue);
}

/**
 * @param {Page} page On the moderation queue.
 * @param {TFunction} t
 * @param {'verifications' | 'reports' | 'decided'} queue
 * @returns {Promise<void>}
 */
export function selectQueue(page, t, queue) {
  return page.getByRole('tab', { name: t(`moderation:queue.${queue}.tab`) }).click();
}

/**
 * @param {Page} page On the verification form.
 * @param {TFunction} t
 * @param {string} photo A `VERIFICATION_PHOTO` value.
 * @returns {Promise<void>}
 */
export function openCamera(page, t, photo) {
  return page.getByRole('button', { name: `${t(`verification:photo.${photo}.title`)}:` }).click();
}

/**
 * @param {Page} page On the verification form.
 * @param {TFunction} t
 * @param {string} photo A `VERIFICATION_PHOTO` value.
 * @returns {Promise<void>}
 */
export async function takeDocumentPhoto(page, t, photo) {
  await openCamera(page, t, photo);
  await getButton(page, t('verification:camera.takePicture')).click();
  await getButton(page, t('verification:camera.accept')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/**
 * @param {Page} page On a worker's verification form.
 * @param {TFunction} t
 * @returns {Promise<void>}
 */
export async function fillPassportForm(page, t) {
  await takeDocumentPhoto(page, t, 'passport');
  await takeDocumentPhoto(page, t, 'selfie');
  const numberField = page.getByRole('textbox', {
    name: t('verification:documentNumber.RU.label'),
  });
  await numberField.fill('4512 № 345678');
}

/**
 * @param {Page} page On a filled verification form.
 * @param {TFunction} t
 * @returns {Promise<void>}
 */
export async function submitDocuments(page, t) {
  await getButton(page, t('verification:form.submit')).click();
  const heading = page.getByRole('heading', { name: t('verification:status.pending.title') });
  await expect(heading).toBeVisible();
}

/**
 * @param {Page} page On another user's vacancy.
 * @param {TFunction} t
 * @returns {Promise<void>}
 */
export async function openVacancyReport(page, t) {
  await getButton(page, t('vacancies:action.menu')).click();
  await getButton(page, t('common:action.report')).click();
}

/**
 * Presses an account's action, and confirms it.
 * @param {Page} page On a screen with one account card.
 * @param {TFunction} t
 * @param {'block' | 'unblock' | 'grantModerator' | 'revokeModerator'} action
 * @returns {Promise<void>}
 */
export async function confirmUserAction(page, t, action) {
  const label = t(`moderation:users.${action}.label`);
  await getButton(page, label).click();
  await getButton(page.getByRole('dialog'), label).click();
  await expect(
    page.getByRole('alert').getByText(t(`moderation:users.${action}.done`)),
  ).toBeVisible();
}

/**
 * Waits for the end of a modal's fade, which JavaScript drives and Playwright cannot skip.
 * @param {Page} page
 * @returns {Promise<void>}
 */
export async function waitForModalFade(page) {
  function isOpaque(element) {
    return (
      !element || (getComputedStyle(element).opacity === '1' && isOpaque(element.parentElement))
    );
  }
  const heading = page.getByRole('dialog').getByRole('heading').first();
  await expect.poll(() => heading.evaluate(isOpaque)).toBe(true);
}
