import { MESSAGE_KIND } from '@podmoga/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { DELIVERY_STATUS } from './queueStore.js';

/**
 * A message as the thread shows it.
 * @typedef {import('@podmoga/domain').Message & {deliveryStatus: string | null, startsDay: boolean}} ThreadItem
 *   `deliveryStatus` is `null` for a received message.
 */

function toQueuedItem({ clientId, senderId, text, updatedAt, status }) {
  const message = { id: clientId, senderId, kind: MESSAGE_KIND.TEXT, text, sentAt: updatedAt };
  return { ...message, deliveryStatus: status };
}

/** Messages are marked read together, so a read one implies that all earlier ones are read. */
function addDeliveryStatuses(messages, userId) {
  const readIndex = messages.findIndex(({ senderId, readAt }) => senderId === userId && readAt);
  return messages.map((message, index) => {
    const isRead = readIndex !== -1 && index >= readIndex;
    const ownStatus = isRead ? DELIVERY_STATUS.READ : DELIVERY_STATUS.SENT;
    return { ...message, deliveryStatus: message.senderId === userId ? ownStatus : null };
  });
}

/**
 * Joins the stored messages with the device's queue, newest first, each message once.
 * @param {object} sources
 * @param {import('@podmoga/domain').Message[]} sources.messages Newest first.
 * @param {number} sources.snapshotAt When `messages` last came from the server.
 * @param {import('@podmoga/domain').Message[]} sources.invitations Replace their older copies.
 * @param {import('./queueStore.js').QueueEntry[]} sources.entries Of this conversation.
 * @param {string} sources.userId
 * @returns {ThreadItem[]}
 */
export function buildThreadItems({ messages, snapshotAt, invitations, entries, userId }) {
  const messageIds = new Set(messages.map(({ id }) => id));
  const visibleEntries = entries.filter(
    ({ status, clientId, updatedAt }) =>
      status !== DELIVERY_STATUS.SENT || (updatedAt >= snapshotAt && !messageIds.has(clientId)),
  );
  // The SDK lists a write before the server has accepted it, so the queue's status wins.
  const storedMessages = messages
    .filter(({ id }) => !visibleEntries.some(({ clientId }) => clientId === id))
    .map((message) => invitations.find(({ id }) => id === message.id) ?? message);

  const items = [
    ...visibleEntries.map(toQueuedItem).reverse(),
    ...addDeliveryStatuses(storedMessages, userId),
  ];
  return items.map((item, index) => ({
    ...item,
    startsDay: index === items.length - 1 || !isSameDay(item.sentAt, items[index + 1].sentAt),
  }));
}
