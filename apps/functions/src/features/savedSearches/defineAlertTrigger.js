import {
  COLLECTION,
  getListingLookupKeys,
  getListingOwnerId,
  isListingAvailable,
  LISTING_MODEL,
  LISTING_TYPE,
  matchesSearchCriteria,
  NOTIFICATION_KIND,
  SEARCHER_ROLE,
} from '@podmoga/domain';
import { defineTrigger } from '@podmoga/functions/core/definitions.js';
import { forEachPage, readDocument } from '@podmoga/functions/core/documents.js';
import { notifyUser } from '@podmoga/functions/features/notifications/notifyUser.js';

const TIMEOUT_SECONDS = 540;

/** Converts a document that awaits its first alert to a domain listing; any other gives `null`. */
function toNewListing(listingType, document, nowMs) {
  if (!document || document.firstPublishedAt) return null;
  const listing = { ...document, expiresAt: document.expiresAt?.toMillis() };
  return isListingAvailable(listingType, listing, nowMs) ? listing : null;
}

async function notifyMatch(context, { listingType, listing }, { userId, criteria }) {
  const ownerId = getListingOwnerId(listingType, listing);
  const detailRoute =
    listingType === LISTING_TYPE.WORKER
      ? { screen: 'WorkerProfile', params: { workerId: listing.id } }
      : { screen: 'VacancyDetail', params: { vacancyId: listing.id } };
  await notifyUser(context, {
    id: `saved_search_${listingType}_${listing.id}`,
    userId,
    kind: NOTIFICATION_KIND.SAVED_SEARCH_MATCH,
    actorId: ownerId,
    params: {
      listingType,
      category: criteria.category ?? LISTING_MODEL[listingType].getCategories(listing)[0],
      vacancyTitle: listing.title ?? null,
    },
    target: { role: SEARCHER_ROLE[listingType], ...detailRoute },
  });
}

function notifyMatches(context, { listingType, listing }) {
  const nowMs = context.clock.now();
  const handledUserIds = new Set();
  const candidates = context.db
    .collectionGroup(COLLECTION.SAVED_SEARCHES)
    .where('lookupKeys', 'array-contains-any', getListingLookupKeys(listingType, listing))
    .select('userId', 'criteria');

  async function handleSavedSearch({ userId, criteria }) {
    // Block lists are read only for a match, by notifyUser, and in both directions.
    const viewer = { userId, blockedUserIds: [], nowMs };
    if (handledUserIds.has(userId) || !matchesSearchCriteria(listing, criteria, viewer)) return;
    handledUserIds.add(userId);
    await notifyMatch(context, { listingType, listing }, { userId, criteria });
  }

  return forEachPage(candidates, (snapshots) =>
    Promise.all(snapshots.map((snapshot) => handleSavedSearch(snapshot.data()))),
  );
}

/**
 * A trigger that alerts matching saved searches the first time that a listing is visible.
 * @param {string} listingType
 * @returns {import('@podmoga/functions/core/definitions.js').Definition}
 */
export function defineAlertTrigger(listingType) {
  const { collection } = LISTING_MODEL[listingType];
  return defineTrigger({
    document: `${collection}/{listingId}`,
    options: { timeoutSeconds: TIMEOUT_SECONDS },
    async handler(context, { params, after }) {
      const nowMs = context.clock.now();
      if (!toNewListing(listingType, after, nowMs)) return;
      const reference = context.db.collection(collection).doc(params.listingId);
      const listing = toNewListing(listingType, await readDocument(reference), nowMs);
      if (!listing) return;

      // firstPublishedAt is written last, so an interrupted run is repeated; notification ids
      // keep the repeat from notifying anyone twice.
      await notifyMatches(context, { listingType, listing });
      await reference.update({ firstPublishedAt: new Date(nowMs) });
    },
  });
}
