import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useUserStorage } from '@podmoga/mobile/core/storage/index.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

// Android may kill the app while a picker is open. For that time, storage holds the field that
// opened the picker and its screen, so that the next launch can return to both.
const STORAGE_KEY = 'pendingImageRequest';

/**
 * Delivers the result of a picker that outlived the app's process to the field that opened it.
 * @param {string} fieldId Unique among the app's image fields.
 * @param {(image: import('@podmoga/mobile/core/adapters/types.js').LocalImage) => void} onPick
 * @returns {(openPicker: () => Promise<object | null>) => Promise<object | null>} Runs a picker
 *   with the request stored.
 */
export function usePendingImage(fieldId, onPick) {
  const storage = useUserStorage();
  const { imagePicker } = useAdapters();
  const route = useRoute();
  const deliverImage = useEffectEvent(onPick);

  useEffect(() => {
    async function restorePendingImage() {
      const request = await storage.getItem(STORAGE_KEY);
      if (request?.fieldId !== fieldId) return;
      await storage.removeItem(STORAGE_KEY);
      const image = await imagePicker.getPendingImage();
      if (image) deliverImage(image);
    }
    restorePendingImage();
  }, [storage, imagePicker, fieldId]);

  return async function runPicker(openPicker) {
    await storage.setItem(STORAGE_KEY, { fieldId, screen: route.name, params: route.params });
    try {
      return await openPicker();
    } finally {
      await storage.removeItem(STORAGE_KEY);
    }
  };
}

/**
 * At launch, reopens the screen whose picker was open when the app was killed.
 * @returns {void}
 */
export function useReopenPickerScreen() {
  const storage = useUserStorage();
  const navigation = useNavigation();

  useEffect(() => {
    async function reopenScreen() {
      const request = await storage.getItem(STORAGE_KEY);
      if (request) navigation.navigate(request.screen, request.params);
    }
    reopenScreen();
  }, [storage, navigation]);
}
