import { resolve } from 'node:path';
import { expect, expectAccessible, test as base } from '@podmoga/test/e2e/support/index.js';

export { TEST_LOGINS } from '@podmoga/dev-seed/testLogins.js';
export { expect, getSignInCode } from '@podmoga/test/e2e/support/index.js';

const OUTPUT_DIRECTORY = resolve(import.meta.dirname, '../../../screenshots');

/** The end-to-end fixtures, with the project's `fontScale` as a default of `openApp`. */
export const test = base.extend({
  fontScale: [1, { option: true }],
  openApp: ({ openApp, fontScale }, provide) =>
    provide((options) => openApp({ fontScale, ...options })),
});

/** Sheets and dialogs are animated from JavaScript, which Playwright cannot fast-forward. */
async function waitUntilModalsSettle(page) {
  const readLayout = () =>
    page.$$eval('[aria-modal] :is([style*=opacity], [style*=transform])', (layers) =>
      layers.map(({ style }) => style.cssText).join(),
    );
  let previousLayout;
  async function isSettled() {
    const layout = await readLayout();
    const isUnchanged = layout === previousLayout;
    previousLayout = layout;
    return isUnchanged;
  }
  await expect.poll(isSettled, { intervals: [150] }).toBe(true);
}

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
  await page.mouse.move(0, 0);
  await waitUntilModalsSettle(page);
  await page.screenshot({ path, animations: 'disabled' });
  await expectAccessible(page, name);
}
