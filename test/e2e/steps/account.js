/**
 * Opens the Account tab and presses its row `label`.
 * @param {import('@playwright/test').Page} page
 * @param {string} label
 * @returns {Promise<void>}
 */
export async function openAccountItem(page, label) {
  await page.getByRole('tab', { name: /^(Аккаунт|Account)$/ }).click();
  await page.getByRole('button', { name: label }).click();
}
