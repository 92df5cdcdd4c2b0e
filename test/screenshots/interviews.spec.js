import { DAY_MS, getCityDate, getInvitationTimeMs } from '@podmoga/domain';
import { HIRING_FIXTURES } from '@podmoga/test/e2e/fixtures/hiring.js';
import { openThread, sendMessage } from '@podmoga/test/e2e/steps/chat.js';
import { captureScreen, expect, test as base } from './support/index.js';

const test = base.extend(HIRING_FIXTURES);

const LONG_NAME = 'Александра-Виктория Константиновна Преображенская-Нурсултан';
const LONG_PLACE =
  'Проспект Нурсултана Назарбаева, 223, жилой комплекс «Солнечная долина», корпус 4, подъезд 12, этаж 17, квартира 1024. Вход со двора через шлагбаум, консьержу назовите фамилию Преображенские';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

function buildInvitation(city, invitePlace) {
  const date = getCityDate(city, Date.now() + 4 * DAY_MS);
  return {
    kind: 'invitation',
    text: '',
    inviteAt: new Date(getInvitationTimeMs({ cityId: city.id, date, time: '18:30' })),
    invitePlace,
    inviteCityId: city.id,
    inviteStatus: 'pending',
  };
}

async function acceptInvitation(page, t) {
  await getButton(page, t('interviews:action.accepted')).click();
  await expect(page.getByText(t('safety:checklist.title'))).toBeVisible();
  await expect(page.getByText(t('interviews:acceptedNotice'))).toBeVisible();
}

async function openInterviews(page, t) {
  await getButton(page, t('ui:back')).click();
  await page.getByRole('tab', { name: t('common:tab.MyItems') }).click();
  await getButton(page, t('interviews:list.showAll')).click();
  await expect(getButton(page, t('interviews:calendar.add'))).toBeVisible();
}

test('a worker is invited', async ({
  city,
  db,
  factories,
  openChat,
  setOffline,
  employer,
  worker,
  vacancy,
  t,
}) => {
  await factories.createResponse(vacancy, worker, { message: 'Живу в соседнем доме.' });
  const conversation = await factories.createConversation(employer, worker, {
    vacancyId: vacancy.id,
    vacancyTitle: vacancy.title,
    messages: [
      { text: 'Добрый день! Давайте познакомимся.' },
      { senderId: worker.id, text: 'С удовольствием!', readAt: new Date() },
      buildInvitation(city, 'Кофейня у метро «Кремлёвская»'),
    ],
  });
  const page = await openChat(worker);
  await expect(page.getByText('Живу в соседнем доме.')).toBeVisible();
  await captureScreen(page, 'chat-thread');

  await setOffline(page, true);
  await sendMessage(page, 'Захвачу рекомендации и медкнижку.');
  await captureScreen(page, 'chat-thread-offline');
  await setOffline(page, false);

  await acceptInvitation(page, t);
  await captureScreen(page, 'interview-accepted');

  await getButton(page, t('interviews:action.withdrawn')).click();
  await getButton(page, t('interviews:confirm.keep')).click({ trial: true });
  await captureScreen(page, 'interview-decline');
  await getButton(page, t('interviews:confirm.keep')).click();

  await openInterviews(page, t);
  await captureScreen(page, 'interviews');

  await db.doc(`interviews/${conversation.id}_${conversation.messages.at(-1).id}`).delete();
  await expect(page.getByText(t('interviews:list.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'interviews-empty');
});

test('the longest name and place', async ({ city, factories, openApp, worker, t }) => {
  const employer = await factories.createEmployer({ displayName: LONG_NAME });
  await factories.createConversation(employer, worker, {
    messages: [buildInvitation(city, LONG_PLACE)],
  });
  const page = await openApp({ user: worker, permissions: { calendar: 'blocked' } });
  await openThread(page, LONG_NAME);
  await expect(page.getByText(LONG_PLACE)).toBeVisible();
  await captureScreen(page, 'interview-longest');

  await acceptInvitation(page, t);
  await openInterviews(page, t);
  await captureScreen(page, 'interviews-longest');

  await getButton(page, t('interviews:calendar.add')).click();
  await expect(page.getByText(t('interviews:calendar.denied'))).toBeVisible();
  await captureScreen(page, 'interviews-permission-denied');
});

test('an employer invites', async ({ factories, openChat, employer, worker, t }) => {
  await factories.createConversation(employer, worker);
  const page = await openChat(employer);

  await getButton(page, t('common:action.more')).click();
  const inviteButton = getButton(page, t('chat:menu.invite'));
  await inviteButton.click({ trial: true });
  await captureScreen(page, 'chat-menu');

  await inviteButton.click();
  const submitButton = getButton(page, t('interviews:form.submit'));
  await submitButton.click({ trial: true });
  await captureScreen(page, 'interview-invitation');

  await submitButton.click();
  await expect(page.getByText(t('ui:form.dateRequired'))).toBeVisible();
  await captureScreen(page, 'interview-invitation-errors');
});
