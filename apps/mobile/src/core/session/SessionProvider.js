import { useCallback, useRef, useState } from 'react';
import { useFirebase } from '../firebase/hooks.js';
import { withTimeout } from '../firebase/index.js';
import { QueryProvider } from '../query/index.js';
import { UserStorageContext } from '../storage/index.js';
import { endSession } from './sessionService.js';
import { useAccount } from './useAccount.js';
import { UserProvider } from './UserProvider.js';

const SIGN_OUT_TASK_TIMEOUT_MS = 3000;

function useSignOut() {
  const firebase = useFirebase();
  const [signOutReason, setSignOutReason] = useState(null);
  const tasksRef = useRef(new Set());

  const addSignOutTask = useCallback((task) => {
    tasksRef.current.add(task);
    return () => tasksRef.current.delete(task);
  }, []);

  const signOut = useCallback(
    async (reason = null) => {
      setSignOutReason(reason);
      const runTask = async (task) => withTimeout(task(), SIGN_OUT_TASK_TIMEOUT_MS);
      // The rules refuse every write of a blocked or deleted user, so the tasks would only fail.
      if (reason === null) await Promise.allSettled([...tasksRef.current].map(runTask));
      await endSession(firebase);
    },
    [firebase],
  );

  return { signOut, signOutReason, addSignOutTask };
}

/**
 * Provides the session with its storage and query client. A change of account remounts
 * `children`, so that no screen, cache or listener of the previous account remains.
 * @param {{children: import('react').ReactNode}} props
 * @returns {import('react').ReactElement | null}
 */
export function SessionProvider({ children }) {
  const account = useAccount();
  const signOutControls = useSignOut();
  if (!account) return null;
  return (
    <UserStorageContext key={account.userId} value={account.storage}>
      <QueryProvider>
        <UserProvider userId={account.userId} {...signOutControls}>
          {children}
        </UserProvider>
      </QueryProvider>
    </UserStorageContext>
  );
}
