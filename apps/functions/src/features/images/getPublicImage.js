import { COLLECTION, createIdSchema, IMAGE_KIND } from '@podmoga/domain';
import { isAccountActive } from '@podmoga/functions/core/contactPermission.js';
import { defineEndpoint } from '@podmoga/functions/core/definitions.js';

const PUBLIC_KINDS = [IMAGE_KIND.PROFILE_PHOTO, IMAGE_KIND.CERTIFICATE];
// `private` keeps shared caches from serving an image after it is hidden or deleted.
const CACHE_CONTROL = 'private, max-age=86400';
const imageIdSchema = createIdSchema();

async function isOwnerVisible(db, ownerId) {
  const [user, profile] = await db.getAll(
    db.collection(COLLECTION.USERS).doc(ownerId),
    db.collection(COLLECTION.WORKER_PROFILES).doc(ownerId),
    { fieldMask: ['blocked', 'deleting', 'hidden'] },
  );
  return isAccountActive(user) && !profile.get('hidden');
}

async function readPublicBytes(db, imageId, fieldName) {
  if (!imageIdSchema.isValidSync(imageId)) return null;
  const [image] = await db.getAll(db.collection(COLLECTION.IMAGES).doc(imageId), {
    fieldMask: ['ownerId', 'kind', fieldName],
  });
  const isPublic =
    PUBLIC_KINDS.includes(image.get('kind')) && (await isOwnerVisible(db, image.get('ownerId')));
  return isPublic ? image.get(fieldName) : null;
}

/** Serves `/{imageId}` and `/{imageId}?size=thumbnail`. Every refusal is the same 404. */
export const getPublicImage = defineEndpoint({
  // An instance serves 80 requests at once, each holding an image of up to 900 kB.
  options: { memory: '512MiB' },
  async handler({ db }, request, response) {
    const imageId = request.path.split('/').at(-1);
    const fieldName = request.query.size === 'thumbnail' ? 'thumbnail' : 'image';
    const bytes = await readPublicBytes(db, imageId, fieldName);
    if (!bytes) {
      response.set('Cache-Control', 'no-store').sendStatus(404);
      return;
    }
    // Express answers 304 when If-None-Match equals this ETag.
    response
      .set({
        'Cache-Control': CACHE_CONTROL,
        'Content-Type': 'image/jpeg',
        ETag: `"${imageId}-${fieldName}"`,
        'X-Content-Type-Options': 'nosniff',
      })
      .send(bytes);
  },
});
