import { COLLECTION } from '@podmoga/domain';
import { defineTrigger } from '@podmoga/functions/core/definitions.js';

/** Deletes the image of a deleted certificate. */
export const deleteCertificateImage = defineTrigger({
  document: `${COLLECTION.CERTIFICATES}/{certificateId}`,
  async handler({ db }, { before, after }) {
    if (before && !after) await db.collection(COLLECTION.IMAGES).doc(before.imageUrl).delete();
  },
});
