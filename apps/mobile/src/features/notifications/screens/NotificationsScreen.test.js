import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { screen, userEvent } from '@testing-library/react-native';
import { NotificationsScreen } from './NotificationsScreen.js';

const NOTIFICATION = {
  id: 'event',
  kind: 'vacancy_expiring',
  actorId: null,
  params: { vacancyTitle: 'Няня для сына' },
  target: { role: 'employer', screen: 'VacancyDetail', params: { vacancyId: 'vacancy' } },
  read: true,
  createdAt: Date.now(),
};

function renderNotifications(items, options) {
  const data = { pages: [{ items, nextCursor: null }], pageParams: [null] };
  return renderScreen(NotificationsScreen, { queryData: [[['notifications'], data]], ...options });
}

it('describes a notification', async () => {
  await renderNotifications([NOTIFICATION]);

  expect(await screen.findByText('Вакансия скоро закроется')).toBeOnTheScreen();
});

it('offers system settings when the permission is blocked', async () => {
  const getPermission = async () => ({ granted: false, canAskAgain: false });
  const { adapters } = await renderNotifications([], {
    adapters: { pushGateway: { getPermission } },
  });

  await userEvent.press(await screen.findByRole('button', { name: /Открыть настройки/ }));

  expect(adapters.system.openSettings).toHaveBeenCalled();
});
