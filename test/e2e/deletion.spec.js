import { expect, getSignInCode, test } from '@podmoga/test/e2e/support/index.js';
import { openAccountItem } from './steps/account.js';
import { getMessage, openThread } from './steps/chat.js';
import { createReviewedWorker, getReview, openMyReviews } from './steps/reviews.js';
import { enterCode, requestCode } from './support/signInSteps.js';

const REVIEW_TEXT = 'Год с нашим сыном, ни одного опоздания.';

async function deleteAccount(page) {
  await openAccountItem(page, 'Удалить аккаунт');
  await expect(page.getByRole('heading', { name: 'Что останется' })).toBeVisible();
  await page.getByRole('button', { name: 'Удалить аккаунт' }).click();
  await page.getByRole('button', { name: 'Удалить навсегда' }).click();
  await expect(page.getByText('Аккаунт удалён.')).toBeVisible();
}

test('a deleted employer’s review and chat stay without the name', async ({
  factories,
  openApp,
  db,
  t,
}) => {
  const employer = await factories.createEmployer({ displayName: 'Елена' });
  const worker = await createReviewedWorker(factories, [
    { author: employer, rating: 5, text: REVIEW_TEXT },
  ]);
  const vacancy = await factories.createVacancy(employer);
  await factories.createConversation(employer, worker, { messages: [{ text: 'Добрый день!' }] });

  await deleteAccount(await openApp({ user: employer }));
  await expect.poll(async () => (await db.doc(`vacancies/${vacancy.id}`).get()).exists).toBe(false);

  const page = await openApp({ user: worker });
  await openThread(page, 'Удалённый аккаунт');
  await expect(getMessage(page, 'Добрый день!')).toBeVisible();
  await expect(page.getByText('Переписку можно только читать')).toBeVisible();
  await page.getByRole('button', { name: 'Назад' }).click();
  await openMyReviews(page, t);
  await expect(getReview(page, REVIEW_TEXT)).toContainText('Удалённый аккаунт');
  await expect(page.getByText('Елена')).toHaveCount(0);
});

test('deletion signs out every device, and the contact registers afresh', async ({
  factories,
  openApp,
}) => {
  const worker = await factories.createWorker();
  const otherDevice = await openApp({ user: worker });
  await expect(otherDevice.getByRole('tab', { name: 'Аккаунт' })).toBeVisible();
  const page = await openApp({ user: worker });

  await deleteAccount(page);
  await expect(otherDevice.getByText('Аккаунт удалён.')).toBeVisible();
  await requestCode(page, worker.email);
  await enterCode(page, await getSignInCode(worker.email));

  await expect(page.getByRole('checkbox', { name: 'Ищу работу' })).not.toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Имя' })).toHaveValue('');
});
