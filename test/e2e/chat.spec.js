import { EMPLOYER_NAME, HIRING_FIXTURES, WORKER_NAME } from './fixtures/hiring.js';
import {
  chooseThreadAction,
  getChatsTab,
  getMessage,
  openThread,
  sendMessage,
} from './steps/chat.js';
import { expect, test as base } from './support/index.js';

const test = base.extend(HIRING_FIXTURES);

const GREETING = 'Здравствуйте! Вы ещё ищете работу?';

function getMark(page, text, name) {
  return getMessage(page, text).getByRole('img', { name, exact: true });
}

/** An installed app starts without a network; the preview's files are served to match that. */
async function restartOffline(page) {
  const { origin } = new URL(page.url());
  await page.route(`${origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
}

function waitUntilStored(page, text) {
  return page.waitForFunction((value) => Object.values(localStorage).join().includes(value), text);
}

test.describe('in a conversation', () => {
  test.beforeEach(({ factories, employer, worker }) =>
    factories.createConversation(employer, worker, { messages: [{ text: GREETING }] }),
  );

  test('acceptance 7: an offline message is pending, then sent, and arrives once', async ({
    openApp,
    openChat,
    employer,
    worker,
    setOffline,
  }) => {
    const text = 'Могу выйти с понедельника';
    const employerPage = await openApp({ user: employer });
    const workerPage = await openChat(worker);
    await expect(getMessage(workerPage, GREETING)).toBeVisible();

    await setOffline(workerPage, true);
    await sendMessage(workerPage, text);
    await expect(getMark(workerPage, text, 'Ждёт отправки')).toBeVisible();
    await expect(workerPage.getByText('Отправится, когда появится сеть')).toBeVisible();
    await setOffline(workerPage, false);

    await expect(getMark(workerPage, text, 'Отправлено')).toBeVisible();
    await openThread(employerPage, WORKER_NAME);
    await expect(getMessage(employerPage, text)).toHaveCount(1);
    await expect(getMessage(workerPage, text)).toHaveCount(1);
  });

  test('unread counts and read marks follow a live chat', async ({
    openApp,
    openChat,
    employer,
    worker,
  }) => {
    const text = 'Нужна няня на три дня в неделю';
    const employerPage = await openChat(employer);
    const workerPage = await openApp({ user: worker });
    await getChatsTab(workerPage).click();

    await sendMessage(employerPage, text);
    await expect(workerPage.getByRole('button', { name: '2 новых сообщения' })).toContainText(text);
    await expect(getChatsTab(workerPage)).toHaveAccessibleName(/: 1$/);
    await expect(getMark(employerPage, text, 'Отправлено')).toBeVisible();

    await openThread(workerPage, EMPLOYER_NAME);
    await expect(getMark(employerPage, text, 'Прочитано')).toBeVisible();
    await sendMessage(workerPage, 'Мне подходит');
    await expect(getMark(workerPage, 'Мне подходит', 'Прочитано')).toBeVisible();

    await workerPage.getByRole('button', { name: 'Назад' }).click();
    await expect(getChatsTab(workerPage)).toHaveAccessibleName('Чаты');
  });

  test('the thread, a pending message and a draft survive an offline restart', async ({
    openChat,
    worker,
    setOffline,
  }) => {
    const page = await openChat(worker);
    await expect(getMessage(page, GREETING)).toBeVisible();
    await setOffline(page, true);
    await sendMessage(page, 'Да, ищу');
    await page.getByRole('textbox', { name: 'Сообщение' }).fill('Черновик');
    await waitUntilStored(page, '"latest"');

    await restartOffline(page);
    await openThread(page, EMPLOYER_NAME);

    await expect(getMessage(page, GREETING)).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Сообщение' })).toHaveValue('Черновик');
    await expect(getMark(page, 'Да, ищу', 'Ждёт отправки')).toBeVisible();

    const appUrl = page.url();
    await page.goto('about:blank');
    await page.unrouteAll();
    await setOffline(page, false);
    await page.goto(appUrl);
    await openThread(page, EMPLOYER_NAME);
    await expect(getMark(page, 'Да, ищу', 'Отправлено')).toBeVisible();
  });

  test('a refused message stays with a retry', async ({ openChat, employer, worker, db }) => {
    const blockList = db.doc(`users/${worker.id}/lists/blockedUsers`);
    await blockList.set({ userIds: [employer.id] });
    const page = await openChat(employer);

    await sendMessage(page, 'Вы здесь?');
    await expect(getMark(page, 'Вы здесь?', 'Не отправлено')).toBeVisible();
    await blockList.delete();
    await page.getByRole('button', { name: 'Повторить' }).click();

    await expect(getMark(page, 'Вы здесь?', 'Отправлено')).toBeVisible();
  });

  test('blocking makes the thread read-only until it is lifted', async ({ openChat, employer }) => {
    const page = await openChat(employer);

    await chooseThreadAction(page, 'Заблокировать');
    const confirmation = page
      .getByRole('dialog')
      .filter({ hasText: 'Заблокировать этого человека?' });
    await confirmation.getByRole('button', { name: 'Заблокировать' }).click();
    await expect(page.getByRole('textbox', { name: 'Сообщение' })).toBeHidden();
    await expect(page.getByRole('button', { name: 'Позвонить' })).toBeHidden();

    await page.getByRole('button', { name: /в вашем чёрном списке/ }).click();
    await sendMessage(page, 'Извините');
    await expect(getMark(page, 'Извините', 'Отправлено')).toBeVisible();
  });

  test('the call button dials a worker who allows calls', async ({
    openChat,
    employer,
    worker,
  }) => {
    const page = await openChat(employer);

    await page.getByRole('button', { name: 'Позвонить' }).click();

    await expect
      .poll(() => page.evaluate(() => globalThis.podmogaPreview.dialedNumbers))
      .toEqual([worker.phone]);
  });

  test('only the recipient of a prepayment request is warned', async ({
    openChat,
    employer,
    worker,
  }) => {
    const employerPage = await openChat(employer);
    const workerPage = await openChat(worker);

    await sendMessage(employerPage, 'Оплата раз в неделю на карту');
    await sendMessage(employerPage, 'Для оформления переведите 500 рублей на карту');

    await expect(getMessage(workerPage, 'Для оформления')).toBeVisible();
    await expect(workerPage.getByRole('button', { name: /мошенники.*Пожаловаться/ })).toHaveCount(
      1,
    );
    await expect(employerPage.getByText('мошенники')).toHaveCount(0);
  });
});

test('an employer starts a conversation from a profile', async ({ openApp, employer, worker }) => {
  const employerPage = await openApp({ user: employer });
  const workerPage = await openApp({ user: worker });

  await employerPage.getByRole('button', { name: WORKER_NAME }).first().click();
  await employerPage.getByRole('button', { name: 'Написать' }).click();
  await sendMessage(employerPage, GREETING);

  await openThread(workerPage, EMPLOYER_NAME);
  await expect(getMessage(workerPage, GREETING)).toBeVisible();
});

test('scrolling up a long thread reaches the vacancy and the cover message', async ({
  factories,
  openChat,
  employer,
  worker,
  vacancy,
}) => {
  await factories.createResponse(vacancy, worker, { message: 'Живу в соседнем доме' });
  await factories.createConversation(employer, worker, {
    vacancyId: vacancy.id,
    vacancyTitle: vacancy.title,
    messages: Array.from({ length: 60 }, (_, index) => ({ text: `Сообщение №${index + 1}.` })),
  });
  const page = await openChat(employer);
  await getMessage(page, '№60.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Живу в соседнем доме')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await expect(getMessage(page, '№1.')).toBeVisible();
});

test('scrolling the inbox loads its next page', async ({ factories, openApp, employer }) => {
  await Promise.all(
    Array.from({ length: 25 }, async (_, index) => {
      const worker = await factories.createUser({ displayName: `Помощник ${index + 1}` });
      await factories.createConversation(employer, worker, {
        now: new Date(Date.now() - index * 60_000),
      });
    }),
  );
  const page = await openApp({ user: employer });
  await getChatsTab(page).click();
  await page.getByRole('button', { name: 'Помощник 1,' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Помощник 25')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
