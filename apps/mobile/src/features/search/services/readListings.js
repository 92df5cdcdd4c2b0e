import { LISTING_MODEL } from '@podmoga/domain';
import { toEntity, withTimeout } from '@podmoga/mobile/core/firebase/index.js';
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

// Firestore orders timestamps by microseconds. A cursor in whole milliseconds would skip listings,
// so the freshness field keeps its fraction in both directions.

function toListing(snapshot, freshnessField) {
  return { ...toEntity(snapshot), [freshnessField]: snapshot.get(freshnessField).toMillis() };
}

function toTimestamp(timeMs) {
  const microseconds = Math.round((timeMs % 1000) * 1000);
  return new Timestamp(Math.floor(timeMs / 1000), microseconds * 1000);
}

/**
 * Runs one query of the search engine on the server.
 * @param {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} firebase
 * @param {import('@podmoga/domain').ListingQuery} listingQuery
 * @returns {Promise<import('@podmoga/domain').Listing[]>}
 */
export async function readListings({ firestore }, listingQuery) {
  const { listingType, conditions, order, cursor } = listingQuery;
  const { collection: collectionName, freshnessField } = LISTING_MODEL[listingType];
  const cursorValues = cursor?.map((value, index) =>
    order[index][0] === freshnessField ? toTimestamp(value) : value,
  );
  const firestoreQuery = query(
    collection(firestore, collectionName),
    ...conditions.map((condition) => where(...condition)),
    ...order.map(([field, direction]) => orderBy(field === 'id' ? documentId() : field, direction)),
    ...(cursorValues ? [startAfter(...cursorValues)] : []),
    limit(listingQuery.limit),
  );
  const { docs } = await withTimeout(getDocsFromServer(firestoreQuery));
  return docs.map((snapshot) => toListing(snapshot, freshnessField));
}
