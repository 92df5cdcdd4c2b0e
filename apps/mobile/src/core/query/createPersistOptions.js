import { DAY_MS } from '@podmoga/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

const MAX_AGE_MS = 30 * DAY_MS;

// Android cannot read an AsyncStorage value above 2 MB, and a Cyrillic character takes two bytes.
const MAX_CACHE_LENGTH = 900_000;

/** A failed refetch leaves usable data in a query, so the data is stored without the error. */
function removeFailure(query) {
  const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
  return { ...query, state };
}

/** The app can be killed between a change and its storing, so a restored copy is never fresh. */
function markStale(query) {
  return { ...query, state: { ...query.state, isInvalidated: true } };
}

function selectNewestQueries(queries) {
  let remainingLength = MAX_CACHE_LENGTH;
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
}

function trimCache(cache) {
  const queries = selectNewestQueries(cache.clientState.queries.map(removeFailure).map(markStale));
  return { ...cache, clientState: { ...cache.clientState, queries } };
}

/**
 * Stores the queries that have `meta.persist`. A cache of another `appVersion` is dropped.
 * @param {import('../storage/createUserStorage.js').UserStorage} storage
 * @param {string} appVersion
 * @returns {object} The `persistOptions` of `PersistQueryClientProvider`.
 */
export function createPersistOptions(storage, appVersion) {
  return {
    // `storage` encodes and decodes JSON itself.
    persister: createAsyncStoragePersister({
      storage,
      key: 'queryCache',
      serialize: trimCache,
      deserialize: (cache) => cache,
    }),
    buster: appVersion,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.persist) && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
