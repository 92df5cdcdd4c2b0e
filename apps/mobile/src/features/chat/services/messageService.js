import { COLLECTION, DomainError, ERROR_CODE, MESSAGE_KIND, MINUTE_MS } from '@podmoga/domain';
import {
  awaitWrite,
  readDocument,
  readPage,
  subscribeToQuery,
  withTimeout,
} from '@podmoga/mobile/core/firebase/index.js';
import {
  collection,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */
/** @typedef {import('./messageHistory.js').MessageHistory} MessageHistory */

/** Messages per page of a thread. */
export const MESSAGE_PAGE_SIZE = 25;

const UPCOMING_INVITATION_LIMIT = 10;

/** The rules end a pause by the server's clock, which the device's clock may be ahead of. */
const CLOCK_SKEW_TOLERANCE_MS = 5 * MINUTE_MS;

function getMessageCollection({ firestore }, conversationId) {
  return collection(firestore, COLLECTION.CONVERSATIONS, conversationId, COLLECTION.MESSAGES);
}

function toHistory(messages) {
  return { messages, hasOlder: messages.length === MESSAGE_PAGE_SIZE };
}

/**
 * Listens to the newest page of a thread.
 * @param {FirebaseClient} firebase
 * @param {string} conversationId
 * @param {(page: MessageHistory) => void} onData
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToLatestMessages(firebase, conversationId, onData, onError) {
  const latestQuery = query(
    getMessageCollection(firebase, conversationId),
    orderBy('sentAt', 'desc'),
    limit(MESSAGE_PAGE_SIZE),
  );
  return subscribeToQuery(latestQuery, (messages) => onData(toHistory(messages)), onError);
}

/**
 * Listens to the invitations whose status can still change, however far back they were sent.
 * @param {FirebaseClient} firebase
 * @param {{conversationId: string, fromMs: number}} request
 * @param {(invitations: import('@podmoga/domain').Message[]) => void} onData
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToUpcomingInvitations(
  firebase,
  { conversationId, fromMs },
  onData,
  onError,
) {
  const invitationQuery = query(
    getMessageCollection(firebase, conversationId),
    where('inviteAt', '>', new Date(fromMs)),
    limit(UPCOMING_INVITATION_LIMIT),
  );
  return subscribeToQuery(invitationQuery, onData, onError);
}

/**
 * @param {FirebaseClient} firebase
 * @param {{conversationId: string, beforeId: string}} request
 * @returns {Promise<MessageHistory>} The page that precedes the message `beforeId`.
 */
export async function readOlderMessages(firebase, { conversationId, beforeId }) {
  const messages = getMessageCollection(firebase, conversationId);
  // A snapshot is an exact cursor; an entity's `sentAt` is rounded to milliseconds.
  const cursor = await withTimeout(getDocFromServer(doc(messages, beforeId)));
  const orderedQuery = query(messages, orderBy('sentAt', 'desc'));
  const { items } = await readPage(orderedQuery, { cursor, pageSize: MESSAGE_PAGE_SIZE });
  return toHistory(items);
}

/** The rules name no cause, so the sender's account tells a rate limit from a block. */
async function readRefusalError({ firestore }, senderId) {
  const sender = await readDocument(doc(firestore, COLLECTION.USERS, senderId));
  const retryAt = sender?.messagesPausedUntil ?? 0;
  return retryAt + CLOCK_SKEW_TOLERANCE_MS > Date.now()
    ? new DomainError(ERROR_CODE.RATE_LIMITED, { retryAt })
    : new DomainError(ERROR_CODE.USER_UNAVAILABLE);
}

/**
 * Writes a text message under its `clientId`. Repeating the call never creates a second message.
 * A refusal is `RATE_LIMITED` with `retryAt`, or else `USER_UNAVAILABLE`.
 * @param {FirebaseClient} firebase
 * @param {{conversationId: string, clientId: string, senderId: string, text: string}} message
 * @returns {Promise<void>}
 */
export async function sendTextMessage(firebase, { conversationId, clientId, senderId, text }) {
  if (firebase.auth.currentUser?.uid !== senderId) {
    throw new DomainError(ERROR_CODE.UNAUTHENTICATED);
  }
  const reference = doc(getMessageCollection(firebase, conversationId), clientId);
  try {
    await awaitWrite(
      setDoc(reference, {
        senderId,
        kind: MESSAGE_KIND.TEXT,
        text,
        clientId,
        sentAt: serverTimestamp(),
        readAt: null,
        hidden: false,
        hiddenReasons: [],
      }),
    );
  } catch (error) {
    if (error.code !== ERROR_CODE.FORBIDDEN) throw error;
    // The rules allow creation only, so they also refuse a resend after a lost acknowledgement.
    const storedMessage = await readDocument(reference);
    if (storedMessage?.senderId !== senderId) throw await readRefusalError(firebase, senderId);
  }
}
