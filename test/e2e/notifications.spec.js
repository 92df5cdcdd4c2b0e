import { EMPLOYER_NAME } from './fixtures/hiring.js';
import { getChatsTab, openThread, sendMessage } from './steps/chat.js';
import { expect, getPushes, test } from './support/index.js';

const PERMITTED = { permissions: { notifications: 'granted' } };

async function listTokens(db, user) {
  const { docs } = await db.collection('deviceTokens').where('userId', '==', user.id).get();
  return docs.map((device) => device.get('token'));
}

async function waitForToken(db, user) {
  await expect.poll(() => listTokens(db, user)).toHaveLength(1);
  return (await listTokens(db, user))[0];
}

async function createChat(factories, workerFields) {
  const employer = await factories.createEmployer({ displayName: EMPLOYER_NAME });
  const worker = await factories.createWorker(workerFields);
  const messages = [{ text: 'Добрый день' }];
  return {
    worker,
    conversation: await factories.createConversation(employer, worker, { messages }),
  };
}

function buildThreadPush({ worker, conversation }) {
  const params = { conversationId: conversation.id };
  const target = { userId: worker.id, role: 'worker', screen: 'ChatThread', params };
  return { title: EMPLOYER_NAME, body: 'Добрый день', data: { target: JSON.stringify(target) } };
}

async function deliverPush(page, payload) {
  return page.evaluate((push) => {
    globalThis.podmogaPreview.deliverPush(push);
    return globalThis.podmogaPreview.displayedNotifications;
  }, payload);
}

test('a message arrives as a push whose tap opens the thread', async ({
  db,
  factories,
  openApp,
}) => {
  const { worker, conversation } = await createChat(factories);
  const page = await openApp({ user: worker, ...PERMITTED });
  const token = await waitForToken(db, worker);

  await factories.createMessage(conversation, { text: 'Ждём вас завтра' });
  const findPush = async () =>
    (await getPushes(token)).find(({ body }) => body === 'Ждём вас завтра');
  await expect.poll(findPush).toMatchObject({ title: EMPLOYER_NAME });
  await page.evaluate((push) => globalThis.podmogaPreview.openPush(push), await findPush());

  await expect(page.getByRole('textbox', { name: 'Сообщение' })).toBeVisible();
});

test('a tap that launches the app opens the thread in the right role', async ({
  factories,
  openApp,
}) => {
  const chat = await createChat(factories, { roles: ['employer', 'worker'] });
  const page = await openApp({ user: chat.worker });
  await expect(page.getByRole('heading', { name: 'Помощники рядом' })).toBeVisible();

  await page.addInitScript((push) => {
    globalThis.podmogaPreview.launchNotification = push;
  }, buildThreadPush(chat));
  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Сообщение' })).toBeVisible();
  await page.getByRole('button', { name: 'Назад' }).click();
  await expect(page.getByRole('heading', { name: 'Работа рядом' })).toBeVisible();
});

test('the open thread shows no banner', async ({ factories, openApp }) => {
  const chat = await createChat(factories);
  const push = buildThreadPush(chat);
  const page = await openApp({ user: chat.worker, ...PERMITTED });
  await getChatsTab(page).click();
  expect(await deliverPush(page, push)).toHaveLength(1);

  await openThread(page, EMPLOYER_NAME);
  await expect(page.getByRole('textbox', { name: 'Сообщение' })).toBeVisible();

  expect(await deliverPush(page, push)).toHaveLength(1);
});

test('the first message asks for the permission', async ({ db, factories, openApp }) => {
  const { worker } = await createChat(factories);
  const page = await openApp({ user: worker });
  await openThread(page, EMPLOYER_NAME);
  await expect(page.getByRole('textbox', { name: 'Сообщение' })).toBeVisible();
  expect(await listTokens(db, worker)).toEqual([]);

  await sendMessage(page, 'Здравствуйте');

  await expect.poll(() => listTokens(db, worker)).toHaveLength(1);
});

test('signing out deletes the token and invalidates it on the device', async ({
  db,
  factories,
  openApp,
}) => {
  const user = await factories.createEmployer();
  const page = await openApp({ user, ...PERMITTED });
  await waitForToken(db, user);

  await page.getByRole('tab', { name: 'Аккаунт' }).click();
  await page.getByRole('button', { name: 'Выйти' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Выйти' }).click();

  await expect.poll(() => listTokens(db, user)).toEqual([]);
  await expect.poll(() => page.evaluate(() => globalThis.podmogaPreview.pushToken)).toBeNull();
});

test('a switch turns one kind of push off', async ({ db, factories, openApp }) => {
  const user = await factories.createEmployer();
  const page = await openApp({ user });

  await page.getByRole('tab', { name: 'Аккаунт' }).click();
  await page.getByRole('button', { name: 'Уведомления' }).click();
  await page.getByRole('switch', { name: 'Отклики' }).click();

  await expect
    .poll(async () => (await db.doc(`users/${user.id}`).get()).get('notificationSettings'))
    .toMatchObject({ responses: false, messages: true });
});

test('the bell counts a notification until the list is opened', async ({
  db,
  factories,
  openApp,
}) => {
  const user = await factories.createEmployer();
  const vacancy = await factories.createVacancy(user);
  await db.collection(`users/${user.id}/notifications`).add({
    kind: 'vacancy_expiring',
    actorId: null,
    params: { vacancyTitle: vacancy.title },
    target: { role: 'employer', screen: 'VacancyDetail', params: { vacancyId: vacancy.id } },
    read: false,
    createdAt: new Date(),
  });
  const page = await openApp({ user });

  await page.getByRole('button', { name: 'Уведомления: 1' }).click();
  await page.getByRole('button', { name: /Вакансия скоро закроется/ }).click();
  await expect(page.getByText(vacancy.description)).toBeVisible();
  await page.getByRole('button', { name: 'Назад' }).click();
  await page.getByRole('button', { name: 'Назад' }).click();

  await expect(page.getByRole('button', { name: 'Уведомления', exact: true })).toBeVisible();
});
