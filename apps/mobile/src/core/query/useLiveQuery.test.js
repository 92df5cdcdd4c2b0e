import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { createQueryClient, useLiveQuery } from './index.js';

function renderLiveQuery() {
  const listeners = new Set();
  function subscribe(onData, onError) {
    const listener = { onData, onError };
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  const client = createQueryClient();
  const { result, unmount } = renderHook(
    () => ({ ...useLiveQuery({ queryKey: ['live'], subscribe, gcTime: Infinity }) }),
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      ),
    },
  );
  const emit = (callbackName, value) =>
    [...listeners].forEach((listener) => listener[callbackName](value));
  return { result, unmount, listeners, emit };
}

it('ends with the newest of the values that arrive together', async () => {
  const { result, emit } = renderLiveQuery();

  emit('onData', 1);
  emit('onData', 2);

  await waitFor(() => expect(result.current).toMatchObject({ data: 2, isFetching: false }));
});

it('reports a refusal, and recovers with the next value', async () => {
  const { result, emit } = renderLiveQuery();

  emit('onError', new DomainError(ERROR_CODE.FORBIDDEN));
  await waitFor(() => expect(result.current.isError).toBe(true));
  emit('onData', 1);

  await waitFor(() => expect(result.current).toMatchObject({ data: 1, isError: false }));
});

it('leaves no listener when it unmounts before the first value', async () => {
  const { listeners, unmount } = renderLiveQuery();

  unmount();

  await waitFor(() => expect(listeners.size).toBe(0));
});
