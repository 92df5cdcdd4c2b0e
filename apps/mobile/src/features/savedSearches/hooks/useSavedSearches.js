import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createSavedSearch,
  deleteSavedSearch,
  readSavedSearches,
} from '../services/savedSearchesService.js';

const QUERY_KEY = ['savedSearches'];

/**
 * @returns {import('@tanstack/react-query').UseQueryResult<import('@podmoga/domain').SavedSearch[]>}
 */
export function useSavedSearches() {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readSavedSearches(firebase, userId),
    meta: { persist: true },
  });
}

/** The mutation stays pending until the list shows its result. */
function useSavedSearchMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}

/**
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes the criteria.
 */
export function useCreateSavedSearch() {
  const firebase = useFirebase();
  return useSavedSearchMutation((criteria) => createSavedSearch(firebase, criteria));
}

/**
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes the saved search's id.
 */
export function useDeleteSavedSearch() {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useSavedSearchMutation((savedSearchId) =>
    deleteSavedSearch(firebase, { userId, savedSearchId }),
  );
}
