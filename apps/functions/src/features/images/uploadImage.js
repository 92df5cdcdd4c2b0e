import { createHash } from 'node:crypto';
import {
  assertImageSize,
  IMAGE_KIND,
  IMAGE_LIMITS,
  ROLE,
  uploadImageSchema,
} from '@podmoga/domain';
import { assertRole } from '@podmoga/functions/core/authorizeCaller.js';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { checkRateLimit } from '@podmoga/functions/core/rateLimits.js';
import { encodeImage } from './encodeImage.js';
import { isImageStored, storeImage } from './storeImage.js';

// The platform's request limit. A lower one would refuse an oversized image without naming the cause.
const MAX_PAYLOAD_LENGTH = 32_000_000;

/** As random as `uploadId`, equal on a retry, and never the id of another user's image. */
function deriveImageId(userId, uploadId) {
  return createHash('sha256').update(`${userId}/${uploadId}`).digest('hex').slice(0, 32);
}

function recordUpload(context, userId) {
  return context.db.runTransaction(async (transaction) => {
    const recordUse = await checkRateLimit(context, transaction, {
      action: 'uploadImage',
      subjectId: userId,
      limit: IMAGE_LIMITS.UPLOAD_MAX_COUNT,
      windowMs: IMAGE_LIMITS.UPLOAD_WINDOW_MS,
    });
    recordUse();
  });
}

/** Stores an image and, in the same transaction, the profile photo or certificate that shows it. */
export const uploadImage = defineCallable({
  schema: uploadImageSchema,
  maxPayloadLength: MAX_PAYLOAD_LENGTH,
  options: { memory: '1GiB', concurrency: 2 },
  async handler(context, { input: { kind, uploadId, base64, title }, user }) {
    if (kind !== IMAGE_KIND.IDENTITY_DOCUMENT) assertRole(user, ROLE.WORKER);
    assertImageSize({ byteCount: Buffer.byteLength(base64, 'base64') });

    const imageId = deriveImageId(user.id, uploadId);
    if (await isImageStored(context.db, imageId)) return { imageId };

    // Counted before decoding, so that refused files cannot use CPU time without limit.
    await recordUpload(context, user.id);
    const encodedImage = await encodeImage(Buffer.from(base64, 'base64'), kind);
    await storeImage(context, { imageId, ownerId: user.id, kind, title, encodedImage });
    return { imageId };
  },
});
