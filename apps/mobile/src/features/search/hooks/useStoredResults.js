import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/** The most results kept for reading offline, for each role. */
const STORED_RESULT_LIMIT = 60;

const getQueryKey = (listingType) => ['storedSearchResults', listingType];

/**
 * Keeps the start of the latest result set across restarts. The copy belongs to the settings and
 * not to the resolved origin, because an offline device may report another position or none.
 * @param {import('./useSearch.js').Search} search
 * @param {import('./useResultSetQuery.js').ResultSet | undefined} resultSet
 * @returns {{criteria: import('@podmoga/domain').SearchCriteria, readAtMs: number,
 *   results: import('@podmoga/domain').SearchResult[]} | undefined} The copy for these settings.
 */
export function useStoredResults({ settings, criteria }, resultSet) {
  const queryClient = useQueryClient();
  const settingsHash = hashKey([settings]);
  const { data } = useQuery({
    queryKey: getQueryKey(criteria.listingType),
    queryFn: skipToken,
    meta: { persist: true },
  });

  useEffect(() => {
    if (!resultSet) return;
    queryClient.setQueryData(getQueryKey(criteria.listingType), {
      settingsHash,
      criteria,
      results: resultSet.results.slice(0, STORED_RESULT_LIMIT),
      readAtMs: resultSet.readAtMs,
    });
  }, [queryClient, settingsHash, criteria, resultSet]);

  return data?.settingsHash === settingsHash && data.results.length > 0 ? data : undefined;
}
