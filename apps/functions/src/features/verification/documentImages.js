import { COLLECTION } from '@podmoga/domain';

/**
 * Reads `images` documents without their bytes.
 * @param {FirebaseFirestore.Firestore} db
 * @param {FirebaseFirestore.Transaction} transaction
 * @param {string[]} imageIds
 * @returns {Promise<FirebaseFirestore.DocumentSnapshot[]>} Those that exist.
 */
export async function readImageMetadata(db, transaction, imageIds) {
  if (imageIds.length === 0) return [];
  const snapshots = await transaction.getAll(
    ...imageIds.map((imageId) => db.collection(COLLECTION.IMAGES).doc(imageId)),
    { fieldMask: ['ownerId', 'kind', 'verificationId', 'deleteAt'] },
  );
  return snapshots.filter((snapshot) => snapshot.exists);
}

/**
 * @param {FirebaseFirestore.DocumentSnapshot} image
 * @param {number} nowMs
 * @returns {boolean} Whether its `deleteAt` has come. The image of a pending check has none.
 */
export function isImageExpired(image, nowMs) {
  return (image.get('deleteAt')?.toMillis() ?? Infinity) <= nowMs;
}
