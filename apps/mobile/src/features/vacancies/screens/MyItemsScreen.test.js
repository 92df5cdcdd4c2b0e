import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { createVacancy } from '../testing/createVacancy.js';
import { MyItemsScreen } from './MyItemsScreen.js';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function renderVacancies(vacancies, options) {
  return renderScreen(MyItemsScreen, {
    queryData: [[['myVacancies', 20], vacancies]],
    ...options,
  });
}

it('invites an employer without vacancies to post one', async () => {
  const { onNavigate } = await renderVacancies([]);
  pressButton('Создать вакансию');
  expect(onNavigate).toHaveBeenCalledWith('VacancyEditor', undefined);
});

it('shows the days left and the response counts', async () => {
  await renderVacancies([createVacancy({ responseCount: 5, newResponseCount: 1 })]);
  expect(screen.getByText('Осталось 20 дней')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '5 откликов · 1 новый' })).toBeOnTheScreen();
});

it('states the limit when republishing is refused', async () => {
  function setVacancyStatus() {
    throw new DomainError(ERROR_CODE.VACANCY_LIMIT, { max: 10 });
  }
  await renderVacancies([createVacancy({ status: 'closed' })], {
    callables: { setVacancyStatus },
  });

  pressButton('Опубликовать снова');

  expect(await screen.findByText(/не больше 10 вакансий/)).toBeOnTheScreen();
});

it('invites a worker without responses to search', async () => {
  const { onNavigate } = await renderScreen(MyItemsScreen, {
    user: { roles: ['worker'] },
    queryData: [[['responses', 'sent', 20], []]],
  });
  pressButton('Найти работу');
  expect(onNavigate).toHaveBeenCalledWith('Search', undefined);
});
