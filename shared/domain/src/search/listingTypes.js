import { COLLECTION } from '../core/collections.js';
import { BUDGET_UNIT, LISTING_TYPE, VACANCY_STATUS } from '../core/enums.js';

/**
 * A worker profile or a vacancy with its `id`, and with timestamps as epoch milliseconds.
 * @typedef {Record<string, any>} Listing
 */

/**
 * The fields in which the two listing types differ, so that one search serves both.
 * @typedef {object} ListingModel
 * @property {string} collection
 * @property {string} idField Repeats the document id, for reading many listings in one query.
 * @property {string} ownerField
 * @property {string} freshnessField
 * @property {[string, unknown]} publishedCondition The field and its value while published.
 * @property {[string, string]} categoryCondition The field and its query operator.
 * @property {(listing: Listing) => string[]} getCategories
 * @property {(listing: Listing) => string[]} getSchedules
 * @property {(listing: Listing) => {amount: number | null, unit: string}} getPay
 */

const WORKER_MODEL = {
  collection: COLLECTION.WORKER_PROFILES,
  idField: 'userId',
  ownerField: 'userId',
  freshnessField: 'updatedAt',
  publishedCondition: ['published', true],
  categoryCondition: ['categories', 'array-contains'],
  getCategories(worker) {
    return worker.categories;
  },
  getSchedules(worker) {
    return worker.schedules;
  },
  getPay(worker) {
    return { amount: worker.hourlyRate, unit: BUDGET_UNIT.HOUR };
  },
};

const VACANCY_MODEL = {
  collection: COLLECTION.VACANCIES,
  idField: 'vacancyId',
  ownerField: 'employerId',
  freshnessField: 'publishedAt',
  publishedCondition: ['status', VACANCY_STATUS.PUBLISHED],
  categoryCondition: ['category', '=='],
  getCategories(vacancy) {
    return [vacancy.category];
  },
  getSchedules(vacancy) {
    return [vacancy.schedule];
  },
  getPay(vacancy) {
    return { amount: vacancy.budget, unit: vacancy.budgetUnit };
  },
};

/** @type {Record<string, ListingModel>} By `LISTING_TYPE`. */
export const LISTING_MODEL = {
  [LISTING_TYPE.WORKER]: WORKER_MODEL,
  [LISTING_TYPE.VACANCY]: VACANCY_MODEL,
};

/**
 * @param {string} listingType
 * @param {Listing} listing
 * @returns {string}
 */
export function getListingOwnerId(listingType, listing) {
  return listing[LISTING_MODEL[listingType].ownerField];
}

/**
 * @param {string} listingType
 * @param {Listing} listing
 * @param {number} nowMs
 * @returns {boolean} Whether `listing` is published, not hidden and not past `expiresAt`.
 */
export function isListingAvailable(listingType, listing, nowMs) {
  const [field, publishedValue] = LISTING_MODEL[listingType].publishedCondition;
  return (
    listing[field] === publishedValue && !listing.hidden && (listing.expiresAt ?? Infinity) > nowMs
  );
}
