import { COLLECTION, getResponseId } from '@podmoga/domain';
import {
  callFunction,
  readDocument,
  subscribeToDocument,
  subscribeToFirstMatch,
  subscribeToQuery,
} from '@podmoga/mobile/core/firebase/index.js';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */
/** @typedef {import('@podmoga/domain').Conversation} Conversation */

/** The tab badge shows "9+" from here on, so more documents would change nothing. */
const UNREAD_CONVERSATION_LIMIT = 10;

/**
 * Listens to the most recently active conversations of a user.
 * @param {FirebaseClient} firebase
 * @param {{userId: string, itemLimit: number}} request
 * @param {(conversations: Conversation[]) => void} onData
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToConversations({ firestore }, { userId, itemLimit }, onData, onError) {
  const inboxQuery = query(
    collection(firestore, COLLECTION.CONVERSATIONS),
    where('visibleTo', 'array-contains', userId),
    orderBy('updatedAt', 'desc'),
    limit(itemLimit),
  );
  return subscribeToQuery(inboxQuery, onData, onError);
}

/**
 * Listens to the number of conversations with unread messages, up to 10.
 * @param {FirebaseClient} firebase
 * @param {string} userId
 * @param {(count: number) => void} onData
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToUnreadConversationCount({ firestore }, userId, onData, onError) {
  const unreadQuery = query(
    collection(firestore, COLLECTION.CONVERSATIONS),
    where('unreadBy', 'array-contains', userId),
    limit(UNREAD_CONVERSATION_LIMIT),
  );
  return subscribeToQuery(unreadQuery, ({ length }) => onData(length), onError);
}

/**
 * @param {FirebaseClient} firebase
 * @param {string} conversationId
 * @param {(conversation: Conversation | null) => void} onData
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToConversation({ firestore }, conversationId, onData, onError) {
  const reference = doc(firestore, COLLECTION.CONVERSATIONS, conversationId);
  return subscribeToDocument(reference, onData, onError);
}

/**
 * @param {FirebaseClient} firebase
 * @param {{vacancyId: string, workerId: string}} ids
 * @returns {Promise<string>} The worker's cover message to the vacancy; empty without a response.
 */
export async function readCoverMessage({ firestore }, ids) {
  const response = await readDocument(doc(firestore, COLLECTION.RESPONSES, getResponseId(ids)));
  return response?.message ?? '';
}

/**
 * @param {FirebaseClient} firebase
 * @param {{workerId: string, vacancyId?: string}} request
 * @returns {Promise<{conversationId: string}>}
 */
export function startConversation(firebase, request) {
  return callFunction(firebase, 'startConversation', request);
}

/**
 * @param {FirebaseClient} firebase
 * @param {string} conversationId
 * @returns {Promise<void>}
 */
export function markConversationRead(firebase, conversationId) {
  return callFunction(firebase, 'markConversationRead', { conversationId });
}

/**
 * @param {FirebaseClient} firebase
 * @param {string} userId
 * @returns {Promise<{phone: string}>}
 */
export function getContactPhone(firebase, userId) {
  return callFunction(firebase, 'getContactPhone', { userId });
}

/**
 * Listens to a conversation that may not exist yet.
 * @param {FirebaseClient} firebase
 * @param {{employerId: string, workerId: string}} parties
 * @param {(conversation: Conversation | null) => void} onData
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToConversationBetween(
  { firestore },
  { employerId, workerId },
  onData,
  onError,
) {
  const conversationQuery = query(
    collection(firestore, COLLECTION.CONVERSATIONS),
    where('employerId', '==', employerId),
    where('workerId', '==', workerId),
  );
  return subscribeToFirstMatch(conversationQuery, onData, onError);
}
