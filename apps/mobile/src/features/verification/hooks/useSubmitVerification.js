import { ERROR_CODE, IMAGE_KIND, VERIFICATION_PHOTOS } from '@podmoga/domain';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useImageUpload } from '@podmoga/mobile/features/images/hooks/useImageUpload.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { submitVerification } from '../services/verificationService.js';

/**
 * Uploads the form's photos one by one, then submits them. A retry skips the uploaded ones.
 * @param {string} kind A `VERIFICATION_KIND` value.
 * @returns {import('@tanstack/react-query').UseMutationResult & {uploadedCount: number}} Takes the
 *   form's values.
 */
export function useSubmitVerification(kind) {
  const firebase = useFirebase();
  const upload = useImageUpload(IMAGE_KIND.IDENTITY_DOCUMENT);
  const [imageIdsByImage] = useState(() => new Map());
  const [uploadedCount, setUploadedCount] = useState(0);

  const mutation = useMutation({
    // The variables hold the whole document number, so they leave memory with the form.
    gcTime: 0,
    async mutationFn(values) {
      const images = VERIFICATION_PHOTOS[kind].map((photo) => values[photo]);
      for (const [index, image] of images.entries()) {
        setUploadedCount(index);
        if (imageIdsByImage.has(image)) continue;
        const { imageId } = await upload.mutateAsync({ image });
        imageIdsByImage.set(image, imageId);
      }
      setUploadedCount(images.length);
      const imageIds = images.map((image) => imageIdsByImage.get(image));
      await submitVerification(firebase, { ...values, kind, imageIds });
    },
    onError(error) {
      // The server deletes an upload that stays unsubmitted for a day.
      if (error.code === ERROR_CODE.NOT_FOUND) imageIdsByImage.clear();
    },
  });
  return { ...mutation, uploadedCount };
}
