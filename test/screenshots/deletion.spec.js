import { openAccountItem } from '@podmoga/test/e2e/steps/account.js';
import { captureScreen, expect, test } from './support/index.js';

test('account deletion', async ({ factories, openApp, t }) => {
  const user = await factories.createWorker({ roles: ['employer', 'worker'] });
  const page = await openApp({ user });
  await openAccountItem(page, t('account:deleteAccount'));
  await expect(page.getByText(t('deletion:warningTitle'))).toBeVisible();
  await captureScreen(page, 'deletion');

  await page.getByText(t('deletion:alternative')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'deletion-end');

  await page.getByRole('button', { name: t('deletion:submit') }).click();
  await expect(page.getByText(t('deletion:confirmTitle'))).toBeVisible();
  await captureScreen(page, 'deletion-confirmation');
});
