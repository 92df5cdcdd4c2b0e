import { resolve } from 'node:path';
import { expectAccessible, test } from '@podmoga/test/e2e/support/index.js';

export { TEST_LOGINS } from '@podmoga/dev-seed/testLogins.js';
export * from '@podmoga/test/e2e/support/index.js';

const OUTPUT_DIRECTORY = resolve(import.meta.dirname, '../../../screenshots');

/**
 * Writes `screenshots/<variant>/<name>.png` once fonts and images have loaded, and runs axe.
 * @param {import('@playwright/test').Page} page
 * @param {string} name
 * @returns {Promise<void>}
 */
export async function captureScreen(page, name) {
  await page.waitForFunction(() => {
    // A lazy image outside the viewport would never load.
    for (const image of document.images) image.loading = 'eager';
    return [...document.images].every((image) => image.complete);
  });
  const path = resolve(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`);
  await page.screenshot({ path, animations: 'disabled' });
  await expectAccessible(page, name);
}
