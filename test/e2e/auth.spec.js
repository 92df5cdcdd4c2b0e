import { createId } from '@podmoga/dev-seed/factories.js';
import { getCodeReference } from '@podmoga/functions/features/auth/signInCodes.js';
import { DEV_SETTINGS } from '@podmoga/dev-functions/settings.js';
import { expect, getSignInCode, test } from '@podmoga/test/e2e/support/index.js';
import { chooseRole, enterCode, fillWelcomeForm, requestCode } from './support/signInSteps.js';

const createEmail = () => `${createId()}@example.com`;
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const getAccountTab = (page) => page.getByRole('tab', { name: 'Аккаунт' });

function updateStoredCode(db, email, fields) {
  return getCodeReference({ db, settings: DEV_SETTINGS }, { value: email }).update(fields);
}

test('acceptance 1: a new worker in Moscow gets an empty profile editor', async ({ openApp }) => {
  const page = await openApp();
  await requestCode(page, '8 (916) 000-10-01');
  await enterCode(page, await getSignInCode('+79160001001'));

  const city = { searchText: 'моск', name: 'Москва' };
  await chooseRole(page, { role: 'Ищу работу', name: 'Галина', city });

  await expect(page.getByRole('heading', { name: 'Анкета', exact: true })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Год рождения' })).toHaveValue('');
  await expect(page.getByRole('textbox', { name: 'О себе' })).toHaveValue('');
  await expect(page.getByRole('checkbox', { name: 'Няня' })).not.toBeChecked();
});

test('a new employer signs in by e-mail and stays signed in', async ({ openApp }) => {
  const email = createEmail();
  const page = await openApp();
  await requestCode(page, ` ${email.toUpperCase()} `);
  await enterCode(page, (await getSignInCode(email)).replace(/^.../, '$& '));
  const city = { searchText: 'ОРЕЛ ', name: 'Орёл' };
  await chooseRole(page, { role: 'Ищу помощника', name: '{{count}} <b>Әлия</b>', city });
  await expect(page.getByRole('tab', { name: 'Поиск', selected: true })).toBeVisible();

  await page.reload();

  await getAccountTab(page).click();
  await expect(page.getByText('{{count}} <b>Әлия</b>')).toBeVisible();
  await expect(page.getByText('Работодатель · Орёл')).toBeVisible();
});

test('the code entry returns after a restart', async ({ factories, openApp }) => {
  const { email } = await factories.createEmployer();
  const page = await openApp();
  await requestCode(page, email);

  await page.reload();

  await enterCode(page, await getSignInCode(email));
  await expect(getAccountTab(page)).toBeVisible();
});

test('five wrong codes end the attempts, and a new code signs in', async ({
  db,
  factories,
  openApp,
}) => {
  const { email } = await factories.createEmployer();
  const page = await openApp();
  await requestCode(page, email);
  const wrongCode = getWrongCode(await getSignInCode(email));

  for (const expectedText of [
    'Неверный код. Осталось 4 попытки.',
    'Неверный код. Осталось 3 попытки.',
    'Неверный код. Осталось 2 попытки.',
    'Неверный код. Осталась 1 попытка.',
    'Слишком много неверных попыток. Запросите новый код.',
  ]) {
    await enterCode(page, wrongCode);
    await expect(page.getByText(expectedText)).toBeVisible();
  }
  await expect(page.getByRole('button', { name: /Новый код — через \d+ с/ })).toBeDisabled();

  await updateStoredCode(db, email, { resendAt: null });
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.getByRole('button', { name: 'Отправить новый код' }).click();
  await expect(page.getByText('Новый код отправлен')).toBeVisible();
  await enterCode(page, await getSignInCode(email));
  await expect(getAccountTab(page)).toBeVisible();
});

test('an expired code has its own message', async ({ db, openApp }) => {
  const email = createEmail();
  const page = await openApp();
  await requestCode(page, email);
  await updateStoredCode(db, email, { expiresAt: new Date() });

  await enterCode(page, await getSignInCode(email));

  await expect(page.getByText('Срок действия кода истёк. Запросите новый.')).toBeVisible();
});

test('a blocked user is told so and offered support', async ({ factories, openApp }) => {
  const { email } = await factories.createEmployer({ blocked: true });
  const page = await openApp();
  await requestCode(page, email);

  await enterCode(page, await getSignInCode(email));

  await expect(page.getByRole('alert')).toContainText('Аккаунт заблокирован');
  await expect(page.getByRole('button', { name: 'Написать в поддержку' })).toBeVisible();
});

test('a landline number is refused with the reason', async ({ openApp }) => {
  const page = await openApp();

  await fillWelcomeForm(page, '8 495 123-45-67');
  await page.getByRole('button', { name: 'Получить код' }).click();

  await expect(page.getByRole('alert')).toContainText('только на мобильные номера');
});

test('Welcome offers a retry when the server is unreachable', async ({
  consoleErrors,
  openApp,
}) => {
  consoleErrors.allow(/net::ERR_FAILED/);
  const page = await openApp();
  await page.route('**/requestCode', (route) => route.abort());
  await fillWelcomeForm(page, createEmail());
  await page.getByRole('button', { name: 'Получить код' }).click();
  await expect(page.getByRole('alert')).toContainText('Нет связи с сервером');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Повторить' }).click();

  await expect(page.getByRole('heading', { name: 'Введите код' })).toBeVisible();
});

test('a retry signs in after the connection failed behind an accepted code', async ({
  consoleErrors,
  factories,
  openApp,
}) => {
  consoleErrors.allow(/net::ERR_FAILED/);
  const { email } = await factories.createEmployer();
  const page = await openApp();
  await requestCode(page, email);
  await page.route(/signInWithCustomToken/, (route) => route.abort());
  await enterCode(page, await getSignInCode(email));
  await expect(page.getByRole('alert')).toContainText('Нет связи с сервером');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Повторить' }).click();

  await expect(getAccountTab(page)).toBeVisible();
});
