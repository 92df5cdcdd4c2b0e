import { ERROR_CODE } from '@podmoga/domain';
import {
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { toEntity } from './toEntity.js';
import { withTimeout } from './withTimeout.js';

// Reads go to the server: offline, the SDK's cache would answer with an empty result.

const DEFAULT_PAGE_SIZE = 20;
const MAX_IN_FILTER_SIZE = 30;

/**
 * @param {import('firebase/firestore').DocumentReference} reference
 * @returns {Promise<object | null>} `null` when the document is missing or the rules deny it.
 */
export async function readDocument(reference) {
  try {
    return toEntity(await withTimeout(getDocFromServer(reference)));
  } catch (error) {
    if (error.code === ERROR_CODE.FORBIDDEN) return null;
    throw error;
  }
}

/**
 * @param {import('firebase/firestore').Query} limitedQuery
 * @returns {Promise<object[]>}
 */
export async function readQuery(limitedQuery) {
  const { docs } = await withTimeout(getDocsFromServer(limitedQuery));
  return docs.map(toEntity);
}

/**
 * @param {import('firebase/firestore').Query} orderedQuery A query without a limit.
 * @param {{cursor?: object | null, pageSize?: number}} [page] `cursor` is the previous `nextCursor`.
 * @returns {Promise<{items: object[], nextCursor: object | null}>} `nextCursor` is a snapshot,
 *   which cannot be persisted; it is `null` after a page shorter than `pageSize`.
 */
export async function readPage(orderedQuery, { cursor, pageSize = DEFAULT_PAGE_SIZE } = {}) {
  const remainingQuery = cursor ? query(orderedQuery, startAfter(cursor)) : orderedQuery;
  const { docs } = await withTimeout(getDocsFromServer(query(remainingQuery, limit(pageSize))));
  return {
    items: docs.map(toEntity),
    nextCursor: docs.length === pageSize ? docs[pageSize - 1] : null,
  };
}

/**
 * Reads documents with one request per 30 ids.
 * @param {import('firebase/firestore').Query} baseQuery A collection, with any filters that the rules require.
 * @param {string[]} ids
 * @param {{idField?: string}} [options] A field that repeats the id, for rules that test a document's
 *   data: with a filter on the document id, one hidden or missing document fails the whole query.
 * @returns {Promise<object[]>} The documents that exist, in the order of `ids`.
 */
export async function readDocumentsByIds(baseQuery, ids, { idField = documentId() } = {}) {
  const uniqueIds = [...new Set(ids)];
  const requests = [];
  for (let index = 0; index < uniqueIds.length; index += MAX_IN_FILTER_SIZE) {
    const chunk = uniqueIds.slice(index, index + MAX_IN_FILTER_SIZE);
    const chunkQuery = query(baseQuery, where(idField, 'in', chunk), limit(chunk.length));
    requests.push(readQuery(chunkQuery));
  }
  const entities = (await Promise.all(requests)).flat();
  const entitiesById = new Map(entities.map((entity) => [entity.id, entity]));
  return uniqueIds.filter((id) => entitiesById.has(id)).map((id) => entitiesById.get(id));
}
