import { callFunction } from '@podmoga/mobile/core/firebase/index.js';

// Half a megabyte takes over a minute on a weak mobile connection.
const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * @param {object} firebase
 * @param {object} upload
 * @param {string} upload.kind An `IMAGE_KIND` value.
 * @param {string} upload.base64
 * @param {string} upload.uploadId A random id; a call that repeats it stores nothing new.
 * @param {string} [upload.title] Required for a certificate.
 * @returns {Promise<{imageId: string}>}
 */
export function uploadImage(firebase, upload) {
  return callFunction(firebase, 'uploadImage', upload, { timeoutMs: UPLOAD_TIMEOUT_MS });
}
