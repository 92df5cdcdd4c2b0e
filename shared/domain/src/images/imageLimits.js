import { DAY_MS, DomainError, ERROR_CODE, HOUR_MS, IMAGE_KIND } from '../core/index.js';

/** Limits of `uploadImage`. */
export const IMAGE_LIMITS = {
  MAX_MEGABYTES: 10,
  MAX_MEGAPIXELS: 70,
  /** With the thumbnail, this stays under Firestore's document limit of 1 MiB. */
  STORED_MAX_BYTES: 900_000,
  /** Firestore's limit of 10 MiB for one commit counts the documents that it deletes. */
  DELETION_BATCH_SIZE: 10,
  THUMBNAIL_MAX_BYTES: 20_000,
  THUMBNAIL_SIDE: 240,
  UPLOAD_MAX_COUNT: 30,
  UPLOAD_WINDOW_MS: HOUR_MS,
  CERTIFICATE_MAX_COUNT: 10,
  /** Lifetime of an identity document that no verification request refers to. */
  UNSUBMITTED_DOCUMENT_LIFETIME_MS: DAY_MS,
};

/** Longest side of a stored image, in pixels, by `IMAGE_KIND`. */
export const IMAGE_MAX_SIDE = {
  [IMAGE_KIND.PROFILE_PHOTO]: 1024,
  [IMAGE_KIND.CERTIFICATE]: 1600,
  [IMAGE_KIND.IDENTITY_DOCUMENT]: 1600,
};

/**
 * Throws `IMAGE_TOO_LARGE` when a given measure exceeds `IMAGE_LIMITS`.
 * @param {{byteCount?: number, pixelCount?: number}} measures
 * @returns {void}
 */
export function assertImageSize({ byteCount = 0, pixelCount = 0 }) {
  const { MAX_MEGABYTES: maxMegabytes, MAX_MEGAPIXELS: maxMegapixels } = IMAGE_LIMITS;
  if (byteCount > maxMegabytes * 2 ** 20 || pixelCount > maxMegapixels * 1e6) {
    throw new DomainError(ERROR_CODE.IMAGE_TOO_LARGE, { maxMegabytes, maxMegapixels });
  }
}
