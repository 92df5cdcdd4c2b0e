import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { searchListings } from '../services/searchService.js';

const QUERY_KEY_PREFIX = ['search', 'results'];
const MAX_CACHED_SET_COUNT = 10;

/** Each change of a filter or of the map's area leaves up to 300 listings in memory. */
function removeOldResultSets(queryCache) {
  queryCache
    .findAll({ queryKey: QUERY_KEY_PREFIX })
    .slice(0, -MAX_CACHED_SET_COUNT)
    .filter((query) => query.getObserversCount() === 0)
    .forEach((query) => queryCache.remove(query));
}

/**
 * Every result read so far, with the state of the last page.
 * @typedef {import('@podmoga/domain').SearchPage & {readAtMs: number}} ResultSet
 */

/**
 * One cached result set per criteria, which each caller extends to its own `resultCount`. Unlike
 * an infinite query, a refetch reads `resultCount` results at once, so the list keeps its length
 * and does not repeat the map's reads.
 * @param {{criteria: import('@podmoga/domain').SearchCriteria,
 *   viewer: import('@podmoga/domain').SearchViewer, resultCount: number, enabled: boolean}} options
 * @returns {object} The fields of `useInfiniteQuery` that a list needs, with a `ResultSet` as `data`.
 */
export function useResultSetQuery({ criteria, viewer, resultCount, enabled }) {
  const firebase = useFirebase();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const queryKey = [...QUERY_KEY_PREFIX, criteria, viewer.blockedUserIds];
  const readPage = (request) =>
    searchListings(firebase, { criteria, viewer: { ...viewer, nowMs: Date.now() }, ...request });

  const { data, error, isError, isFetching, isPaused, refetch } = useQuery({
    queryKey,
    async queryFn() {
      removeOldResultSets(queryClient.getQueryCache());
      return { ...(await readPage({ pageSize: resultCount })), readAtMs: Date.now() };
    },
    enabled,
  });

  const extension = useMutation({
    async mutationFn({ resultSet, resultSetKey }) {
      const { results, continuation, readAtMs } = resultSet;
      const page = await readPage({ continuation, pageSize: resultCount - results.length });
      // A refetch may have replaced the result set that this page continues.
      if (queryClient.getQueryData(resultSetKey) !== resultSet) return;
      const extendedSet = { ...page, results: [...results, ...page.results], readAtMs };
      queryClient.setQueryData(resultSetKey, extendedSet, { updatedAt: readAtMs });
    },
  });
  const extensionStatus = data && extension.variables?.resultSet === data ? extension.status : null;
  const fetchNextPage = () => extension.mutate({ resultSet: data, resultSetKey: queryKey });

  const isShort = Boolean(data?.continuation) && data.results.length < resultCount;
  const shouldExtend = enabled && isOnline && isShort && !data.isPartial && !isFetching;
  const extendResultSet = useEffectEvent(() => {
    if (extensionStatus !== 'pending') fetchNextPage();
  });
  useEffect(() => {
    if (shouldExtend) extendResultSet();
  }, [shouldExtend, data]);

  return {
    data,
    error: extensionStatus === 'error' ? extension.error : error,
    isError,
    isFetching,
    isPaused,
    refetch,
    fetchNextPage,
    isFetchingNextPage: extensionStatus === 'pending',
    isFetchNextPageError: extensionStatus === 'error',
  };
}
