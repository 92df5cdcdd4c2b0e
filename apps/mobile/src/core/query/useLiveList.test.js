import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createQueryClient, useLiveList } from './index.js';

const client = createQueryClient();

afterAll(() => client.clear());

it('doubles the limit for each page until a page is short', async () => {
  const items = Array.from({ length: 50 }, (_, index) => ({ id: `item${index}` }));
  const itemLimits = new Set();
  function subscribe({ itemLimit }, onData) {
    itemLimits.add(itemLimit);
    onData(items.slice(0, itemLimit));
    return () => {};
  }
  const { result } = renderHook(() => useLiveList({ queryKey: ['items'], subscribe }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });

  for (const itemCount of [20, 40]) {
    await waitFor(() => expect(result.current.data).toHaveLength(itemCount));
    act(() => result.current.fetchNextPage());
  }

  await waitFor(() => expect(result.current).toMatchObject({ data: items, hasNextPage: false }));
  expect([...itemLimits]).toEqual([20, 40, 80]);
});
