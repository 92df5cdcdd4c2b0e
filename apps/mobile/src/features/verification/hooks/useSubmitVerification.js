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
  // The form clones its values for each submit, so only `uri` identifies a photo across retries.
  const [uploadsByUri] = useState(() => new Map());
  const [uploadedCount, setUploadedCount] = useState(0);

  async function uploadOnce(image) {
    if (!uploadsByUri.has(image.uri)) uploadsByUri.set(image.uri, { image, imageId: null });
    const entry = uploadsByUri.get(image.uri);
    if (!entry.imageId) entry.imageId = (await upload.mutateAsync({ image: entry.image })).imageId;
    return entry.imageId;
  }

  const mutation = useMutation({
    // The variables hold the whole document number, so they leave memory with the form.
    gcTime: 0,
    async mutationFn(values) {
      const imageIds = [];
      for (const photo of VERIFICATION_PHOTOS[kind]) {
        setUploadedCount(imageIds.length);
        imageIds.push(await uploadOnce(values[photo]));
      }
      setUploadedCount(imageIds.length);
      await submitVerification(firebase, { ...values, kind, imageIds });
    },
    onError(error) {
      // The server deletes an upload that stays unsubmitted for a day.
      if (error.code === ERROR_CODE.NOT_FOUND) uploadsByUri.clear();
    },
  });
  return { ...mutation, uploadedCount };
}
