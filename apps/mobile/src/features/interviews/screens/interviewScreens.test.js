import { DAY_MS, DomainError, ERROR_CODE, getCity, getCityDate } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { UpcomingInterviews } from '../components/UpcomingInterviews.js';
import { InterviewInvitationScreen } from './InterviewInvitationScreen.js';
import { InterviewsScreen } from './InterviewsScreen.js';

const WORKER_DATA = [['publicUser', 'worker1'], { displayName: 'Марина', photoUrl: null }];
const INTERVIEW = {
  id: 'i1',
  employerId: 'user1',
  workerId: 'worker1',
  conversationId: 'user1_worker1',
  inviteAt: Date.parse('2099-03-01T05:00:00Z'),
  invitePlace: 'Кофейня',
  inviteCityId: 'almaty',
};

function renderInterviews(Component, interview, options) {
  const queryData = [WORKER_DATA, [['interviews', 20], [interview]]];
  return renderScreen(Component, { queryData, ...options });
}

test('an Almaty interview at 05:00 UTC is shown at 10:00', async () => {
  await renderInterviews(InterviewsScreen, INTERVIEW);

  expect(screen.getByText(/10:00$/)).toBeOnTheScreen();
});

test('a denied calendar permission offers the system settings', async () => {
  const calendar = { createEvent: async () => 'denied' };
  const { adapters } = await renderInterviews(InterviewsScreen, INTERVIEW, {
    adapters: { calendar },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Добавить в календарь' }));
  fireEvent.press(await screen.findByText('Открыть настройки'));

  await waitFor(() => expect(adapters.system.openSettings).toHaveBeenCalled());
});

test('UpcomingInterviews renders nothing once the stored interview has ended', async () => {
  await renderInterviews(UpcomingInterviews, { ...INTERVIEW, inviteAt: Date.now() - DAY_MS });

  expect(screen.queryByText('Собеседования')).toBeNull();
});

test("a retry after a lost answer reuses the clientId, in the vacancy's city", async () => {
  const sendInvitation = jest
    .fn(() => ({ conversationId: 'user1_worker1' }))
    .mockRejectedValueOnce(new DomainError(ERROR_CODE.NETWORK));
  const date = getCityDate(getCity('almaty'), Date.now() + 2 * DAY_MS);
  const { onNavigate } = await renderScreen(InterviewInvitationScreen, {
    params: { workerId: 'worker1', vacancyId: 'v1' },
    queryData: [WORKER_DATA, [['vacancy', 'v1'], { cityId: 'almaty' }]],
    storedValues: { 'formDraft/invitation/worker1': { date, time: '10:00', place: 'Кофейня' } },
    callables: { sendInvitation },
  });
  await screen.findByDisplayValue('Кофейня');
  const getSubmitButton = () => screen.getByRole('button', { name: 'Отправить приглашение' });

  fireEvent.press(getSubmitButton());
  await waitFor(() => expect(sendInvitation).toHaveBeenCalledTimes(1));
  await waitFor(() => expect(getSubmitButton()).toBeEnabled());
  fireEvent.press(getSubmitButton());
  await waitFor(() => expect(onNavigate).toHaveBeenCalled());

  const [[firstRequest], [secondRequest]] = sendInvitation.mock.calls;
  expect(secondRequest).toEqual(firstRequest);
  expect(firstRequest).toMatchObject({ cityId: 'almaty', date, time: '10:00' });
});

test('an empty invitation asks for a date and a time', async () => {
  await renderScreen(InterviewInvitationScreen, {
    params: { workerId: 'worker1' },
    queryData: [WORKER_DATA],
  });

  fireEvent.press(screen.getByRole('button', { name: 'Отправить приглашение' }));

  expect(await screen.findByText('Выберите дату')).toBeOnTheScreen();
  expect(screen.getByText('Выберите время')).toBeOnTheScreen();
});
