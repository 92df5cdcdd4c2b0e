import { useQueries, useQueryClient } from '@tanstack/react-query';

const BATCH_SIZE = 20;

function combineResults(results) {
  return {
    items: results.flatMap(({ data }) => data ?? []),
    isSuccess: results.every(({ isSuccess, isPlaceholderData }) => isSuccess && !isPlaceholderData),
  };
}

/**
 * Reads data for a list with one query per 20 ids, so that a new page reads only its own ids.
 * @param {{queryKey: unknown[], ids: string[], readBatch: (ids: string[]) => Promise<any[]>}} options
 * @returns {{items: any[], isSuccess: boolean}} The results loaded so far.
 */
export function useBatchedQueries({ queryKey, ids, readBatch }) {
  const queryClient = useQueryClient();
  // An id added at the start changes every batch, whose earlier results are shown meanwhile.
  const placeholderData = () =>
    queryClient.getQueriesData({ queryKey }).flatMap(([, items]) => items ?? []);
  const queries = [];
  for (let index = 0; index < ids.length; index += BATCH_SIZE) {
    const batchIds = ids.slice(index, index + BATCH_SIZE);
    queries.push({
      queryKey: [...queryKey, batchIds],
      queryFn: () => readBatch(batchIds),
      placeholderData,
    });
  }
  return useQueries({ queries, combine: combineResults });
}
