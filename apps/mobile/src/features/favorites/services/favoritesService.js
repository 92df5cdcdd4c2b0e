import { isListingVisible, LISTING_MODEL, LISTING_TYPE, USER_LIST } from '@podmoga/domain';
import {
  readDocumentsByIds,
  subscribeToUserList,
  updateUserList,
} from '@podmoga/mobile/core/firebase/index.js';
import { arrayRemove, arrayUnion, collection, query, where } from 'firebase/firestore';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */

/**
 * @typedef {object} Favorite
 * @property {string} id
 * @property {import('@podmoga/domain').Listing | null} listing `null` when no longer available.
 */

const LIST_FIELD = { [LISTING_TYPE.WORKER]: 'workerIds', [LISTING_TYPE.VACANCY]: 'vacancyIds' };

/**
 * @param {FirebaseClient} firebase
 * @param {{userId: string, listingType: string}} owner
 * @param {(listingIds: string[]) => void} onData Newest first; includes unacknowledged changes.
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToFavoriteIds(firebase, { userId, listingType }, onData, onError) {
  return subscribeToUserList(
    firebase,
    { userId, listId: USER_LIST.FAVORITES },
    (list) => onData([...(list?.[LIST_FIELD[listingType]] ?? [])].reverse()),
    onError,
  );
}

/**
 * @param {FirebaseClient} firebase
 * @param {{userId: string, listingType: string, listingId: string, isFavorite: boolean}} change
 * @returns {Promise<void>}
 */
export function setFavorite(firebase, { userId, listingType, listingId, isFavorite }) {
  const change = { [LIST_FIELD[listingType]]: (isFavorite ? arrayUnion : arrayRemove)(listingId) };
  return updateUserList(firebase, { userId, listId: USER_LIST.FAVORITES }, change);
}

/**
 * Reads listings with one query per 30 ids.
 * @param {FirebaseClient} firebase
 * @param {{listingType: string, listingIds: string[],
 *   viewer: import('@podmoga/domain').SearchViewer}} request
 * @returns {Promise<Favorite[]>} In the order of `listingIds`.
 */
export async function readFavorites({ firestore }, { listingType, listingIds, viewer }) {
  const model = LISTING_MODEL[listingType];
  const [publishedField, publishedValue] = model.publishedCondition;
  const visibleListings = query(
    collection(firestore, model.collection),
    where(publishedField, '==', publishedValue),
    where('hidden', '==', false),
  );
  const listings = (
    await readDocumentsByIds(visibleListings, listingIds, { idField: model.idField })
  ).filter((listing) => isListingVisible(listingType, listing, viewer));
  return listingIds.map((id) => ({
    id,
    listing: listings.find((listing) => listing.id === id) ?? null,
  }));
}
