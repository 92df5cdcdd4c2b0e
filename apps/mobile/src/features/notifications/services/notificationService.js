import { COLLECTION } from '@podmoga/domain';
import { awaitWrite, readPage, subscribeToQuery } from '@podmoga/mobile/core/firebase/index.js';
import { collection, doc, limit, orderBy, query, where, writeBatch } from 'firebase/firestore';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */

const PAGE_SIZE = 20;
const UNREAD_COUNT_LIMIT = 10;

function getNotificationCollection({ firestore }, userId) {
  return collection(firestore, COLLECTION.USERS, userId, COLLECTION.NOTIFICATIONS);
}

/**
 * @param {FirebaseClient} firebase
 * @param {{userId: string, cursor?: object | null}} request
 * @returns {Promise<{items: import('@podmoga/domain').Notification[], nextCursor: object | null}>}
 *   Newest first.
 */
export function readNotificationPage(firebase, { userId, cursor }) {
  const notifications = getNotificationCollection(firebase, userId);
  return readPage(query(notifications, orderBy('createdAt', 'desc')), {
    cursor,
    pageSize: PAGE_SIZE,
  });
}

/**
 * @param {FirebaseClient} firebase
 * @param {string} userId
 * @param {(unreadCount: number) => void} onData The count stops at 10.
 * @param {(error: Error) => void} onError
 * @returns {() => void} Stops listening.
 */
export function subscribeToUnreadCount(firebase, userId, onData, onError) {
  const notifications = getNotificationCollection(firebase, userId);
  const unreadQuery = query(notifications, where('read', '==', false), limit(UNREAD_COUNT_LIMIT));
  return subscribeToQuery(unreadQuery, (items) => onData(items.length), onError);
}

/**
 * @param {FirebaseClient} firebase
 * @param {string} userId
 * @param {string[]} notificationIds
 * @returns {Promise<void>}
 */
export function markNotificationsRead(firebase, userId, notificationIds) {
  const notifications = getNotificationCollection(firebase, userId);
  const batch = writeBatch(firebase.firestore);
  notificationIds.forEach((id) => batch.update(doc(notifications, id), { read: true }));
  return awaitWrite(batch.commit());
}
