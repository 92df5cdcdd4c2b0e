import { COLLECTION, DomainError, ERROR_CODE, IMAGE_KIND, IMAGE_LIMITS } from '@podmoga/domain';
import { readDocument } from '@podmoga/functions/core/documents.js';

/**
 * Checks for an image without loading its bytes.
 * @param {FirebaseFirestore.Firestore} db
 * @param {string} imageId
 * @param {FirebaseFirestore.Transaction} [transaction]
 * @returns {Promise<boolean>}
 */
export async function isImageStored(db, imageId, transaction) {
  const reference = db.collection(COLLECTION.IMAGES).doc(imageId);
  const [snapshot] = await (transaction ?? db).getAll(reference, { fieldMask: ['kind'] });
  return snapshot.exists;
}

async function replaceProfilePhoto(db, transaction, { imageId, ownerId }) {
  const profileReference = db.collection(COLLECTION.WORKER_PROFILES).doc(ownerId);
  const profile = await readDocument(profileReference, transaction);
  if (!profile) throw new DomainError(ERROR_CODE.NOT_FOUND);

  if (profile.photoUrl) transaction.delete(db.collection(COLLECTION.IMAGES).doc(profile.photoUrl));
  transaction.update(profileReference, { photoUrl: imageId });
}

async function createCertificate(db, transaction, { imageId, ownerId, title, createdAt }) {
  const max = IMAGE_LIMITS.CERTIFICATE_MAX_COUNT;
  const collection = db.collection(COLLECTION.CERTIFICATES);
  const { size } = await transaction.get(collection.where('userId', '==', ownerId).limit(max));
  if (size >= max) throw new DomainError(ERROR_CODE.CERTIFICATE_LIMIT, { max });

  transaction.set(collection.doc(imageId), {
    userId: ownerId,
    title,
    imageUrl: imageId,
    createdAt,
  });
}

/**
 * Writes an `images` document with the document that refers to it. Idempotent by `imageId`.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {object} upload
 * @param {string} upload.imageId
 * @param {string} upload.ownerId
 * @param {string} upload.kind An `IMAGE_KIND` value.
 * @param {string} [upload.title] The title of a certificate.
 * @param {{image: Buffer, thumbnail: Buffer | null}} upload.encodedImage
 * @returns {Promise<void>}
 */
export async function storeImage({ db, clock }, { imageId, ownerId, kind, title, encodedImage }) {
  const createdAt = new Date(clock.now());
  const deleteAt =
    kind === IMAGE_KIND.IDENTITY_DOCUMENT
      ? new Date(createdAt.getTime() + IMAGE_LIMITS.UNSUBMITTED_DOCUMENT_LIFETIME_MS)
      : null;

  await db.runTransaction(async (transaction) => {
    if (await isImageStored(db, imageId, transaction)) return;

    if (kind === IMAGE_KIND.PROFILE_PHOTO) {
      await replaceProfilePhoto(db, transaction, { imageId, ownerId });
    } else if (kind === IMAGE_KIND.CERTIFICATE) {
      await createCertificate(db, transaction, { imageId, ownerId, title, createdAt });
    }
    const reference = db.collection(COLLECTION.IMAGES).doc(imageId);
    transaction.set(reference, { ownerId, kind, ...encodedImage, createdAt, deleteAt });
  });
}
