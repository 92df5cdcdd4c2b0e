import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createVacancy } from '../testing/createVacancy.js';
import { VacancyDetailScreen } from './VacancyDetailScreen.js';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function chooseMenuAction(name) {
  pressButton('Действия с вакансией');
  fireEvent.press(await screen.findByRole('button', { name }));
}

function renderDetail(vacancy, blockedUserIds = []) {
  return renderScreen(VacancyDetailScreen, {
    user: { id: 'worker1', roles: ['worker'] },
    params: { vacancyId: 'v1' },
    queryData: [
      [['vacancy', 'v1'], vacancy],
      [['responses', 'own', 'v1'], null],
      [['blockedUserIds'], blockedUserIds],
    ],
  });
}

it('leads a worker to the cover message', async () => {
  const { onNavigate } = await renderDetail(createVacancy());
  pressButton('Откликнуться');
  expect(onNavigate).toHaveBeenCalledWith('ResponseEditor', { vacancyId: 'v1' });
});

it('takes no response past expiresAt', async () => {
  await renderDetail(createVacancy({ expiresAt: Date.now() - 1 }));
  expect(screen.getByRole('button', { name: 'Откликнуться' })).toBeDisabled();
});

it('says that a deleted vacancy is no longer available', async () => {
  await renderDetail(null);
  expect(screen.getByText('Вакансия больше недоступна')).toBeOnTheScreen();
});

it('reports the shown vacancy', async () => {
  const { onNavigate } = await renderDetail(createVacancy());

  await chooseMenuAction('Пожаловаться');

  const expectedParams = { targetType: 'vacancy', targetId: 'v1' };
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('CreateReport', expectedParams));
});

it('takes no response to the vacancy of a blocked employer', async () => {
  await renderDetail(createVacancy(), ['user1']);

  expect(screen.getByText(/^Вы заблокировали этого работодателя/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Откликнуться' })).toBeDisabled();
});
