import { expect, test as base } from '@podmoga/test/e2e/support/index.js';
import { openAccountItem } from './steps/account.js';
import {
  chooseThreadAction,
  getMessage,
  openThread,
  sendMessage,
  submitInvitation,
} from './steps/chat.js';
import { getButton } from './steps/moderation.js';
import { openWorkerProfile } from './steps/reviews.js';
import { getResult } from './steps/search.js';
import { openVacancy } from './steps/vacancies.js';

const UNAVAILABLE_TEXT = 'С этим человеком сейчас нельзя связаться.';
const PHONE_FIELDS = { phone: '+79160003001', showPhone: true };

const test = base.extend({
  employer: async ({ factories }, provide) =>
    provide(await factories.createEmployer({ displayName: 'Елена', ...PHONE_FIELDS })),
  worker: async ({ factories }, provide) =>
    provide(await factories.createWorker({ displayName: 'Марина', ...PHONE_FIELDS })),
});

async function blockFromMenu(page, menuLabel = 'Ещё') {
  await getButton(page, menuLabel).click();
  await getButton(page, 'Заблокировать').click();
  const confirmation = page.getByRole('dialog').filter({ hasText: 'писать друг другу' });
  await confirmation.getByRole('button', { name: 'Заблокировать' }).click();
  await expect(page.getByText('Человек добавлен в чёрный список')).toBeVisible();
}

async function expectMessageAndCallRefused(page) {
  await getButton(page, 'Позвонить').click();
  await expect(page.getByText(UNAVAILABLE_TEXT)).toBeVisible();
  await sendMessage(page, 'Вы здесь?');
  await expect(getMessage(page, 'Вы здесь?')).toContainText('Не отправлено');
}

test('a blocked worker leaves the search until they are unblocked', async ({
  factories,
  openApp,
  employer,
  worker,
}) => {
  await factories.createWorker({ displayName: 'Галина' });
  const page = await openApp({ user: employer });
  await openWorkerProfile(page, worker);

  await blockFromMenu(page);
  await expect(getButton(page, 'Написать')).toBeHidden();
  await getButton(page, 'Назад').click();
  await expect(getResult(page, 'Галина')).toBeVisible();
  await expect(getResult(page, 'Марина')).toBeHidden();

  await openAccountItem(page, 'Чёрный список');
  await getButton(page, 'Разблокировать: Марина').click();
  await expect(page.getByText('В чёрном списке никого нет')).toBeVisible();
  await getButton(page, 'Назад').click();
  await page.getByRole('tab', { name: 'Поиск' }).click();
  await expect(getResult(page, 'Марина')).toBeVisible();
});

test('the vacancies of a blocked employer leave the search', async ({
  factories,
  openApp,
  employer,
  worker,
}) => {
  await factories.createVacancy(employer, { title: 'Няня на вечер' });
  await factories.createVacancy(await factories.createEmployer(), { title: 'Няня на лето' });
  const page = await openApp({ user: worker });
  await openVacancy(page, 'Няня на вечер');

  await blockFromMenu(page, 'Действия с вакансией');
  await getButton(page, 'Назад').click();

  await expect(getResult(page, 'Няня на лето')).toBeVisible();
  await expect(getResult(page, 'Няня на вечер')).toBeHidden();
});

test('a blocked employer cannot call, write or invite', async ({
  factories,
  openApp,
  employer,
  worker,
  city,
}) => {
  await factories.createConversation(employer, worker);
  const workerPage = await openApp({ user: worker });
  await openThread(workerPage, 'Елена');
  await blockFromMenu(workerPage);

  const page = await openApp({ user: employer });
  await openThread(page, 'Марина');
  await expectMessageAndCallRefused(page);
  await expect(page.getByText(UNAVAILABLE_TEXT)).toBeHidden();
  await chooseThreadAction(page, 'Пригласить на собеседование');
  await submitInvitation(page, { city, place: 'Кофейня у метро' });

  await expect(page.getByText(UNAVAILABLE_TEXT)).toBeVisible();
});

test('a blocked worker cannot call, write or respond', async ({
  factories,
  openApp,
  employer,
  worker,
}) => {
  await factories.createConversation(employer, worker);
  await factories.createVacancy(employer, { title: 'Няня на вечер' });
  const employerPage = await openApp({ user: employer });
  await openThread(employerPage, 'Марина');
  await blockFromMenu(employerPage);

  const page = await openApp({ user: worker });
  await openThread(page, 'Елена');
  await expectMessageAndCallRefused(page);
  await expect(page.getByText(UNAVAILABLE_TEXT)).toBeHidden();
  await getButton(page, 'Назад').click();
  await page.getByRole('tab', { name: 'Поиск' }).click();
  await openVacancy(page, 'Няня на вечер');
  await getButton(page, 'Откликнуться').click();
  await page.getByRole('textbox', { name: 'Сопроводительное сообщение' }).fill('Здравствуйте!');
  await getButton(page, 'Отправить отклик').click();

  await expect(page.getByText(UNAVAILABLE_TEXT)).toBeVisible();
});
