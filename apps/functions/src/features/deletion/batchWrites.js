import { forEachPage } from '@podmoga/functions/core/documents.js';

function writeMatches(query, addWrite) {
  return forEachPage(query.select(), (page) => {
    const batch = query.firestore.batch();
    page.forEach(({ ref }) => addWrite(batch, ref));
    return batch.commit();
  });
}

/**
 * Deletes the results of `query` in pages.
 * @param {FirebaseFirestore.Query} query
 * @returns {Promise<void>}
 */
export function deleteMatches(query) {
  return writeMatches(query, (batch, reference) => batch.delete(reference));
}

/**
 * Sets `fields` on the results of `query` in pages.
 * @param {FirebaseFirestore.Query} query
 * @param {object} fields
 * @returns {Promise<void>}
 */
export function updateMatches(query, fields) {
  return writeMatches(query, (batch, reference) => batch.update(reference, fields));
}
