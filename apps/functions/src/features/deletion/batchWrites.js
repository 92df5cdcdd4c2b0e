import { forEachPage } from '@podmoga/functions/core/documents.js';

function writeMatches(query, addWrite, pageSize) {
  function writePage(page) {
    const batch = query.firestore.batch();
    page.forEach(({ ref }) => addWrite(batch, ref));
    return batch.commit();
  }
  return forEachPage(query.select(), writePage, pageSize);
}

/**
 * Deletes the results of `query` in pages.
 * @param {FirebaseFirestore.Query} query
 * @param {number} [pageSize]
 * @returns {Promise<void>}
 */
export function deleteMatches(query, pageSize) {
  return writeMatches(query, (batch, reference) => batch.delete(reference), pageSize);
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
