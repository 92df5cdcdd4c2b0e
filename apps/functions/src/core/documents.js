import { isDeepStrictEqual } from 'node:util';

const DEFAULT_PAGE_SIZE = 200;

/**
 * @param {FirebaseFirestore.DocumentReference} reference
 * @param {FirebaseFirestore.Transaction} [transaction]
 * @returns {Promise<object | null>} The fields with `id`, or `null` for a missing document.
 */
export async function readDocument(reference, transaction) {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

/**
 * Passes the results of `query` to `handlePage` one page at a time, in bounded memory.
 * @param {FirebaseFirestore.Query} query
 * @param {(snapshots: FirebaseFirestore.QueryDocumentSnapshot[]) => Promise<unknown>} handlePage
 * @param {number} [pageSize]
 * @returns {Promise<void>}
 */
export async function forEachPage(query, handlePage, pageSize = DEFAULT_PAGE_SIZE) {
  let pageQuery = query;
  while (pageQuery) {
    const { docs } = await pageQuery.limit(pageSize).get();
    if (docs.length > 0) await handlePage(docs);
    pageQuery = docs.length === pageSize ? query.startAfter(docs.at(-1)) : null;
  }
}

/**
 * @param {object | null} before
 * @param {object | null} after
 * @param {string[]} fieldNames
 * @returns {boolean} Whether any of `fieldNames` differs between the two versions.
 */
export function hasChangedFields(before, after, fieldNames) {
  return fieldNames.some((name) => !isDeepStrictEqual(before?.[name], after?.[name]));
}

/**
 * Updates an existing document when any of `fields` differs, so that a replay writes nothing.
 * @param {FirebaseFirestore.Transaction} transaction
 * @param {FirebaseFirestore.DocumentSnapshot} snapshot Read in `transaction`.
 * @param {object} fields
 * @returns {void}
 */
export function updateChangedFields(transaction, snapshot, fields) {
  if (snapshot.exists && hasChangedFields(snapshot.data(), fields, Object.keys(fields))) {
    transaction.update(snapshot.ref, fields);
  }
}

/**
 * Keeps fields that are derived from other documents current, without locks. Concurrent
 * transactions would abort each other and the writers of those documents. Instead every write is
 * followed by another comparison, so the last of any concurrent runs leaves the current values.
 * @param {FirebaseFirestore.DocumentReference} reference
 * @param {(document: object) => Promise<object>} computeFields
 * @returns {Promise<object | null>} The current document, or `null` when it is missing.
 */
export async function updateDerivedFields(reference, computeFields) {
  for (;;) {
    const document = await readDocument(reference);
    if (!document) return null;
    const fields = await computeFields(document);
    if (!hasChangedFields(document, fields, Object.keys(fields))) return document;
    await reference.update(fields);
  }
}
