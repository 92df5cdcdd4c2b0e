import { getVerificationState, ROLE, VERIFICATION_KIND, VERIFICATION_STATE } from '@podmoga/domain';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveQuery } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useMyProfile } from '@podmoga/mobile/features/profile/hooks/useWorkerProfile.js';

import { subscribeToVerifications } from '../services/verificationService.js';

/**
 * @typedef {object} MyVerification
 * @property {string} kind A `VERIFICATION_KIND` value.
 * @property {string} state A `VERIFICATION_STATE` value.
 * @property {import('@podmoga/domain').Verification | null} verification
 * @property {{displayName: string, birthYear: number | null}} identity
 */

function describeKind(kind, verifications, identity) {
  const verification = verifications.find((candidate) => candidate.kind === kind) ?? null;
  return { kind, verification, identity, state: getVerificationState(verification, identity) };
}

/** An approved passport also gives the employer's badge, so that check is not asked for again. */
function selectVerification(activeRole, verifications, identity) {
  const passport = describeKind(VERIFICATION_KIND.WORKER_PASSPORT, verifications, identity);
  return activeRole === ROLE.WORKER || passport.state === VERIFICATION_STATE.VERIFIED
    ? passport
    : describeKind(VERIFICATION_KIND.EMPLOYER_ID, verifications, identity);
}

/**
 * The identity check of the active role, kept current.
 * @returns {{data?: MyVerification, isError: boolean, error: Error | null, refetch: () => unknown}}
 */
export function useMyVerification() {
  const firebase = useFirebase();
  const { userId, user, activeRole } = useSession();
  const profileQuery = useMyProfile();
  const verificationsQuery = useLiveQuery({
    queryKey: ['verifications', userId],
    subscribe: (onData, onError) => subscribeToVerifications(firebase, userId, onData, onError),
  });

  const error = verificationsQuery.error ?? profileQuery.error;
  const isProfileLoaded = !profileQuery.isEnabled || profileQuery.data !== undefined;
  const isLoaded = verificationsQuery.data !== undefined && isProfileLoaded;
  const identity = {
    displayName: user.displayName,
    birthYear: profileQuery.data?.birthYear ?? null,
  };
  return {
    data: isLoaded ? selectVerification(activeRole, verificationsQuery.data, identity) : undefined,
    error,
    isError: error !== null,
    refetch: () => Promise.all([verificationsQuery.refetch(), profileQuery.refetch()]),
  };
}
