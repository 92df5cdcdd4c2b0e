import { COLLECTION, IMAGE_KIND } from '@podmoga/domain';
import sharp from 'sharp';

const PORTRAIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="240">
  <rect width="240" height="240" fill="#dfe8e4"/>
  <circle cx="120" cy="250" r="95" fill="#5b8079"/>
  <circle cx="120" cy="98" r="46" fill="#e8b998"/>
</svg>`;

/**
 * Stores a drawn portrait as the image that a profile's `photoUrl` refers to.
 * @param {FirebaseFirestore.Firestore} db
 * @param {{userId: string, photoUrl: string}} profile
 * @returns {Promise<void>}
 */
export async function storeProfilePhoto(db, { userId, photoUrl }) {
  const image = await sharp(Buffer.from(PORTRAIT_SVG)).jpeg().toBuffer();
  await db.collection(COLLECTION.IMAGES).doc(photoUrl).set({
    ownerId: userId,
    kind: IMAGE_KIND.PROFILE_PHOTO,
    image,
    thumbnail: image,
    createdAt: new Date(),
    deleteAt: null,
  });
}
