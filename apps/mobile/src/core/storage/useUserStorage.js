import { createContext, useContext } from 'react';

/** Holds the current user's `UserStorage`. */
export const UserStorageContext = createContext(null);

/**
 * @returns {import('./createUserStorage.js').UserStorage} The same object until the account changes.
 */
export function useUserStorage() {
  return useContext(UserStorageContext);
}
