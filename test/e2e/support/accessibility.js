import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

/**
 * Fails the test, without stopping it, when axe finds a serious or critical violation.
 * @param {import('@playwright/test').Page} page
 * @param {string} [screenName] Names the screen in the failure.
 * @returns {Promise<void>}
 */
export async function expectAccessible(page, screenName = 'the screen') {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(findings, `axe violations on ${screenName}`).toEqual([]);
}
