import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { renderWithUiProviders } from '@podmoga/mobile/testing/renderWithUiProviders.js';
import { onlineManager, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { ErrorBoundary, PagedList, QueryBoundary, Text } from './index.js';

const NETWORK_ERROR = new DomainError(ERROR_CODE.NETWORK);

function Detail({ loadTitle }) {
  const query = useQuery({ queryKey: ['title'], queryFn: loadTitle });
  return <QueryBoundary query={query}>{(title) => <Text>{title}</Text>}</QueryBoundary>;
}

function List({ loadPage }) {
  const query = useInfiniteQuery({
    queryKey: ['pages'],
    queryFn: loadPage,
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => (pages.length < 2 ? pages.length : undefined),
  });
  return (
    <PagedList
      query={query}
      items={query.data?.pages.flat()}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      empty={<Text>Пусто</Text>}
    />
  );
}

function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
}

async function pressRetry() {
  fireEvent.press(await screen.findByRole('button', { name: /Повторить/ }));
}

beforeEach(() => onlineManager.setOnline(true));

describe('QueryBoundary', () => {
  test('shows a skeleton until the data arrives', async () => {
    renderWithUiProviders(<Detail loadTitle={async () => 'Няня'} />);
    expect(screen.getByRole('progressbar', { name: 'Загрузка' })).toBeOnTheScreen();
    expect(await screen.findByText('Няня')).toBeOnTheScreen();
  });

  test('loads again when retry is pressed after an error', async () => {
    const loadTitle = jest.fn().mockRejectedValueOnce(NETWORK_ERROR).mockResolvedValue('Няня');
    renderWithUiProviders(<Detail loadTitle={loadTitle} />);
    await pressRetry();
    expect(await screen.findByText('Няня')).toBeOnTheScreen();
  });

  test('treats null as no longer available', async () => {
    renderWithUiProviders(<Detail loadTitle={async () => null} />);
    expect(await screen.findByText('Больше недоступно')).toBeOnTheScreen();
  });

  test('says that the device is offline, then loads on reconnect', async () => {
    onlineManager.setOnline(false);
    renderWithUiProviders(<Detail loadTitle={async () => 'Няня'} />);
    expect(screen.getByRole('heading', { name: 'Данные ещё не загружены' })).toBeOnTheScreen();

    act(() => onlineManager.setOnline(true));
    expect(await screen.findByText('Няня')).toBeOnTheScreen();
  });
});

describe('PagedList', () => {
  test('shows the empty state only after loading', async () => {
    renderWithUiProviders(<List loadPage={async () => []} />);
    expect(screen.queryByText('Пусто')).toBeNull();
    expect(await screen.findByText('Пусто')).toBeOnTheScreen();
  });

  test('keeps its items and offers a retry when the next page fails', async () => {
    const loadPage = jest
      .fn()
      .mockResolvedValueOnce([{ id: 'Марина' }])
      .mockRejectedValueOnce(NETWORK_ERROR)
      .mockResolvedValueOnce([{ id: 'Галина' }]);
    renderWithUiProviders(<List loadPage={loadPage} />);
    await screen.findByText('Марина');

    scrollToEnd();
    await pressRetry();

    expect(await screen.findByText('Галина')).toBeOnTheScreen();
    expect(screen.getByText('Марина')).toBeOnTheScreen();
  });
});

test('ErrorBoundary renders its children again after a retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Render failure for the test');
    }
    return <Text>Няня</Text>;
  }
  renderWithUiProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await pressRetry();

  expect(screen.getByText('Няня')).toBeOnTheScreen();
  consoleError.mockRestore();
});
