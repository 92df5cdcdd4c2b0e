import { assertImageSize, DomainError, ERROR_CODE, IMAGE_MAX_SIDE } from '@podmoga/domain';
import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useMutation } from '@tanstack/react-query';

import { uploadImage } from '../services/imageService.js';

// One id per picked image, so that a retry after a lost answer creates no duplicate.
const uploadIdsByImage = new WeakMap();

async function downsizeImage(imagePicker, image, kind) {
  assertImageSize({ pixelCount: image.width * image.height });
  const { base64, uri } = await imagePicker
    .prepareImage(image, { maxSide: IMAGE_MAX_SIDE[kind] })
    .catch(() => {
      throw new DomainError(ERROR_CODE.IMAGE_INVALID);
    });
  await imagePicker.deleteImage(uri);
  return base64;
}

/**
 * A mutation that downsizes and uploads an image: `mutateAsync({image, title})` resolves with
 * `{imageId}`. To retry, pass the same `image` object. The file at `image.uri` is left in place.
 * @param {string} kind An `IMAGE_KIND` value.
 * @returns {import('@tanstack/react-query').UseMutationResult}
 */
export function useImageUpload(kind) {
  const firebase = useFirebase();
  const { imagePicker, system } = useAdapters();
  return useMutation({
    async mutationFn({ image, title }) {
      if (!uploadIdsByImage.has(image)) uploadIdsByImage.set(image, system.createUuid());
      const base64 = await downsizeImage(imagePicker, image, kind);
      return uploadImage(firebase, { kind, base64, title, uploadId: uploadIdsByImage.get(image) });
    },
  });
}
