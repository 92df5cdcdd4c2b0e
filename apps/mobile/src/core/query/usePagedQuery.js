import { useInfiniteQuery } from '@tanstack/react-query';

/**
 * @param {unknown[]} queryKey
 * @param {(cursor: object | null) => Promise<{items: object[], nextCursor: object | null}>} readItems
 * @param {object} [options] Other options of `useInfiniteQuery`.
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult} `data` is the items of all pages.
 */
export function usePagedQuery(queryKey, readItems, options) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readItems(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    ...options,
  });
}
