import { buildVacancy } from '@podmoga/dev-seed/builders.js';
import { DAY_MS, DomainError, ERROR_CODE } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { MatchingWorkersScreen } from './MatchingWorkersScreen.js';
import { MyItemsScreen } from './MyItemsScreen.js';
import { VacancyDetailScreen } from './VacancyDetailScreen.js';
import { VacancyEditorScreen } from './VacancyEditorScreen.js';

function createVacancy(fields) {
  const nowMs = Date.now();
  const times = { publishedAt: nowMs, expiresAt: nowMs + 20 * DAY_MS };
  return { id: 'v1', ...buildVacancy({ employerId: 'user1', ...times, ...fields }) };
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('VacancyEditorScreen', () => {
  it('names the missing fields instead of opening the preview', async () => {
    await renderScreen(VacancyEditorScreen);

    pressButton('Просмотр');

    expect(await screen.findByText('Напишите хотя бы 30 символов')).toBeOnTheScreen();
    expect(screen.getByText('Отметьте место на карте или введите адрес')).toBeOnTheScreen();
    expect(screen.queryByText('Так увидят помощники')).toBeNull();
  });

  it('fills the text and the schedule from a template', async () => {
    await renderScreen(VacancyEditorScreen);

    fireEvent.press(screen.getByRole('radio', { name: 'Сиделка' }));
    pressButton('Шаблон: Сиделка с проживанием');

    expect(await screen.findByDisplayValue('Сиделка с проживанием')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Вахта' })).toBeChecked();
  });

  it('empties the pay when the new city has another currency', async () => {
    await renderScreen(VacancyEditorScreen);
    fireEvent.changeText(screen.getByLabelText('Оплата'), '600');

    pressButton('Город: Москва');
    fireEvent.changeText(await screen.findByPlaceholderText('Название города'), 'Алматы');
    fireEvent.press(screen.getByRole('radio', { name: /^Алматы/ }));

    expect(await screen.findByText(/другая валюта/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Оплата', { hidden: true })).toHaveDisplayValue('');
  });

  it('hints at requirements on the worker', async () => {
    await renderScreen(VacancyEditorScreen);
    fireEvent.changeText(screen.getByLabelText('Название'), 'Нужна женщина до 45 лет');
    expect(await screen.findByText(/требования к полу и к возрасту$/)).toBeOnTheScreen();
  });

  it('asks before a template replaces typed text', async () => {
    await renderScreen(VacancyEditorScreen);
    fireEvent.changeText(screen.getByLabelText('Название'), 'Няня на лето');

    fireEvent.press(screen.getByRole('radio', { name: 'Няня' }));
    pressButton('Шаблон: Няня на полный день');

    expect(await screen.findByText('Заменить ваш текст шаблоном?')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Няня на лето', { hidden: true })).toBeOnTheScreen();
  });
});

describe('MyItemsScreen', () => {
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
});

describe('VacancyDetailScreen', () => {
  function renderDetail(vacancy) {
    return renderScreen(VacancyDetailScreen, {
      user: { id: 'worker1', roles: ['worker'] },
      params: { vacancyId: 'v1' },
      queryData: [
        [['vacancy', 'v1'], vacancy],
        [['responses', 'own', 'v1'], null],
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
});

describe('MatchingWorkersScreen', () => {
  it('offers to continue after a page that ended at the read limit with no match', async () => {
    const { queryClient } = await renderScreen(MatchingWorkersScreen, {
      params: { vacancyId: 'v1' },
      queryData: [[['vacancy', 'v1'], createVacancy()]],
    });
    await screen.findByRole('button', { name: 'Повторить' });

    const data = { pages: [{ results: [], continuation: {} }], pageParams: [null] };
    queryClient.setQueriesData({ queryKey: ['search', 'matchingWorkers'] }, data);

    expect(await screen.findByRole('button', { name: 'Искать дальше' })).toBeOnTheScreen();
  });
});
