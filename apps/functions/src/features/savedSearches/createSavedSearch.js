import { createHash } from 'node:crypto';
import {
  buildSearchCriteria,
  COLLECTION,
  createSavedSearchSchema,
  DomainError,
  ERROR_CODE,
  getSavedSearchFingerprint,
  getSavedSearchLookupKeys,
  SAVED_SEARCH_MAX_COUNT,
  SEARCHER_ROLE,
} from '@podmoga/domain';
import { assertRole } from '@podmoga/functions/core/authorizeCaller.js';
import { defineCallable } from '@podmoga/functions/core/definitions.js';

/** The id derives from the criteria, so a retry or a second tap finds the same document. */
function getSavedSearchId(criteria) {
  return createHash('sha256')
    .update(getSavedSearchFingerprint(criteria))
    .digest('hex')
    .slice(0, 20);
}

/** Saves the caller's search for alerts, and returns `{savedSearchId}`. */
export const createSavedSearch = defineCallable({
  schema: createSavedSearchSchema,
  async handler({ db, clock }, { input, user }) {
    const criteria = buildSearchCriteria(input.criteria);
    assertRole(user, SEARCHER_ROLE[criteria.listingType]);
    const savedSearchId = getSavedSearchId(criteria);
    const collection = db
      .collection(COLLECTION.USERS)
      .doc(user.id)
      .collection(COLLECTION.SAVED_SEARCHES);

    await db.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(collection.limit(SAVED_SEARCH_MAX_COUNT).select());
      if (docs.some(({ id }) => id === savedSearchId)) return;
      if (docs.length >= SAVED_SEARCH_MAX_COUNT) {
        throw new DomainError(ERROR_CODE.SAVED_SEARCH_LIMIT, { max: SAVED_SEARCH_MAX_COUNT });
      }
      transaction.set(collection.doc(savedSearchId), {
        userId: user.id,
        criteria,
        lookupKeys: getSavedSearchLookupKeys(criteria),
        createdAt: new Date(clock.now()),
      });
    });
    return { savedSearchId };
  },
});
