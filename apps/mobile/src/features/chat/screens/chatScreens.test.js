import { DAY_MS } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ChatQueueProvider } from '../ChatQueueProvider.js';
import { ChatThreadScreen } from './ChatThreadScreen.js';
import { ConversationsScreen } from './ConversationsScreen.js';

const WORKER = { displayName: 'Марина', photoUrl: null, callAllowed: true, blocked: false };
const MESSAGE = {
  id: 'm1',
  senderId: 'worker1',
  kind: 'text',
  text: 'Добрый день!',
  sentAt: Date.now(),
  readAt: null,
  hidden: false,
};
const CONVERSATION = {
  id: 'user1_worker1',
  employerId: 'user1',
  workerId: 'worker1',
  vacancyId: null,
  vacancyTitle: null,
  lastMessage: MESSAGE,
  lastMessageAt: MESSAGE.sentAt,
  updatedAt: MESSAGE.sentAt,
  unreadCounts: { user1: 2 },
  unreadBy: ['user1'],
};

function renderChat(Component, { publicUser = WORKER, message, queryData = [], ...options } = {}) {
  const messages = [{ ...MESSAGE, ...message }];
  return renderScreen(
    (props) => (
      <ChatQueueProvider>
        <Component {...props} />
      </ChatQueueProvider>
    ),
    {
      params: { conversationId: CONVERSATION.id },
      queryData: [
        [['conversations', 'list', 20], [CONVERSATION]],
        [['messages', CONVERSATION.id, 'latest'], { messages, hasOlder: false }],
        [['publicUser', 'worker1'], publicUser],
        ...queryData,
      ],
      ...options,
      callables: { markConversationRead() {}, ...options.callables },
    },
  );
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

test('the inbox names the unread count and opens the thread', async () => {
  const { onNavigate } = await renderChat(ConversationsScreen);

  fireEvent.press(screen.getByRole('button', { name: /Марина, 2 новых сообщения/ }));

  expect(onNavigate).toHaveBeenCalledWith('ChatThread', { conversationId: CONVERSATION.id });
});

test('a stored draft is sent offline as a pending message', async () => {
  const storedValues = { [`chatDraft/${CONVERSATION.id}`]: 'Когда удобно?' };
  await renderChat(ChatThreadScreen, { isOnline: false, storedValues });
  await screen.findByDisplayValue('Когда удобно?');

  fireEvent.press(screen.getByRole('button', { name: 'Отправить' }));

  expect(await screen.findByText('Отправится, когда появится сеть')).toBeOnTheScreen();
  expect(screen.getByLabelText('Сообщение')).toHaveDisplayValue('');
});

test('an overlong message is kept and cannot be sent', async () => {
  await renderChat(ChatThreadScreen);

  fireEvent.changeText(screen.getByLabelText('Сообщение'), 'я'.repeat(4002));

  expect(screen.getByText('Сократите сообщение на 2 символа')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Отправить' })).toBeDisabled();
});

test('a rate-limited sender is told when sending resumes', async () => {
  const messagesPausedUntil = new Date(2100, 0, 1, 18, 42).getTime();
  await renderChat(ChatThreadScreen, { user: { messagesPausedUntil } });

  expect(screen.getByText(/150 сообщений за 10 минут.* в 18:42/)).toBeOnTheScreen();
});

test('messages are marked read only in the foreground', async () => {
  const markConversationRead = jest.fn();
  focusManager.setFocused(false);
  await renderChat(ChatThreadScreen, { callables: { markConversationRead } });
  expect(markConversationRead).not.toHaveBeenCalled();

  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(markConversationRead).toHaveBeenCalledTimes(1));
});

test('a hidden message does not show its text', async () => {
  await renderChat(ChatThreadScreen, { message: { hidden: true } });

  expect(screen.getByText('Сообщение скрыто модерацией')).toBeOnTheScreen();
  expect(screen.queryByText(MESSAGE.text)).toBeNull();
});

test('the sender of a hidden message is told the reason', async () => {
  await renderChat(ChatThreadScreen, { message: { senderId: 'user1', hidden: true } });

  expect(screen.getByText(/нарушает правила/)).toBeOnTheScreen();
});

test('the scam warning leads to a report of its message', async () => {
  const message = { text: 'Назовите код из смс' };
  const { onNavigate } = await renderChat(ChatThreadScreen, { message });

  fireEvent.press(screen.getByRole('button', { name: /Пожаловаться/ }));

  expect(onNavigate).toHaveBeenCalledWith('CreateReport', {
    targetType: 'message',
    targetId: MESSAGE.id,
    conversationId: CONVERSATION.id,
  });
});

test.each([
  [null, /удалён\. Переписку можно только читать/],
  [{ ...WORKER, blocked: true }, /за нарушение правил/],
])('the thread is read-only when the other user is %j', async (publicUser, expectedText) => {
  await renderChat(ChatThreadScreen, { publicUser });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Сообщение')).toBeNull();
});

test('a device without a dialler shows the number', async () => {
  await renderChat(ChatThreadScreen, {
    callables: { getContactPhone: () => ({ phone: '+79161234567' }) },
    adapters: { system: { openDialer: () => Promise.reject(new Error('no dialler')) } },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Позвонить' }));

  expect(await screen.findByText(/\+79161234567/)).toBeOnTheScreen();
});

test('an invitation whose time has passed offers no answer', async () => {
  const invitation = { kind: 'invitation', inviteAt: Date.now() - 1, inviteStatus: 'pending' };
  const message = { ...invitation, text: '', invitePlace: 'Кафе', inviteCityId: 'moscow' };
  await renderChat(ChatThreadScreen, { message });

  expect(screen.getByText('Без ответа')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Отменить встречу' })).toBeNull();
});

test('an accepted invitation can be cancelled after moderation hides it', async () => {
  const invitation = {
    kind: 'invitation',
    inviteAt: Date.now() + DAY_MS,
    inviteStatus: 'accepted',
  };
  const message = { ...invitation, hidden: true, invitePlace: '', inviteCityId: 'moscow' };
  await renderChat(ChatThreadScreen, { message });

  expect(screen.getByRole('button', { name: 'Отменить встречу' })).toBeOnTheScreen();
});

test('a thread opens with an empty field when its stored draft is corrupt', async () => {
  const storedValues = { [`chatDraft/${CONVERSATION.id}`]: { text: 5 } };
  await renderChat(ChatThreadScreen, { storedValues });

  expect(await screen.findByLabelText('Сообщение')).toHaveDisplayValue('');
});

test.each([
  ['inbox', ConversationsScreen, 'Переписка закрыта'],
  ['thread', ChatThreadScreen, 'Сообщение скрыто модерацией'],
])(
  'the %s hides the text of a sender whom a moderator blocked',
  async (_name, Component, expectedText) => {
    await renderChat(Component, { publicUser: { ...WORKER, blocked: true } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(MESSAGE.text)).toBeNull();
  },
);
