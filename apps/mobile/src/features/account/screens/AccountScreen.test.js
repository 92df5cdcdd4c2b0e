import { ChatQueueProvider } from '@podmoga/mobile/features/chat/ChatQueueProvider.js';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { AccountScreen } from './AccountScreen.js';

function AccountTab(props) {
  return (
    <ChatQueueProvider>
      <AccountScreen {...props} />
    </ChatQueueProvider>
  );
}

const renderAccount = (options) =>
  renderScreen(AccountTab, { queryData: [[['publicUser', 'user1'], null]], ...options });

it('switches the role of a user who has both', async () => {
  const { session } = await renderAccount({ user: { roles: ['employer', 'worker'] } });

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Ищу работу' }));

  expect(session.setActiveRole).toHaveBeenCalledWith('worker');
});

it.each([
  [['employer'], 0],
  [['employer', 'moderator'], 1],
])('gives the roles %j %i moderation rows', async (roles, expectedCount) => {
  await renderAccount({ user: { roles } });

  expect(screen.queryAllByText('Очередь модерации')).toHaveLength(expectedCount);
});

it('shows the support address when no mail app opens', async () => {
  const openMail = jest.fn().mockRejectedValue(new Error('No mail app'));
  await renderAccount({ adapters: { system: { openMail } } });

  await fireEventAsync.press(screen.getByText('Написать в поддержку'));

  expect(await screen.findByText(/Напишите нам на support@podmoga\.test/)).toBeOnTheScreen();
});

it('reports at once that a setting cannot be saved offline', async () => {
  await renderAccount({ user: { phone: '+79161234567' }, isOnline: false });

  await fireEventAsync(screen.getByLabelText('Показывать телефон'), 'valueChange', true);

  expect(await screen.findByText(/Нет связи с сервером/)).toBeOnTheScreen();
});

it('warns that a sign-out erases an unsent message', async () => {
  const entry = {
    clientId: 'message1',
    conversationId: 'user1_worker1',
    senderId: 'user1',
    text: 'Добрый день!',
    sequence: 1,
    updatedAt: 0,
    status: 'pending',
  };
  const { session } = await renderAccount({
    isOnline: false,
    storedValues: { 'chatQueue/message1': entry },
  });

  fireEvent.press(await screen.findByRole('button', { name: /^Выйти/ }));

  expect(await screen.findByText(/^1 сообщение ещё не отправлено/)).toBeOnTheScreen();
  expect(session.signOut).not.toHaveBeenCalled();
});
