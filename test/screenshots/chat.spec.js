import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS } from '@podmoga/domain';
import { EMPLOYER_NAME, HIRING_FIXTURES } from '@podmoga/test/e2e/fixtures/hiring.js';
import { getChatsTab, getMessage, openThread, sendMessage } from '@podmoga/test/e2e/steps/chat.js';
import { captureScreen, expect, test as base } from './support/index.js';

const test = base.extend(HIRING_FIXTURES);

const VACANCY_TITLE = 'Няня для мальчика 2 лет';

function getPastDate(durationMs) {
  return new Date(Date.now() - durationMs);
}

test('inbox', async ({ factories, openApp, employer, worker, t }) => {
  const page = await openApp({ user: employer });
  await getChatsTab(page).click();
  await expect(page.getByText(t('chat:inbox.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'chat-inbox-empty');

  const longName = 'Александра-Виктория Константиновна Преображенская';
  const [galina, aigerim, alexandra] = await Promise.all(
    ['Галина', 'Айгерим', longName].map((displayName) => factories.createWorker({ displayName })),
  );
  const fromWorker = (text) => ({ senderId: worker.id, text });
  await Promise.all([
    factories.createConversation(employer, worker, {
      vacancyTitle: VACANCY_TITLE,
      messages: [fromWorker('Добрый день!'), fromWorker('Могу выйти с понедельника')],
    }),
    factories.createConversation(employer, galina, {
      vacancyTitle: 'Сиделка для мамы, 78 лет',
      messages: [{ kind: 'invitation', text: '' }],
      now: getPastDate(40 * MINUTE_MS),
    }),
    factories.createConversation(employer, aigerim, {
      messages: [{ text: 'Спасибо! Мы посоветуемся и напишем вам завтра до обеда.' }],
      now: getPastDate(DAY_MS),
    }),
    factories.createConversation(employer, alexandra, {
      vacancyTitle: 'Няня-гувернантка для двойняшек с английским языком и поездками за город',
      messages: [],
      now: getPastDate(9 * DAY_MS),
    }),
    factories.createConversation(employer, { id: 'deleted' }, { now: getPastDate(30 * DAY_MS) }),
  ]);
  for (const text of ['Марина', 'Галина', 'Айгерим', longName, t('chat:inbox.closed')]) {
    await expect(page.getByRole('button', { name: `${text},` })).toBeVisible();
  }
  await captureScreen(page, 'chat-inbox');

  await openThread(page, longName);
  await expect(page.getByText(t('chat:thread.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'chat-thread-empty');

  await page.getByRole('button', { name: t('ui:back') }).click();
  await openThread(page, t('common:deletedUser'));
  await expect(page.getByText(t('chat:readOnly.deleted'))).toBeVisible();
  await expect(page.getByRole('article')).toBeVisible();
  await captureScreen(page, 'chat-thread-read-only');
});

test('warnings and failures', async ({ factories, openApp, db, employer, worker, t }) => {
  await factories.createConversation(employer, worker, {
    messages: [
      { text: `https://example.com/${'a'.repeat(70)}`, now: getPastDate(26 * HOUR_MS) },
      { hidden: true, hiddenReasons: ['moderator'] },
      { text: 'Для оформления переведите 500 рублей на карту' },
    ],
  });
  await db.doc(`users/${employer.id}/lists/blockedUsers`).set({ userIds: [worker.id] });
  const page = await openApp({ user: worker });
  await openThread(page, EMPLOYER_NAME);

  await sendMessage(page, 'Платить я не буду.');
  await expect(page.getByRole('button', { name: t('common:action.retry') })).toBeVisible();
  await captureScreen(page, 'chat-thread-warnings');

  await getMessage(page, 'Для оформления').click({ delay: 800 });
  await page.getByRole('button', { name: t('chat:message.report') }).click({ trial: true });
  await captureScreen(page, 'chat-message-menu');
  await page.keyboard.press('Escape');

  const composer = page.getByRole('textbox', { name: t('chat:composer.label') });
  await composer.click();
  await composer.fill('Текст '.repeat(LIMITS.MESSAGE_MAX_LENGTH / 5));
  await captureScreen(page, 'chat-composer-too-long');
});

test('a rate-limited sender', async ({ factories, openChat, db, employer, worker, t }) => {
  await factories.createConversation(employer, worker);
  const messagesPausedUntil = new Date(Date.now() + 10 * MINUTE_MS);
  await db.doc(`users/${worker.id}`).update({ messagesPausedUntil });
  const page = await openChat(worker);

  await sendMessage(page, 'Завтра после шести.');
  await expect(page.getByRole('img', { name: t('chat:delivery.pending') })).toBeVisible();
  await captureScreen(page, 'chat-thread-rate-limited');
});

test('a deleted conversation', async ({ factories, openChat, db, employer, worker, t }) => {
  const { id } = await factories.createConversation(employer, worker);
  const page = await openChat(employer);
  await expect(page.getByRole('article')).toBeVisible();

  await db.doc(`conversations/${id}`).delete();
  await expect(page.getByRole('heading', { name: t('ui:unavailable.title') })).toBeVisible();
  await captureScreen(page, 'chat-thread-unavailable');
});

test('a thread that is not stored, loading and offline', async ({
  factories,
  openApp,
  setOffline,
  employer,
  worker,
  t,
}) => {
  await factories.createConversation(employer, worker);
  const page = await openApp({ user: worker });
  await getChatsTab(page).click();
  await expect(page.getByRole('button', { name: `${EMPLOYER_NAME},` })).toBeVisible();

  // An intercepted request that is never continued stays pending.
  await page.route('**/google.firestore.v1.Firestore/**', () => {});
  await openThread(page, EMPLOYER_NAME);
  await expect(page.getByRole('progressbar', { name: t('chat:thread.loading') })).toBeVisible();
  await captureScreen(page, 'chat-thread-loading');

  await setOffline(page, true);
  await expect(page.getByRole('heading', { name: t('ui:offline.title') })).toBeVisible();
  await captureScreen(page, 'chat-thread-not-stored');
});
