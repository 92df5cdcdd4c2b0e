import { expect, getSignInCode, test } from '@podmoga/test/e2e/support/index.js';
import { enterCode } from './support/signInSteps.js';

const getWelcomeField = (page) => page.getByRole('textbox', { name: 'Телефон или почта' });

async function openAccount(openApp, user) {
  const page = await openApp({ user });
  await page.getByRole('tab', { name: 'Аккаунт' }).click();
  return page;
}

function listStoredKeys(page, userId) {
  return page.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), userId);
}

test('a worker adds the employer role, switches back and keeps that role', async ({
  factories,
  openApp,
}) => {
  const page = await openAccount(openApp, await factories.createWorker());

  await page.getByRole('button', { name: 'Стать работодателем' }).click();
  await page.getByRole('button', { name: 'Добавить роль' }).click();
  await expect(page.getByRole('tab', { name: 'Ищу помощника', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Ищу работу' }).click();
  await page.reload();

  await page.getByRole('tab', { name: 'Аккаунт' }).click();
  await expect(page.getByRole('tab', { name: 'Ищу работу', selected: true })).toBeVisible();
});

test('an employer who adds the worker role gets the profile editor', async ({
  factories,
  openApp,
}) => {
  const page = await openAccount(openApp, await factories.createEmployer());

  await page.getByRole('button', { name: 'Стать помощником' }).click();
  await page.getByRole('button', { name: 'Добавить роль' }).click();

  await expect(page.getByRole('textbox', { name: 'Год рождения' })).toBeVisible();
});

test('the chosen language and city survive a restart', async ({ factories, openApp }) => {
  const page = await openAccount(openApp, await factories.createEmployer());

  await page.getByRole('button', { name: 'Язык' }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('button', { name: 'City' }).click();
  await page.getByRole('textbox', { name: 'City name' }).fill('алматы');
  await page.getByRole('radio', { name: 'Almaty' }).click();
  await expect(page.getByRole('textbox', { name: 'City name' })).toBeHidden();
  await page.reload();

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText('Employer · Almaty')).toBeVisible();
});

test('a new name removes the badge after a confirmation', async ({ db, factories, openApp }) => {
  const employer = await factories.createEmployer();
  await db.doc(`verifications/${employer.id}_employer_id`).set({
    userId: employer.id,
    kind: 'employer_id',
    status: 'verified',
    displayName: employer.displayName,
  });
  const page = await openAccount(openApp, employer);
  await expect(page.getByText('Паспорт проверен')).toBeVisible();

  await page.getByRole('button', { name: 'Изменить имя' }).click();
  await page.getByRole('textbox', { name: 'Имя' }).fill('Новое имя');
  await page.getByRole('button', { name: 'Сохранить' }).click();
  await page.getByRole('button', { name: 'Всё равно изменить' }).click();

  await expect(page.getByText('Новое имя', { exact: true })).toBeVisible();
  await expect(page.getByText('Паспорт проверен')).toBeHidden();
});

test('a user links a phone by code and allows calls', async ({ db, factories, openApp }) => {
  const employer = await factories.createEmployer();
  const page = await openAccount(openApp, employer);

  await page.getByRole('button', { name: 'Телефон Добавить' }).click();
  await page.getByRole('textbox', { name: 'Номер телефона' }).fill('8 701 000 10 02');
  await page.getByRole('button', { name: 'Получить код' }).click();
  await expect(page.getByRole('heading', { name: 'Введите код' })).toBeVisible();
  await enterCode(page, await getSignInCode('+77010001002'));
  await expect(page.getByRole('button', { name: 'Телефон +7 701 000 1002' })).toBeVisible();
  await page.getByRole('switch', { name: 'Показывать телефон' }).click();

  const readPublicUser = async () => (await db.doc(`publicUsers/${employer.id}`).get()).data();
  await expect.poll(readPublicUser).toMatchObject({ callAllowed: true });
});

test('the app opens with the stored account when no server answers', async ({
  consoleErrors,
  factories,
  openApp,
}) => {
  consoleErrors.allow(/net::ERR_FAILED|Could not reach Cloud Firestore backend/);
  const page = await openAccount(openApp, await factories.createEmployer({ displayName: 'Асель' }));
  const { origin } = new URL(page.url());

  await page.route(
    (url) => url.origin !== origin,
    (route) => route.abort(),
  );
  await page.reload();

  await page.getByRole('tab', { name: 'Аккаунт' }).click();
  await expect(page.getByText('Асель')).toBeVisible();
});

test('the app opens while the session check hangs, and goes online after it', async ({
  factories,
  openApp,
}) => {
  const page = await openAccount(openApp, await factories.createWorker());
  let releaseCheck;
  const release = new Promise((resolve) => (releaseCheck = resolve));
  await page.route(/accounts:lookup/, async (route) => {
    await release;
    await route.continue();
  });

  await page.reload();

  for (const name of ['Моё', 'Чаты', 'Аккаунт']) await page.getByRole('tab', { name }).click();
  await expect(page.getByText('Помощник · ')).toBeVisible();
  await expect(page.getByText('Нет соединения').last()).toBeVisible();
  releaseCheck();
  await expect(page.getByText('Нет соединения')).toHaveCount(0);
});

test('signing out erases the stored data', async ({ factories, openApp }) => {
  const employer = await factories.createEmployer();
  const page = await openAccount(openApp, employer);
  await expect.poll(() => listStoredKeys(page, employer.id)).not.toEqual([]);

  await page.getByRole('button', { name: 'Выйти из аккаунта' }).click();
  await page.getByRole('button', { name: 'Выйти', exact: true }).click();
  await expect(getWelcomeField(page)).toBeVisible();
  await page.reload();

  await expect(getWelcomeField(page)).toBeVisible();
  expect(await listStoredKeys(page, employer.id)).toEqual([]);
});

for (const [field, expectedText] of [
  ['blocked', 'Аккаунт заблокирован'],
  ['deleting', 'Аккаунт удалён'],
]) {
  test(`an open session ends with its reason once ${field} is set`, async ({
    db,
    factories,
    openApp,
  }) => {
    const employer = await factories.createEmployer();
    const page = await openAccount(openApp, employer);

    await db.doc(`users/${employer.id}`).update({ [field]: true });

    await expect(getWelcomeField(page)).toBeVisible();
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}
