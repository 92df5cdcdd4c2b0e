import { HOUR_MS } from '@podmoga/domain';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { hashKey } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { parseSearchSettings } from '../searchSettings.js';
import {
  createResultSetEntry,
  createVacancyResult,
  createWorkerResult,
  CRITERIA,
  LOCATED_ADAPTERS,
  splitResults,
} from '../testing/searchData.js';
import { SearchScreen } from './SearchScreen.js';

const UNFINISHED_SEARCH = { continuation: {}, totalCount: null };
const PARTIAL_PROGRESS = { isPartial: true, checkedCount: 990, searchedRadiusKm: 2.47 };

function renderWorkerSearch(resultSet, { hasVacancies = true, ...options } = {}) {
  const queryData = [
    createResultSetEntry(CRITERIA.worker, resultSet),
    [['hasVacancies'], hasVacancies],
  ];
  return renderScreen(SearchScreen, { adapters: LOCATED_ADAPTERS, queryData, ...options });
}

it('lists workers with the total, and opens a profile', async () => {
  const { onNavigate } = await renderWorkerSearch({ results: [createWorkerResult('worker1')] });

  await userEvent.press(await screen.findByText('Марина'));

  expect(screen.getByText('Найдено 1')).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith('WorkerProfile', { workerId: 'worker1' });
});

it('shows no total while it is unknown', async () => {
  const results = Array.from({ length: 20 }, (_, index) => createWorkerResult(`worker${index}`));
  await renderWorkerSearch({ results, ...UNFINISHED_SEARCH });

  await screen.findAllByText('Марина');

  expect(screen.queryByText(/Найдено/)).toBeNull();
});

it('reports a partial search as unfinished, never as empty', async () => {
  await renderWorkerSearch({ results: [], ...UNFINISHED_SEARCH, ...PARTIAL_PROGRESS });

  expect(await screen.findByText(/990 анкет.*2,4 км/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Искать дальше' })).toBeOnTheScreen();
  expect(screen.queryByText(/никого/)).toBeNull();
});

it('appends the matches of a continued search, and then shows the total', async () => {
  const results = [
    createWorkerResult('worker1'),
    createWorkerResult('worker2', { displayName: 'Нина' }),
  ];
  await renderWorkerSearch({ ...splitResults(results, 1), ...PARTIAL_PROGRESS });
  const continueButton = await screen.findByRole('button', { name: 'Искать дальше' });
  expect(screen.queryByText('Нина')).toBeNull();

  await userEvent.press(continueButton);

  expect(await screen.findByText('Найдено 2')).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Марина|Нина)$/).map(({ children }) => children[0])).toEqual([
    'Марина',
    'Нина',
  ]);
  expect(screen.queryByText('Поиск ещё не закончен')).toBeNull();
});

it('reports nobody only once a continued search has finished', async () => {
  await renderWorkerSearch({ ...splitResults([], 0), ...PARTIAL_PROGRESS });

  await userEvent.press(await screen.findByRole('button', { name: 'Искать дальше' }));

  expect(await screen.findByText('В радиусе 5 км пока никого')).toBeOnTheScreen();
});

it.each([
  [false, 1],
  [true, 0],
])('with hasVacancies %s shows %i invitations to post one', async (hasVacancies, expectedCount) => {
  const results = ['worker1', 'worker2', 'worker3'].map((id) => createWorkerResult(id));
  await renderWorkerSearch({ results }, { hasVacancies });

  await screen.findAllByText('Марина');

  expect(screen.queryAllByRole('button', { name: 'Разместить вакансию' })).toHaveLength(
    expectedCount,
  );
});

it('shows the stored copy offline with its age, without expired or blocked listings', async () => {
  const storedCopy = {
    settingsHash: hashKey([parseSearchSettings(null, CRITERIA.vacancy)]),
    criteria: CRITERIA.vacancy,
    readAtMs: Date.now() - 0.5 * HOUR_MS,
    results: [
      createVacancyResult('vacancy1'),
      createVacancyResult('vacancy2', { title: 'Сиделка', expiresAt: Date.now() - 1 }),
      createVacancyResult('vacancy3', { title: 'Повар на выходные', employerId: 'blocked1' }),
    ],
  };
  await renderScreen(SearchScreen, {
    user: { roles: ['worker'] },
    isOnline: false,
    queryData: [
      [['storedSearchResults', 'vacancy'], storedCopy],
      [['blockedUserIds'], ['blocked1']],
    ],
  });

  expect(await screen.findByText('Няня на вечер')).toBeOnTheScreen();
  expect(screen.getByText(/обновлены 30 минут назад/)).toBeOnTheScreen();
  expect(screen.queryByText('Сиделка')).toBeNull();
  expect(screen.queryByText('Повар на выходные')).toBeNull();
});

it('offers a retry when the search fails', async () => {
  await renderScreen(SearchScreen, { adapters: LOCATED_ADAPTERS });

  expect(await screen.findByRole('button', { name: 'Повторить' })).toBeOnTheScreen();
});

it.each([
  ['no fix arrives', null, /^Не удалось определить, где вы/],
  ['the device is far from the city', { lat: 59.94, lng: 30.31 }, /^Вы далеко от выбранного/],
])('explains the city centre when %s', async (_description, position, expectedText) => {
  await renderScreen(SearchScreen, {
    adapters: { location: { getPosition: async () => position } },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('asks for the location again after a refusal only from the banner', async () => {
  const { adapters } = await renderScreen(SearchScreen, {
    storedValues: { isLocationRefused: true },
    adapters: { location: { getPermission: async () => ({ granted: false, canAskAgain: true }) } },
  });
  const banner = await screen.findByRole('button', { name: /^Геолокация выключена/ });
  expect(adapters.location.requestPermission).not.toHaveBeenCalled();

  await userEvent.press(banner);

  expect(adapters.location.requestPermission).toHaveBeenCalledTimes(1);
});

it('applies the criteria of a saved search from the route', async () => {
  const origin = { lat: 55.8, lng: 37.5 };
  const criteria = { ...CRITERIA.worker, origin, radiusKm: 3, verifiedOnly: true };
  const results = [createWorkerResult('worker1', { ...origin, verified: true })];
  await renderScreen(SearchScreen, {
    params: { criteria },
    queryData: [createResultSetEntry(criteria, { results })],
  });

  expect(await screen.findByText('Марина')).toBeOnTheScreen();
  expect(screen.getByText('Москва · до 3 км')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Убрать: Проверенные' })).toBeOnTheScreen();
});

it("switches the role for the other role's saved search", async () => {
  const { session } = await renderScreen(SearchScreen, {
    user: { roles: ['employer', 'worker'] },
    session: { activeRole: 'employer' },
    params: { criteria: CRITERIA.vacancy },
  });

  await waitFor(() => expect(session.setActiveRole).toHaveBeenCalledWith('worker'));
});

it('keeps the filter sheet open with an error for an unreadable amount', async () => {
  await renderWorkerSearch({ results: [createWorkerResult('worker1')] });
  await userEvent.press(screen.getByRole('button', { name: 'Фильтры' }));

  await userEvent.paste(screen.getByLabelText('Оплата от'), '500-700');
  await userEvent.press(screen.getByRole('button', { name: 'Показать анкеты' }));

  expect(await screen.findByText(/^Введите одну целую сумму/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Оплата от')).toHaveDisplayValue('500-700');
});

it('keeps a partial search and offers a retry when continuing it fails', async () => {
  await renderWorkerSearch({
    results: [createWorkerResult('worker1')],
    ...UNFINISHED_SEARCH,
    ...PARTIAL_PROGRESS,
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Искать дальше' }));

  expect(await screen.findByRole('button', { name: /Повторить$/ })).toBeOnTheScreen();
  expect(screen.getByText('Марина')).toBeOnTheScreen();
});

it('reads the position again on pull to refresh, and keeps the results when the read fails', async () => {
  const getPosition = jest.fn(LOCATED_ADAPTERS.location.getPosition);
  await renderWorkerSearch(
    { results: [createWorkerResult('worker1')] },
    { adapters: { location: { getPosition } } },
  );
  await screen.findByText('Марина');

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByRole('button', { name: /Повторить$/ })).toBeOnTheScreen();
  expect(screen.getByText('Марина')).toBeOnTheScreen();
  expect(getPosition).toHaveBeenCalledTimes(2);
});
