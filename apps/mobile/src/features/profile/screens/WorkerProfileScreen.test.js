import { buildNewWorkerProfile } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { WorkerProfileScreen } from './WorkerProfileScreen.js';

const WORKER = {
  ...buildNewWorkerProfile({ userId: 'worker1', displayName: 'Марина', cityId: 'moscow' }),
  id: 'worker1',
  categories: ['nanny'],
  published: true,
};

function renderProfile({ worker = WORKER, callAllowed = false, ...options } = {}) {
  return renderScreen(WorkerProfileScreen, {
    params: { workerId: WORKER.id },
    queryData: [
      [['workerProfile', WORKER.id], worker],
      [['publicUser', WORKER.id], { id: WORKER.id, callAllowed }],
      [['certificates', WORKER.id], []],
    ],
    ...options,
  });
}

test.each([
  [true, 1],
  [false, 0],
])('with callAllowed %s shows %i Call buttons', async (callAllowed, expectedCount) => {
  await renderProfile({ callAllowed });
  expect(screen.queryAllByRole('button', { name: 'Позвонить' })).toHaveLength(expectedCount);
});

test('opens the invitation for the shown worker and the vacancy that led here', async () => {
  const params = { workerId: WORKER.id, vacancyId: 'v1' };
  const { onNavigate } = await renderProfile({ params });
  await userEvent.press(screen.getByRole('button', { name: 'Пригласить на собеседование' }));
  expect(onNavigate).toHaveBeenCalledWith('InterviewInvitation', params);
});

test('starts the conversation about the vacancy that led here', async () => {
  const params = { workerId: WORKER.id, vacancyId: 'v1' };
  const startConversation = jest.fn(() => ({}));
  const { onNavigate } = await renderProfile({ params, callables: { startConversation } });
  await userEvent.press(screen.getByRole('button', { name: 'Написать' }));
  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('ChatThread', { conversationId: 'user1_worker1' }),
  );
  expect(startConversation).toHaveBeenCalledWith(params);
});

test('reports the shown profile', async () => {
  const { onNavigate } = await renderProfile();
  await userEvent.press(screen.getByRole('button', { name: 'Ещё' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Пожаловаться' }));
  const expectedParams = { targetType: 'profile', targetId: WORKER.id };
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('CreateReport', expectedParams));
});

test('explains the missing contact actions to a viewer who is not an employer', async () => {
  await renderProfile({ user: { roles: ['worker'] } });
  expect(screen.getByText(/могут работодатели/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Написать' })).toBeNull();
});

test('offers the owner editing in place of the menu', async () => {
  await renderProfile({ user: { id: WORKER.id, roles: ['worker', 'employer'] } });
  expect(screen.getByRole('button', { name: 'Изменить анкету' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ещё' })).toBeNull();
});

test('says that a missing profile is no longer available', async () => {
  await renderProfile({ worker: null, isOnline: false });
  expect(screen.getByText('Анкета больше недоступна')).toBeOnTheScreen();
});

test.each(['<b>Имя</b>', '{{count}}', '$t(title)'])(
  'shows the name %s as typed',
  async (displayName) => {
    await renderProfile({ worker: { ...WORKER, displayName } });
    expect(screen.getByRole('heading', { name: displayName })).toBeOnTheScreen();
  },
);
