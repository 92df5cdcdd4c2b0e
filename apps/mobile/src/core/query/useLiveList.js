import { useState } from 'react';
import { useLiveQuery } from './useLiveQuery.js';

const PAGE_SIZE = 20;
/** The rules refuse a query with a higher limit. */
const MAX_ITEM_LIMIT = 1000;

/**
 * A live list for PagedList. A next page doubles the listener's limit, so that an item that moves
 * between pages is neither lost nor repeated, and the total reads stay linear in the rows shown.
 * The first page is stored for offline use.
 * Remount the caller when `queryKey` changes.
 * @param {{queryKey: unknown[], subscribe: (options: {itemLimit: number}, onData: Function,
 *   onError: Function) => () => void}} options
 * @returns {object} A query whose `data` is the items, with the paging fields of `useInfiniteQuery`.
 */
export function useLiveList({ queryKey, subscribe }) {
  const [{ itemLimit, previousItems }, setPaging] = useState({ itemLimit: PAGE_SIZE });
  const query = useLiveQuery({
    queryKey: [...queryKey, itemLimit],
    subscribe: (onData, onError) => subscribe({ itemLimit }, onData, onError),
    meta: { persist: itemLimit === PAGE_SIZE },
  });
  const isAwaitingPage = query.data === undefined && previousItems !== undefined;
  return {
    ...query,
    data: query.data ?? previousItems,
    hasNextPage: query.data?.length === itemLimit && itemLimit < MAX_ITEM_LIMIT,
    isFetchingNextPage: isAwaitingPage && query.isFetching,
    isFetchNextPageError: isAwaitingPage && query.isError,
    fetchNextPage: () =>
      isAwaitingPage
        ? query.refetch()
        : setPaging({
            itemLimit: Math.min(itemLimit * 2, MAX_ITEM_LIMIT),
            previousItems: query.data,
          }),
  };
}
