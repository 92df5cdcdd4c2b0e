import { matchesSearchCriteria } from '@podmoga/domain';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { useResultSetQuery } from './useResultSetQuery.js';
import { useSearchViewer } from './useSearchViewer.js';
import { useStoredResults } from './useStoredResults.js';

/**
 * @typedef {object} SearchResults
 * @property {import('@podmoga/domain').SearchResult[] | undefined} results Undefined until loaded.
 * @property {number | null} totalCount Only when it is exact.
 * @property {boolean} hasMore More results exist, or may exist, after `resultCount`.
 * @property {{checkedCount: number, searchedRadiusKm: number | null} | null} partialProgress Set
 *   while the search waits for the user to continue it.
 * @property {number | null} outdatedSinceMs When results that cannot be refreshed now were read.
 * @property {object} query The result of `useResultSetQuery`.
 */

/**
 * The first `resultCount` results, read only while the screen has the focus. Offline or after a
 * failure they come from the stored copy.
 * @param {import('./useSearch.js').Search} search
 * @param {number} resultCount
 * @returns {SearchResults}
 */
export function useSearchResults(search, resultCount) {
  const viewer = useSearchViewer();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const query = useResultSetQuery({
    criteria: search.criteria,
    viewer,
    resultCount,
    enabled: search.isReady && isFocused,
  });
  const liveSet = search.isReady ? query.data : undefined;
  const storedSet = useStoredResults(search, liveSet);
  const isOutdated = !isOnline || query.isError;
  const resultSet = liveSet ?? (isOutdated ? storedSet : undefined);
  const readResults = resultSet?.results;
  const criteria = resultSet?.criteria ?? search.criteria;

  // A listing can expire, or its owner can be blocked, after it was read.
  const results = useMemo(
    () =>
      readResults
        ?.slice(0, resultCount)
        .filter(({ listing }) => matchesSearchCriteria(listing, criteria, viewer)),
    [readResults, resultCount, criteria, viewer],
  );

  const readCount = readResults?.length ?? 0;
  const droppedCount = Math.min(readCount, resultCount) - (results?.length ?? 0);
  const totalCount = liveSet?.totalCount ?? null;
  return {
    results,
    totalCount: totalCount === null ? null : totalCount - droppedCount,
    hasMore: readCount > resultCount || (readCount === resultCount && !!liveSet?.continuation),
    partialProgress: liveSet?.isPartial && readCount < resultCount ? liveSet : null,
    outdatedSinceMs: resultSet && isOutdated ? resultSet.readAtMs : null,
    query,
  };
}
