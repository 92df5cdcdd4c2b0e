import { COLLECTION, SAVED_SEARCH_MAX_COUNT } from '@podmoga/domain';
import { awaitWrite, callFunction, readQuery } from '@podmoga/mobile/core/firebase/index.js';
import { collection, deleteDoc, doc, limit, orderBy, query } from 'firebase/firestore';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */

function getCollection({ firestore }, userId) {
  return collection(firestore, COLLECTION.USERS, userId, COLLECTION.SAVED_SEARCHES);
}

/**
 * @param {FirebaseClient} firebase
 * @param {string} userId
 * @returns {Promise<import('@podmoga/domain').SavedSearch[]>} Newest first.
 */
export function readSavedSearches(firebase, userId) {
  return readQuery(
    query(
      getCollection(firebase, userId),
      orderBy('createdAt', 'desc'),
      limit(SAVED_SEARCH_MAX_COUNT),
    ),
  );
}

/**
 * @param {FirebaseClient} firebase
 * @param {import('@podmoga/domain').SearchCriteria} criteria
 * @returns {Promise<{savedSearchId: string}>} The same id for criteria that are already saved.
 */
export function createSavedSearch(firebase, criteria) {
  return callFunction(firebase, 'createSavedSearch', { criteria });
}

/**
 * @param {FirebaseClient} firebase
 * @param {{userId: string, savedSearchId: string}} ids
 * @returns {Promise<void>}
 */
export function deleteSavedSearch(firebase, { userId, savedSearchId }) {
  return awaitWrite(deleteDoc(doc(getCollection(firebase, userId), savedSearchId)));
}
