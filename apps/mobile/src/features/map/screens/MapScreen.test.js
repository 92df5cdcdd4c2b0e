import {
  createResultSetEntry,
  createWorkerResult,
  CRITERIA,
  LOCATED_ADAPTERS,
} from '@podmoga/mobile/features/search/testing/searchData.js';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { screen, userEvent } from '@testing-library/react-native';

import { MapScreen } from './MapScreen.js';

function renderMap(results, adapters) {
  return renderScreen(MapScreen, {
    adapters: { ...LOCATED_ADAPTERS, ...adapters },
    queryData: [createResultSetEntry(CRITERIA.worker, { results })],
  });
}

it('opens a profile from the preview card of a pin', async () => {
  const { onNavigate } = await renderMap([createWorkerResult('worker1')]);

  await userEvent.press(await screen.findByRole('button', { name: /^Марина, 550/ }));
  await userEvent.press(screen.getByText('По соседству'));

  expect(onNavigate).toHaveBeenCalledWith('WorkerProfile', { workerId: 'worker1' });
});

it('shows the first 300 results and says so', async () => {
  await renderMap(Array.from({ length: 301 }, (_, index) => createWorkerResult(`worker${index}`)));

  expect(await screen.findByRole('button', { name: 'Здесь 300 анкет' })).toBeOnTheScreen();
  expect(screen.getByText(/^На карте первые 300 из списка/)).toBeOnTheScreen();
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
