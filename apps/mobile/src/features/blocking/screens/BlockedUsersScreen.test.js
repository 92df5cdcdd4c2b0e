import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { screen, userEvent } from '@testing-library/react-native';

import { BlockedUsersScreen } from './BlockedUsersScreen.js';

function renderOffline(blockedUserIds) {
  return renderScreen(BlockedUsersScreen, {
    isOnline: false,
    queryData: [
      [['blockedUserIds'], blockedUserIds],
      [['publicUser', 'user2'], { displayName: 'Игорь' }],
    ],
  });
}

it('says how to block someone when the list is empty', async () => {
  await renderOffline([]);

  expect(screen.getByText(/в меню его анкеты/)).toBeOnTheScreen();
});

it('keeps the person listed when unblocking fails offline', async () => {
  await renderOffline(['user2']);

  await userEvent.press(screen.getByRole('button', { name: 'Разблокировать: Игорь' }));

  expect(await screen.findByText(/Нет связи с сервером/)).toBeOnTheScreen();
  expect(screen.getByText('Игорь')).toBeOnTheScreen();
});
