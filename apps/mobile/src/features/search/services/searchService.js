import { findSearchSuggestion, readSearchPage } from '@podmoga/domain';
import { readListings } from './readListings.js';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */

/**
 * Reads one page of workers or vacancies. Offline it throws `NETWORK`.
 * @param {FirebaseClient} firebase
 * @param {import('@podmoga/domain').SearchRequest} request
 * @returns {Promise<import('@podmoga/domain').SearchPage>}
 */
export function searchListings(firebase, request) {
  return readSearchPage((listingQuery) => readListings(firebase, listingQuery), request);
}

/**
 * For a search with no results, finds a wider radius or a filter to drop.
 * @param {FirebaseClient} firebase
 * @param {Pick<import('@podmoga/domain').SearchRequest, 'criteria' | 'viewer'>} request
 * @returns {Promise<import('@podmoga/domain').SearchSuggestion | null>}
 */
export function suggestSearchChange(firebase, request) {
  return findSearchSuggestion((listingQuery) => readListings(firebase, listingQuery), request);
}
