import { randomInt } from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  getInvitationTimeMs,
  getCityDate,
} from '@podmoga/domain';
import { getChatsTab, getMessage, openThread, sendMessage } from '@podmoga/test/e2e/steps/chat.js';
import { captureScreen, expect, test as base } from './support/index.js';

const VACANCY_TITLE = 'Няня для мальчика 2 лет';
const PLACE = 'Кофейня у метро «Кремлёвская»';

const test = base.extend({
  employer: async ({ factories }, provide) =>
    provide(
      await factories.createEmployer({
        displayName: 'Елена',
        phone: `+7917${randomInt(1_000_000, 10_000_000)}`,
        showPhone: true,
      }),
    ),

  worker: async ({ factories }, provide) =>
    provide(await factories.createWorker({ displayName: 'Марина' })),

  invitation({ city }, provide) {
    const date = getCityDate(city, Date.now() + 4 * DAY_MS);
    return provide({
      kind: 'invitation',
      text: '',
      inviteAt: new Date(getInvitationTimeMs({ cityId: city.id, date, time: '18:30' })),
      invitePlace: PLACE,
      inviteCityId: city.id,
      inviteStatus: 'pending',
    });
  },
});

function getPastDate(durationMs) {
  return new Date(Date.now() - durationMs);
}

test('inbox', async ({ factories, openApp, employer, worker, invitation, t }) => {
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
      messages: [invitation],
      now: getPastDate(40 * MINUTE_MS),
    }),
    factories.createConversation(employer, aigerim, {
      messages: [{ text: 'Спасибо! Мы посоветуемся и напишем вам завтра до обеда.' }],
      now: getPastDate(DAY_MS),
    }),
    factories.createConversation(employer, alexandra, {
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

test('a worker is invited', async ({
  factories,
  openApp,
  setOffline,
  employer,
  worker,
  invitation,
  t,
}) => {
  const vacancy = await factories.createVacancy(employer, { title: VACANCY_TITLE });
  await factories.createResponse(vacancy, worker, { message: 'Живу в соседнем доме.' });
  await factories.createConversation(employer, worker, {
    vacancyId: vacancy.id,
    vacancyTitle: VACANCY_TITLE,
    messages: [
      { text: 'Добрый день! Давайте познакомимся.' },
      { senderId: worker.id, text: 'С удовольствием!', readAt: new Date() },
      invitation,
    ],
  });
  const page = await openApp({ user: worker });
  await openThread(page, 'Елена');
  await expect(page.getByText('Живу в соседнем доме.')).toBeVisible();
  await captureScreen(page, 'chat-thread');

  await setOffline(page, true);
  await sendMessage(page, 'Захвачу рекомендации и медкнижку.');
  await captureScreen(page, 'chat-thread-offline');
  await setOffline(page, false);

  await page.getByRole('button', { name: t('interviews:action.accepted') }).click();
  await expect(page.getByText(t('safety:checklist.title'))).toBeVisible();
  await captureScreen(page, 'chat-invitation-accepted');

  await page.getByRole('button', { name: t('ui:back') }).click();
  await page.getByRole('tab', { name: t('common:tab.MyItems') }).click();
  await page.getByRole('button', { name: t('interviews:list.showAll'), exact: true }).click();
  await expect(page.getByRole('button', { name: t('interviews:calendar.add') })).toBeVisible();
  await captureScreen(page, 'interviews');
});

test('an employer invites', async ({ factories, openApp, employer, worker, t }) => {
  await factories.createConversation(employer, worker);
  const page = await openApp({ user: employer });
  await openThread(page, 'Марина');

  await page.getByRole('button', { name: t('common:action.more') }).click();
  const inviteButton = page.getByRole('button', { name: t('chat:menu.invite') });
  await inviteButton.click({ trial: true });
  await captureScreen(page, 'chat-menu');

  await inviteButton.click();
  const submitButton = page.getByRole('button', { name: t('interviews:form.submit') });
  await submitButton.click({ trial: true });
  await captureScreen(page, 'interview-invitation');

  await submitButton.click();
  await expect(page.getByText(t('ui:form.dateRequired'))).toBeVisible();
  await captureScreen(page, 'interview-invitation-errors');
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
  await openThread(page, 'Елена');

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
  await expect(page.getByRole('button', { name: 'Елена,' })).toBeVisible();

  // An intercepted request that is never continued stays pending.
  await page.route('**/google.firestore.v1.Firestore/**', () => {});
  await openThread(page, 'Елена');
  await expect(page.getByRole('progressbar', { name: t('chat:thread.loading') })).toBeVisible();
  await captureScreen(page, 'chat-thread-loading');

  await setOffline(page, true);
  await expect(page.getByRole('heading', { name: t('ui:offline.title') })).toBeVisible();
  await captureScreen(page, 'chat-thread-not-stored');
});
