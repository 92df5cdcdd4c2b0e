import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useEffect } from 'react';

/**
 * Deletes identity photos while nobody is signed in. A session that ends while the app is not
 * running takes the draft with it, and the draft is the only list of its files.
 */
export function useDeleteSignedOutPictures() {
  const { camera } = useAdapters();
  const { userId } = useSession();

  useEffect(() => {
    if (userId === null) camera.deletePictures();
  }, [camera, userId]);
}
