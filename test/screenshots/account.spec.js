import { createId } from '@podmoga/dev-seed/factories.js';
import { enterCode, fillWelcomeForm, requestCode } from '@podmoga/test/e2e/support/signInSteps.js';
import {
  captureScreen,
  expect,
  getSignInCode,
  test,
  TEST_LOGINS,
} from '@podmoga/test/screenshots/support/index.js';
import { LONG_NAME } from './longName.js';

async function openAccount({ openApp, t }, user) {
  const page = await openApp({ user });
  await page.getByRole('tab', { name: t('common:tab.Account') }).click();
  await expect(page.getByRole('button', { name: t('account:name.edit') })).toBeVisible();
  return page;
}

async function captureDialog(page, name) {
  await expect(page.getByRole('dialog').last()).toBeVisible();
  await captureScreen(page, name);
}

test('welcome', async ({ openApp, setOffline, t }) => {
  const page = await openApp();
  const submitButton = page.getByRole('button', { name: t('auth:requestCode') });
  await expect(submitButton).toBeVisible();
  await captureScreen(page, 'auth-welcome');

  await page.getByRole('textbox').fill('12345');
  await submitButton.click();
  await expect(page.getByText(t('errors:validation.contact_invalid'))).toBeVisible();
  await captureScreen(page, 'auth-welcome-invalid');

  await fillWelcomeForm(page, '+7 495 123-45-67');
  await submitButton.click();
  await expect(page.getByText(t('errors:error.phone_unsupported'))).toBeVisible();
  await captureScreen(page, 'auth-welcome-refused');

  await setOffline(page, true);
  await expect(submitButton).toBeDisabled();
  await captureScreen(page, 'auth-welcome-offline');

  await page.getByRole('link', { name: t('auth:welcome.terms.link') }).click();
  await expect(page.getByRole('heading', { name: t('auth:legal.terms.title') })).toBeVisible();
  await captureScreen(page, 'auth-terms');
});

test('code entry and role choice', async ({ openApp, t }) => {
  const email = `aleksandra.preobrazhenskaya.${createId()}@example.com`;
  const page = await openApp();
  await requestCode(page, email);
  const code = await getSignInCode(email);
  await enterCode(page, '475');
  await captureScreen(page, 'auth-code');

  await enterCode(page, code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-code-wrong');

  await enterCode(page, code);
  await page.getByRole('checkbox', { name: t('account:role.worker.title') }).click();
  await captureScreen(page, 'account-role-choice');

  await page.getByRole('button', { name: t('account:city.placeholder') }).click();
  await captureDialog(page, 'account-city-picker');

  await page.getByRole('textbox', { name: t('account:city.search') }).fill('Атлантида');
  await expect(page.getByText(t('account:city.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'account-city-picker-empty');
});

test('account', async ({ openApp, t }) => {
  const page = await openAccount({ openApp, t }, TEST_LOGINS.worker);
  await expect(page.locator('img:visible').last()).toBeVisible();
  await captureScreen(page, 'account');

  await page.getByRole('button', { name: t('account:deleteAccount') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-end');

  await page.getByRole('button', { name: t('account:signOut.row') }).click();
  await captureDialog(page, 'account-sign-out');
});

test('account with every role and a long name', async ({ db, factories, openApp, t }) => {
  const roles = ['employer', 'worker', 'moderator'];
  const user = await factories.createWorker({ roles, displayName: LONG_NAME });
  const page = await openAccount({ openApp, t }, user);
  await captureScreen(page, 'account-long');

  await page.getByRole('button', { name: t('account:name.edit') }).click();
  await captureDialog(page, 'account-name');
  await page
    .getByRole('button', { name: t('ui:close') })
    .last()
    .click();

  await page.getByRole('button', { name: user.email }).click();
  await expect(page.getByRole('textbox', { name: t('auth:link.email.label') })).toBeVisible();
  await captureScreen(page, 'account-link-contact');

  await db.doc(`users/${user.id}`).update({ blocked: true });
  await expect(page.getByText(t('errors:error.account_blocked'))).toBeVisible();
  await captureScreen(page, 'auth-welcome-blocked');
});
