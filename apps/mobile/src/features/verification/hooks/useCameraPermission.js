import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Asks for the camera on mount, and checks again on each return from the system settings.
 * @returns {boolean | null} Whether it is granted; `null` until the user answers.
 */
export function useCameraPermission() {
  const { camera } = useAdapters();
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    async function storePermission(request) {
      setIsGranted((await request).granted);
    }
    storePermission(camera.requestPermission());
    return focusManager.subscribe((isFocused) => {
      if (isFocused) storePermission(camera.getPermission());
    });
  }, [camera]);

  return isGranted;
}
