import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirebase } from '../firebase/hooks.js';
import { useStoredState } from '../storage/index.js';
import { describeUser } from './describeUser.js';
import { refreshModeratorClaim, subscribeToUser } from './sessionService.js';
import { SessionContext, SIGN_OUT_REASON } from './useSession.js';

function isValidUser(user) {
  return Array.isArray(user?.roles);
}

/** The live `users` document, with a stored copy that opens the app offline. */
function useUser(userId, signOut) {
  const firebase = useFirebase();
  const [user, setUser, isLoaded] = useStoredState('user', null, isValidUser);
  useEffect(() => {
    if (!userId) return undefined;
    return subscribeToUser(firebase, userId, (nextUser) => {
      if (!nextUser || nextUser.deleting) signOut(SIGN_OUT_REASON.DELETED);
      else if (nextUser.blocked) signOut(SIGN_OUT_REASON.BLOCKED);
      else setUser(nextUser);
    });
  }, [firebase, userId, signOut, setUser]);
  return { user, isLoaded };
}

function useLanguage(language) {
  const { i18n } = useTranslation();
  useEffect(() => {
    if (language && language !== i18n.language) i18n.changeLanguage(language);
  }, [i18n, language]);
}

function useModeratorClaim(isModerator) {
  const firebase = useFirebase();
  useQuery({
    queryKey: ['moderatorClaim'],
    queryFn: () => refreshModeratorClaim(firebase),
    enabled: isModerator,
  });
}

/**
 * Provides the `Session` of `userId`, and signs out once that user is blocked or deleted.
 * @param {Pick<import('./useSession.js').Session, 'userId' | 'signOut' | 'signOutReason' | 'addSignOutTask'> & {children: import('react').ReactNode}} props
 * @returns {import('react').ReactElement | null}
 */
export function UserProvider({ userId, signOut, signOutReason, addSignOutTask, children }) {
  const { user, isLoaded: isUserLoaded } = useUser(userId, signOut);
  const [preferredRole, setActiveRole, isRoleLoaded] = useStoredState('activeRole', null);
  const session = useMemo(
    () => ({
      ...describeUser(user, preferredRole),
      userId,
      setActiveRole,
      signOut,
      signOutReason,
      addSignOutTask,
    }),
    [user, preferredRole, userId, setActiveRole, signOut, signOutReason, addSignOutTask],
  );
  useLanguage(user?.language);
  useModeratorClaim(session.isModerator);

  if (!isUserLoaded || !isRoleLoaded) return null;
  return <SessionContext value={session}>{children}</SessionContext>;
}
