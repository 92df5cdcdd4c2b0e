import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useQueries } from '@tanstack/react-query';

import { readDocumentImage } from '../services/verificationService.js';

/**
 * Identity documents as data URIs. They are never persisted, and leave the cache with the screen.
 * @param {string[]} imageIds
 * @returns {import('@tanstack/react-query').UseQueryResult[]} In the order of `imageIds`.
 */
export function useDocumentImages(imageIds) {
  const firebase = useFirebase();
  return useQueries({
    queries: imageIds.map((imageId) => ({
      queryKey: ['documentImage', imageId],
      queryFn: () => readDocumentImage(firebase, imageId),
      staleTime: Infinity,
      gcTime: 0,
    })),
  });
}
