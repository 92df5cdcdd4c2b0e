import { ERROR_CODE, messageTextSchema } from '@podmoga/domain';
import { isRetryableError } from '@podmoga/mobile/core/errors/index.js';
import { DELIVERY_STATUS, createQueueStore } from './queueStore.js';

/** @typedef {import('./queueStore.js').QueueEntry} QueueEntry */

/**
 * @typedef {object} ChatQueue
 * @property {() => void} resume Starts sending, or skips the current retry delay.
 * @property {() => void} pause Starts no further request until `resume`.
 * @property {(message: {conversationId: string, text: string}) => Promise<string>} enqueueMessage Resolves with the `clientId` once the message is stored on the device.
 * @property {(clientId: string) => Promise<void>} retryMessage Moves a failed message to the end of the queue.
 * @property {(clientId: string) => Promise<void>} deleteMessage Discards a failed message.
 * @property {() => QueueEntry[]} getEntries In sending order; a new array after each change.
 * @property {(listener: () => void) => () => void} subscribe
 */

const { PENDING, FAILED, SENT } = DELIVERY_STATUS;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Sent entries stay in memory, so that a thread can show them until its listener catches up. */
const SENT_ENTRY_LIMIT = 50;

const TEMPORARY_REFUSAL_CODES = [ERROR_CODE.UNAUTHENTICATED, ERROR_CODE.RATE_LIMITED];

function canSendLater(error) {
  return isRetryableError(error) || TEMPORARY_REFUSAL_CODES.includes(error.code);
}

function normalizeEntries(entries) {
  const sortedEntries = [...entries].sort((first, second) => first.sequence - second.sequence);
  const expired = sortedEntries.filter(({ status }) => status === SENT).slice(0, -SENT_ENTRY_LIMIT);
  return sortedEntries.filter((entry) => !expired.includes(entry));
}

/**
 * Creates the persistent outbox of one user, paused. It sends one message at a time, in order. A
 * retryable failure holds the queue and backs off; a permanent one marks only that message.
 * @param {object} dependencies
 * @param {string} dependencies.userId
 * @param {import('@podmoga/mobile/core/storage/createUserStorage.js').UserStorage} dependencies.storage
 * @param {(entry: QueueEntry) => Promise<void>} dependencies.sendMessage Idempotent by `clientId`.
 * @param {() => string} dependencies.createId
 * @returns {ChatQueue}
 */
export function createChatQueue({ userId, storage, sendMessage, createId }) {
  const store = createQueueStore(storage, userId);
  const listeners = new Set();
  let entries = [];
  let isLoaded = false;
  let isPaused = true;
  let isSending = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer = null;
  let lastUpdate = Promise.resolve();

  function publishEntries(nextEntries) {
    entries = normalizeEntries(nextEntries);
    listeners.forEach((listener) => listener());
  }

  function getOtherEntries(clientId) {
    return entries.filter((entry) => entry.clientId !== clientId);
  }

  /** Runs updates one at a time, after the stored entries are loaded. */
  function runUpdate(update) {
    const result = lastUpdate.then(async () => {
      if (!isLoaded) publishEntries(await store.loadEntries());
      isLoaded = true;
      return update();
    });
    // The caller receives the failure through `result`; later updates must still run.
    lastUpdate = result.catch(() => {});
    return result;
  }

  async function saveEntry(entry) {
    await (entry.status === SENT ? store.deleteEntry(entry.clientId) : store.saveEntry(entry));
    publishEntries([...getOtherEntries(entry.clientId), entry]);
  }

  async function appendEntry(fields) {
    const sequence = (entries[entries.length - 1]?.sequence ?? 0) + 1;
    await saveEntry({ ...fields, sequence, updatedAt: Date.now(), status: PENDING });
    sendPendingEntries();
  }

  function findEntry(status, clientId) {
    return entries.find(
      (entry) => entry.status === status && (!clientId || entry.clientId === clientId),
    );
  }

  async function attemptDelivery(entry) {
    try {
      await sendMessage(entry);
      return { ...entry, status: SENT, updatedAt: Date.now() };
    } catch (error) {
      if (canSendLater(error)) throw error;
      return { ...entry, status: FAILED };
    }
  }

  function cancelRetry() {
    clearTimeout(retryTimer);
    retryTimer = null;
  }

  function scheduleRetry(retryAt = 0) {
    const delayMs = Math.max(retryDelayMs, retryAt - Date.now());
    retryTimer = setTimeout(() => {
      cancelRetry();
      sendPendingEntries();
    }, delayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function sendPendingEntries() {
    if (isSending || retryTimer !== null) return;
    isSending = true;
    try {
      await runUpdate(() => {});
      while (!isPaused && findEntry(PENDING)) {
        const settledEntry = await attemptDelivery(findEntry(PENDING));
        await runUpdate(() => saveEntry(settledEntry));
        retryDelayMs = INITIAL_RETRY_DELAY_MS;
      }
    } catch (error) {
      // The request or the storage failed. The entry is still pending, and resending it is safe.
      if (!isPaused) scheduleRetry(error.params?.retryAt);
    } finally {
      isSending = false;
    }
  }

  sendPendingEntries();

  return {
    resume() {
      isPaused = false;
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      cancelRetry();
      sendPendingEntries();
    },
    pause() {
      isPaused = true;
      cancelRetry();
    },
    enqueueMessage: ({ conversationId, text }) =>
      runUpdate(async () => {
        const clientId = createId();
        const validText = messageTextSchema.validateSync(text);
        await appendEntry({ clientId, conversationId, senderId: userId, text: validText });
        return clientId;
      }),
    retryMessage: (clientId) =>
      runUpdate(async () => {
        const entry = findEntry(FAILED, clientId);
        if (entry) await appendEntry(entry);
      }),
    deleteMessage: (clientId) =>
      runUpdate(async () => {
        if (!findEntry(FAILED, clientId)) return;
        await store.deleteEntry(clientId);
        publishEntries(getOtherEntries(clientId));
      }),
    getEntries: () => entries,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
