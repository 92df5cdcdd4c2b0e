import { PROFILE_ADDRESS_ID } from '@podmoga/domain';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveQuery } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { readAddress } from '@podmoga/mobile/features/location/services/addressService.js';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  readWorkerProfile,
  saveProfile,
  subscribeToProfile,
  updateProfile,
} from '../services/profileService.js';

const ADDRESS_QUERY_KEY = ['address', PROFILE_ADDRESS_ID];

/**
 * @param {string} workerId
 * @returns {import('@tanstack/react-query').UseQueryResult} `null` data when it is unavailable.
 */
export function useWorkerProfile(workerId) {
  const firebase = useFirebase();
  return useQuery({
    queryKey: ['workerProfile', workerId],
    queryFn: () => readWorkerProfile(firebase, workerId),
    // The badge, the photo and the rating change on the server, so each visit reads again.
    staleTime: 0,
  });
}

/**
 * The signed-in worker's profile, kept current and available offline.
 * @param {{enabled?: boolean}} [options]
 * @returns {import('@tanstack/react-query').UseQueryResult}
 */
export function useMyProfile({ enabled = true } = {}) {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: ['workerProfile', userId, 'live'],
    subscribe: (onData, onError) => subscribeToProfile(firebase, userId, onData, onError),
    enabled,
    meta: { persist: true },
  });
}

/**
 * @returns {import('@tanstack/react-query').UseQueryResult} The private address, or ''.
 */
export function useMyProfileAddress() {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useQuery({
    queryKey: ADDRESS_QUERY_KEY,
    queryFn: () => readAddress(firebase, { userId, addressId: PROFILE_ADDRESS_ID }),
    meta: { persist: true },
  });
}

/**
 * @param {import('@podmoga/domain').WorkerProfile} profile The stored profile.
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes the validated form values.
 */
export function useSaveProfile(profile) {
  const firebase = useFirebase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (values) => saveProfile(firebase, profile, values),
    onSuccess: (_result, { address }) => queryClient.setQueryData(ADDRESS_QUERY_KEY, address),
  });
}

/**
 * @returns {import('@tanstack/react-query').UseMutationResult} Takes the fields to change.
 */
export function useUpdateProfile() {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useMutation({ mutationFn: (fields) => updateProfile(firebase, userId, fields) });
}
