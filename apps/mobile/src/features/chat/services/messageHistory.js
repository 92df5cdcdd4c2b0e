/**
 * Consecutive messages of a thread, newest first.
 * @typedef {object} MessageHistory
 * @property {import('@podmoga/domain').Message[]} messages
 * @property {boolean} hasOlder
 */

function joinPages(newerMessages, olderMessages) {
  const newerIds = new Set(newerMessages.map(({ id }) => id));
  return [...newerMessages, ...olderMessages.filter(({ id }) => !newerIds.has(id))];
}

/**
 * Applies a new snapshot of the live page and keeps the messages that have slid out of it. When
 * the page no longer overlaps `history`, messages may be missing between them, so it starts over.
 * @param {MessageHistory | undefined} history
 * @param {MessageHistory} latestPage
 * @returns {MessageHistory}
 */
export function mergeLatestPage(history, latestPage) {
  if (!history || !latestPage.hasOlder) return latestPage;
  const oldestId = latestPage.messages[latestPage.messages.length - 1].id;
  const overlapIndex = history.messages.findIndex(({ id }) => id === oldestId);
  if (overlapIndex === -1) return latestPage;
  return {
    messages: joinPages(latestPage.messages, history.messages.slice(overlapIndex + 1)),
    hasOlder: history.hasOlder,
  };
}

/**
 * @param {MessageHistory} history
 * @returns {string} The id of the message before which the next page is read.
 */
export function getOldestMessageId({ messages }) {
  return messages[messages.length - 1].id;
}

/**
 * Appends the page read before `beforeId`, unless `history` has started over in the meantime.
 * @param {MessageHistory} history
 * @param {MessageHistory} olderPage
 * @param {string} beforeId
 * @returns {MessageHistory}
 */
export function appendOlderPage(history, olderPage, beforeId) {
  if (getOldestMessageId(history) !== beforeId) return history;
  return {
    messages: joinPages(history.messages, olderPage.messages),
    hasOlder: olderPage.hasOlder,
  };
}
