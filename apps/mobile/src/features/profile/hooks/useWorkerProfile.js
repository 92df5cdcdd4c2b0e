import { PROFILE_ADDRESS_ID, ROLE } from '@podmoga/domain';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveQuery } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { readAddress } from '@podmoga/mobile/features/location/services/addressService.js';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { saveProfile, subscribeToProfile, updateProfile } from '../services/profileService.js';

const ADDRESS_QUERY_KEY = ['address', PROFILE_ADDRESS_ID];

/**
 * @param {string} workerId
 * @returns {unknown[]}
 */
export function getWorkerProfileQueryKey(workerId) {
  return ['workerProfile', workerId];
}

/**
 * A profile, kept current because the server changes its badge, photo and rating. The user's own
 * is also available offline.
 * @param {string} workerId
 * @param {{enabled?: boolean}} [options]
 * @returns {import('@tanstack/react-query').UseQueryResult} `null` data when it is unavailable.
 */
export function useWorkerProfile(workerId, { enabled = true } = {}) {
  const firebase = useFirebase();
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: getWorkerProfileQueryKey(workerId),
    subscribe: (onData, onError) => subscribeToProfile(firebase, workerId, onData, onError),
    enabled,
    meta: { persist: workerId === userId },
  });
}

/**
 * @returns {import('@tanstack/react-query').UseQueryResult} The signed-in user's profile. The query
 *   is disabled without the worker role, because the profile is created with that role.
 */
export function useMyProfile() {
  const { userId, user } = useSession();
  return useWorkerProfile(userId, { enabled: user.roles.includes(ROLE.WORKER) });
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
