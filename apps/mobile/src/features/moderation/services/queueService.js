import { COLLECTION, isPartyToCase, REPORT_STATUS, VERIFICATION_STATUS } from '@podmoga/domain';
import {
  readDocument,
  readPage,
  readQuery,
  withTimeout,
} from '@podmoga/mobile/core/firebase/index.js';
import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

/** The moderator's lists. */
export const QUEUE = { VERIFICATIONS: 'verifications', REPORTS: 'reports', DECIDED: 'decided' };

/** A count stops here, where it still costs one read. */
export const MAX_QUEUE_COUNT = 1000;

const NEXT_ITEM_CANDIDATE_COUNT = 10;

const DEFINITIONS = {
  [QUEUE.VERIFICATIONS]: {
    collectionName: COLLECTION.VERIFICATIONS,
    status: VERIFICATION_STATUS.PENDING,
    orderField: 'submittedAt',
    direction: 'asc',
    isOwnItem: (verification, userId) => verification.userId === userId,
  },
  [QUEUE.REPORTS]: {
    collectionName: COLLECTION.MODERATION_CASES,
    status: REPORT_STATUS.OPEN,
    orderField: 'openedAt',
    direction: 'asc',
    isOwnItem: isPartyToCase,
  },
  [QUEUE.DECIDED]: {
    collectionName: COLLECTION.MODERATION_CASES,
    status: REPORT_STATUS.RESOLVED,
    orderField: 'decidedAt',
    direction: 'desc',
  },
};

function createQueueQuery({ firestore }, queue) {
  const { collectionName, status, orderField, direction } = DEFINITIONS[queue];
  return query(
    collection(firestore, collectionName),
    where('status', '==', status),
    orderBy(orderField, direction),
  );
}

/**
 * @param {object} firebase
 * @param {string} queue A `QUEUE` value. Open items come oldest first, decided ones newest first.
 * @param {object | null} [cursor]
 * @returns {Promise<{items: object[], nextCursor: object | null}>}
 */
export function readQueuePage(firebase, queue, cursor) {
  return readPage(createQueueQuery(firebase, queue), { cursor });
}

/**
 * @param {object} firebase
 * @param {string} queue A `QUEUE` value.
 * @returns {Promise<number>} At most `MAX_QUEUE_COUNT`.
 */
export async function countQueueItems(firebase, queue) {
  const countQuery = query(createQueueQuery(firebase, queue), limit(MAX_QUEUE_COUNT));
  return (await withTimeout(getCountFromServer(countQuery))).data().count;
}

/**
 * @param {object} firebase
 * @param {string} queue A `QUEUE` value.
 * @param {string} itemId
 * @returns {Promise<object | null>} The verification or case, whatever its status is now.
 */
export function readQueueItem({ firestore }, queue, itemId) {
  return readDocument(doc(firestore, DEFINITIONS[queue].collectionName, itemId));
}

/**
 * Finds the next item that the moderator may decide; after the newest, it starts from the oldest.
 * @param {object} firebase
 * @param {{queue: string, item: object, moderatorId: string}} position `queue` holds open items.
 * @returns {Promise<object | null>}
 */
export async function findNextQueueItem(firebase, { queue, item, moderatorId }) {
  const { orderField, isOwnItem } = DEFINITIONS[queue];
  const oldestQuery = query(
    createQueueQuery(firebase, queue),
    orderBy(documentId()),
    limit(NEXT_ITEM_CANDIDATE_COUNT),
  );
  const newerQuery = query(
    oldestQuery,
    startAfter(Timestamp.fromMillis(item[orderField]), item.id),
  );
  const isDecidable = (candidate) => candidate.id !== item.id && !isOwnItem(candidate, moderatorId);
  return (
    (await readQuery(newerQuery)).find(isDecidable) ??
    (await readQuery(oldestQuery)).find(isDecidable) ??
    null
  );
}
