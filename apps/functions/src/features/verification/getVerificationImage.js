import {
  COLLECTION,
  DomainError,
  ERROR_CODE,
  getVerificationImageSchema,
  IMAGE_KIND,
  ROLE,
} from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { isImageExpired } from './documentImages.js';

function canViewImage(user, image) {
  const isSubmitted = Boolean(image.get('verificationId'));
  return image.get('ownerId') === user.id || (isSubmitted && user.roles.includes(ROLE.MODERATOR));
}

/**
 * Returns an identity document to its owner or, once submitted, to a moderator. It is a callable,
 * so the image has no URL and no HTTP cache stores it. Every refusal is the same `NOT_FOUND`.
 */
export const getVerificationImage = defineCallable({
  schema: getVerificationImageSchema,
  async handler({ db, clock }, { input: { imageId }, user }) {
    const image = await db.collection(COLLECTION.IMAGES).doc(imageId).get();
    const isAvailable =
      image.get('kind') === IMAGE_KIND.IDENTITY_DOCUMENT &&
      !isImageExpired(image, clock.now()) &&
      canViewImage(user, image);
    if (!isAvailable) throw new DomainError(ERROR_CODE.NOT_FOUND);
    return { base64: image.get('image').toString('base64') };
  },
});
