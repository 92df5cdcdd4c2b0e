import { createIdSchema, messageTextSchema } from '@podmoga/domain';

/** Stages of an outgoing message. `READ` is derived from the stored message, never queued. */
export const DELIVERY_STATUS = { PENDING: 'pending', FAILED: 'failed', SENT: 'sent', READ: 'read' };

/**
 * @typedef {object} QueueEntry
 * @property {string} clientId
 * @property {string} conversationId
 * @property {string} senderId
 * @property {string} text
 * @property {number} sequence The sending order, which does not depend on the device's clock.
 * @property {number} updatedAt When the entry was queued, or acknowledged once it is sent.
 * @property {string} status A `DELIVERY_STATUS` value.
 */

const KEY_PREFIX = 'chatQueue/';

const ID_SCHEMA = createIdSchema();
const STORED_STATUSES = [DELIVERY_STATUS.PENDING, DELIVERY_STATUS.FAILED];

function isValidEntry(entry, userId) {
  return (
    entry?.senderId === userId &&
    ID_SCHEMA.isValidSync(entry.clientId) &&
    ID_SCHEMA.isValidSync(entry.conversationId) &&
    typeof entry.text === 'string' &&
    messageTextSchema.isValidSync(entry.text) &&
    Number.isFinite(entry.sequence) &&
    Number.isFinite(entry.updatedAt) &&
    STORED_STATUSES.includes(entry.status)
  );
}

/**
 * Stores each unsent message under its own key, so that a corrupt value loses no other message.
 * @param {import('@podmoga/mobile/core/storage/createUserStorage.js').UserStorage} storage
 * @param {string} userId Entries of any other sender are ignored.
 * @returns {{
 *   loadEntries: () => Promise<QueueEntry[]>,
 *   saveEntry: (entry: QueueEntry) => Promise<void>,
 *   deleteEntry: (clientId: string) => Promise<void>
 * }}
 */
export function createQueueStore(storage, userId) {
  return {
    async loadEntries() {
      const keys = await storage.getKeys(KEY_PREFIX);
      const values = await Promise.all(keys.map((key) => storage.getItem(key)));
      return values.filter((value) => isValidEntry(value, userId));
    },
    saveEntry: (entry) => storage.setItem(KEY_PREFIX + entry.clientId, entry),
    deleteEntry: (clientId) => storage.removeItem(KEY_PREFIX + clientId),
  };
}
