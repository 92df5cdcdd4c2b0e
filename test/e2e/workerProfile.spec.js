import { startInProfileEditor, viewProfileAsEmployer } from './steps/profile.js';
import { expect, test } from './support/index.js';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test('a family sees the availability and the start date that the worker saved', async ({
  factories,
  openApp,
}) => {
  const worker = await factories.createWorker();
  const workerPage = await startInProfileEditor(openApp, { user: worker });
  const nextYear = new Date().getFullYear() + 1;
  await workerPage.getByRole('radio', { name: 'Только подработка' }).click();
  await workerPage.getByRole('button', { name: /^Могу начать/ }).click();
  await workerPage.getByRole('dialog').locator('input').fill(`${nextYear}-02-01`);
  await getButton(workerPage, 'Готово').click();
  await getButton(workerPage, 'Сохранить').click();
  await expect(workerPage.getByText('Анкета сохранена')).toBeVisible();

  const page = await viewProfileAsEmployer({ factories, openApp }, worker);

  await expect(page.getByText(`Выход с 1 февраля ${nextYear}`)).toBeVisible();
  await expect(page.getByText('Только подработка').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('в сети сегодня')).toBeVisible();
});

test('a profile unpublished after a search shows as no longer available', async ({
  factories,
  openApp,
}) => {
  const worker = await factories.createWorker();
  const page = await openApp({ user: await factories.createEmployer() });
  const card = page.getByRole('button', { name: worker.displayName });
  await expect(card).toBeVisible();
  const workerPage = await startInProfileEditor(openApp, { user: worker });
  await getButton(workerPage, 'Убрать из поиска').click();
  await getButton(workerPage.getByRole('dialog'), 'Убрать из поиска').click();
  await expect(workerPage.getByText('Анкета убрана из поиска')).toBeVisible();

  await card.click();

  await expect(page.getByText('Анкета больше недоступна')).toBeVisible();
});

test('a family calls a worker who allows calls', async ({ factories, openApp }) => {
  const phone = `+7916${String(Date.now()).slice(-7)}`;
  const worker = await factories.createWorker({ phone, showPhone: true });
  const page = await viewProfileAsEmployer({ factories, openApp }, worker);

  await getButton(page, 'Позвонить').click();

  await expect
    .poll(() => page.evaluate(() => globalThis.podmogaPreview.dialedNumbers))
    .toEqual([phone]);
});

test('blocking a worker replaces the contact actions with Unblock', async ({
  factories,
  openApp,
}) => {
  const page = await viewProfileAsEmployer({ factories, openApp }, await factories.createWorker());
  await getButton(page, 'Ещё').click();
  await getButton(page, 'Заблокировать').click();
  await expect(getButton(page, 'Пожаловаться')).toBeHidden();

  await getButton(page, 'Заблокировать').click();

  await expect(page.getByRole('button', { name: /Разблокировать/ })).toBeVisible();
  await expect(getButton(page, 'Написать')).toBeHidden();
});
