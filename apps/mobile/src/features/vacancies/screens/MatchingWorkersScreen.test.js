import { createWorkerResult } from '@podmoga/mobile/features/search/testing/searchData.js';
import { renderScreen } from '@podmoga/mobile/testing/index.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createVacancy } from '../testing/createVacancy.js';
import { MatchingWorkersScreen } from './MatchingWorkersScreen.js';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** The first read fails in a screen test, after which `page` is put in its place. */
async function renderMatches(page, options) {
  const rendered = await renderScreen(MatchingWorkersScreen, {
    params: { vacancyId: 'v1' },
    queryData: [[['vacancy', 'v1'], createVacancy()]],
    ...options,
  });
  await screen.findByRole('button', { name: 'Повторить' });
  const data = { pages: [page], pageParams: [null] };
  await act(async () => {
    rendered.queryClient.setQueriesData({ queryKey: ['search', 'matchingWorkers'] }, data);
  });
  return rendered;
}

const ONE_WORKER_PAGE = { results: [createWorkerResult('worker1')], continuation: null };

it('offers to continue after a page that ended at the read limit with no match', async () => {
  await renderMatches({ results: [], continuation: {} });

  expect(await screen.findByRole('button', { name: 'Искать дальше' })).toBeOnTheScreen();
});

it('opens a profile for the vacancy', async () => {
  const { onNavigate } = await renderMatches(ONE_WORKER_PAGE);

  fireEvent.press(await screen.findByText('Марина'));

  expect(onNavigate).toHaveBeenCalledWith('WorkerProfile', {
    workerId: 'worker1',
    vacancyId: 'v1',
  });
});

it('starts a conversation about the vacancy from a card', async () => {
  const startConversation = jest.fn(() => ({}));
  const { onNavigate } = await renderMatches(ONE_WORKER_PAGE, { callables: { startConversation } });
  await screen.findByText('Марина');

  pressButton('Написать');

  const expectedParams = { conversationId: 'user1_worker1' };
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('ChatThread', expectedParams));
  expect(startConversation).toHaveBeenCalledWith({ workerId: 'worker1', vacancyId: 'v1' });
});
