import { useEffect, useState } from 'react';
import { useFirebase } from '../firebase/hooks.js';
import { createUserStorage, eraseOtherUsersData, findStoredUserId } from '../storage/index.js';
import { subscribeToUserId } from './sessionService.js';

// Auth checks a stored session with its server first, which takes a minute on a connection that
// drops packets. After this delay the app opens on stored data, as it does offline.
const AUTH_TIMEOUT_MS = 3000;

/**
 * Follows the signed-in account, and erases the stored data of every other one.
 * @returns {{userId: string | null, storage: import('../storage/createUserStorage.js').UserStorage} | null}
 *   `null` until the account is known.
 */
export function useAccount() {
  const firebase = useFirebase();
  const [account, setAccount] = useState(null);

  useEffect(() => {
    let currentAccount = null;

    function openAccount(userId) {
      if (currentAccount?.userId === userId) return;
      currentAccount?.storage.close();
      currentAccount = { userId, storage: createUserStorage(userId) };
      setAccount(currentAccount);
    }

    const timer = setTimeout(async () => {
      const storedUserId = await findStoredUserId();
      if (!currentAccount) openAccount(storedUserId);
    }, AUTH_TIMEOUT_MS);

    const unsubscribe = subscribeToUserId(firebase, (userId) => {
      openAccount(userId);
      eraseOtherUsersData(userId);
    });

    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [firebase]);

  return account;
}
