import { createContext, useCallback, useContext } from 'react';
import { useSettings } from '../settings/index.js';

/** Holds the entry point's `FirebaseClient`. */
export const FirebaseContext = createContext(null);

/**
 * @returns {import('./createFirebaseClient.js').FirebaseClient} The first argument of every service.
 */
export function useFirebase() {
  return useContext(FirebaseContext);
}

/**
 * @returns {(imageId: string | null, options?: {thumbnail?: boolean}) => string | null} Maps a
 *   stored `photoUrl` or `imageUrl` to its address, and a missing one to `null`.
 */
export function useImageUrl() {
  const { functionsUrl } = useSettings();
  return useCallback(
    (imageId, { thumbnail = false } = {}) => {
      if (!imageId) return null;
      return `${functionsUrl}/getPublicImage/${imageId}${thumbnail ? '?size=thumbnail' : ''}`;
    },
    [functionsUrl],
  );
}
