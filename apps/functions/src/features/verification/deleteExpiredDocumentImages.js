import { COLLECTION, IMAGE_LIMITS } from '@podmoga/domain';
import { defineJob } from '@podmoga/functions/core/definitions.js';
import { forEachPage } from '@podmoga/functions/core/documents.js';
import { FieldValue } from 'firebase-admin/firestore';
import { isImageExpired, readImageMetadata } from './documentImages.js';

async function readVerifications(db, transaction, images) {
  const verificationIds = new Set(images.map((image) => image.get('verificationId')));
  const references = [...verificationIds]
    .filter(Boolean)
    .map((id) => db.collection(COLLECTION.VERIFICATIONS).doc(id));
  if (references.length === 0) return [];
  return (await transaction.getAll(...references)).filter((snapshot) => snapshot.exists);
}

function deleteImages(db, imageIds, nowMs) {
  return db.runTransaction(async (transaction) => {
    // An upload may have been submitted since the page was read.
    const currentImages = await readImageMetadata(db, transaction, imageIds);
    const images = currentImages.filter((image) => isImageExpired(image, nowMs));
    const verifications = await readVerifications(db, transaction, images);

    images.forEach(({ ref }) => transaction.delete(ref));
    for (const { ref } of verifications) {
      const docImageUrls = FieldValue.arrayRemove(...images.map(({ id }) => id));
      transaction.update(ref, { docImageUrls });
    }
  });
}

/** Deletes identity documents 30 days after their decision, and uploads never submitted. */
export const deleteExpiredDocumentImages = defineJob({
  schedule: 'every 1 hours',
  async handler({ db, clock }) {
    const nowMs = clock.now();
    const query = db
      .collection(COLLECTION.IMAGES)
      .where('deleteAt', '<=', new Date(nowMs))
      .orderBy('deleteAt')
      .select('deleteAt');
    const deletePage = (page) =>
      deleteImages(
        db,
        page.map(({ id }) => id),
        nowMs,
      );
    await forEachPage(query, deletePage, IMAGE_LIMITS.DELETION_BATCH_SIZE);
  },
});
