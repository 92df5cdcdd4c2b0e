import {
  createResultSetEntry,
  createWorkerResult,
  CRITERIA,
  LOCATED_ADAPTERS,
  splitResults,
} from '@podmoga/mobile/features/search/testing/searchData.js';
import { createTestAdapters, renderScreen } from '@podmoga/mobile/testing/index.js';
import { screen, userEvent } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';

import { MapScreen } from './MapScreen.js';

function renderResultSet(resultSet, adapters) {
  return renderScreen(MapScreen, {
    adapters: { ...LOCATED_ADAPTERS, ...adapters },
    queryData: [createResultSetEntry(CRITERIA.worker, resultSet)],
  });
}

function renderMap(results, adapters) {
  return renderResultSet({ results }, adapters);
}

function createResults(length) {
  return Array.from({ length }, (_, index) => createWorkerResult(`worker${index}`));
}

it('opens a profile from the preview card of a pin', async () => {
  const { onNavigate } = await renderMap([createWorkerResult('worker1')]);

  await userEvent.press(await screen.findByRole('button', { name: /^Марина, 550/ }));
  await userEvent.press(screen.getByText('По соседству'));

  expect(onNavigate).toHaveBeenCalledWith('WorkerProfile', { workerId: 'worker1' });
});

it("extends the list's first page to 300 results, and says that there are more", async () => {
  await renderResultSet(splitResults(createResults(301), 20));

  expect(await screen.findByRole('button', { name: 'Здесь 300 анкет' })).toBeOnTheScreen();
  expect(screen.getByText(/^На карте первые 300 из списка/)).toBeOnTheScreen();
});

it('shows exactly 300 results without the notice', async () => {
  await renderResultSet(splitResults(createResults(300), 20));

  expect(await screen.findByRole('button', { name: 'Здесь 300 анкет' })).toBeOnTheScreen();
  expect(screen.queryByText(/^На карте первые/)).toBeNull();
});

it('pins the first 300 of a longer list, and leads to the list from the notice', async () => {
  const { onNavigate } = await renderMap(createResults(320));
  await screen.findByRole('button', { name: 'Здесь 300 анкет' });

  await userEvent.press(screen.getByRole('button', { name: /^На карте первые 300/ }));

  expect(onNavigate).toHaveBeenCalledWith('Search', undefined);
});

it('continues a partial search from its notice', async () => {
  const progress = { isPartial: true, checkedCount: 990, searchedRadiusKm: 2.47 };
  await renderResultSet({ ...splitResults(createResults(5), 2), ...progress });
  await screen.findByRole('button', { name: 'Здесь 2 анкеты' });

  await userEvent.press(screen.getByRole('button', { name: /Искать дальше$/ }));

  expect(await screen.findByRole('button', { name: 'Здесь 5 анкет' })).toBeOnTheScreen();
  expect(screen.queryByText('Поиск ещё не закончен')).toBeNull();
});

it('leads to the list when the map crashes', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function BrokenMapView() {
    throw new Error('The native map is unavailable');
  }
  const { onNavigate } = await renderMap([], { MapView: BrokenMapView });

  await userEvent.press(screen.getByRole('button', { name: 'Открыть список' }));

  expect(onNavigate).toHaveBeenCalledWith('Search', undefined);
  consoleError.mockRestore();
});

it('shows the pins once a retry has started the map', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { MapView: WorkingMapView } = createTestAdapters();
  let isAvailable = false;
  function MapView(props) {
    if (!isAvailable) throw new Error('The native map is unavailable');
    return <WorkingMapView {...props} />;
  }
  await renderMap([createWorkerResult('worker1')], { MapView });

  isAvailable = true;
  await userEvent.press(screen.getByRole('button', { name: 'Повторить' }));

  expect(await screen.findByRole('button', { name: /^Марина, 550/ })).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('moves the camera back to the search area', async () => {
  const animateToRegion = jest.fn();
  function MapView({ ref }) {
    useImperativeHandle(ref, () => ({ animateToRegion }));
    return null;
  }
  await renderMap([createWorkerResult('worker1')], { MapView });
  animateToRegion.mockClear();

  await userEvent.press(screen.getByRole('button', { name: 'Вернуться к месту поиска' }));

  expect(animateToRegion).toHaveBeenLastCalledWith(expect.objectContaining(CRITERIA.worker.origin));
});
