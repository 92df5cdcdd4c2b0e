import { calculateDistanceKm, getListingPoint } from '../geo/points.js';
import { matchesSearchFilters } from './filters.js';
import { getListingOwnerId, isListingAvailable } from './listingTypes.js';

/** @typedef {import('./listingTypes.js').Listing} Listing */

/**
 * Who searches, and when.
 * @typedef {{userId: string, blockedUserIds: string[], nowMs: number}} SearchViewer
 */

/**
 * @param {Listing} listing
 * @param {import('../geo/points.js').Point} origin
 * @returns {number | null} `null` for a listing without a pin.
 */
export function calculateListingDistanceKm(listing, origin) {
  const point = getListingPoint(listing);
  return point && calculateDistanceKm(origin, point);
}

function isInSearchArea(listing, { cityId, origin, radiusKm }) {
  if (radiusKm === null) return listing.cityId === cityId;
  return (calculateListingDistanceKm(listing, origin) ?? Infinity) <= radiusKm;
}

/**
 * @param {string} listingType
 * @param {Listing} listing
 * @param {SearchViewer} viewer
 * @returns {boolean} Whether `listing` is available and `viewer` has not blocked its owner.
 */
export function isListingVisible(listingType, listing, { blockedUserIds, nowMs }) {
  return (
    isListingAvailable(listingType, listing, nowMs) &&
    !blockedUserIds.includes(getListingOwnerId(listingType, listing))
  );
}

/**
 * The one definition of a match, for the list, the map and the saved search alerts.
 * @param {Listing} listing
 * @param {import('./criteria.js').SearchCriteria} criteria
 * @param {SearchViewer} viewer
 * @returns {boolean}
 */
export function matchesSearchCriteria(listing, criteria, viewer) {
  return (
    getListingOwnerId(criteria.listingType, listing) !== viewer.userId &&
    isListingVisible(criteria.listingType, listing, viewer) &&
    isInSearchArea(listing, criteria) &&
    matchesSearchFilters(listing, criteria)
  );
}
