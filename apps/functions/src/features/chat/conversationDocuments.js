import { COLLECTION, DomainError, ERROR_CODE, getParticipantRole } from '@podmoga/domain';
import { readDocument } from '@podmoga/functions/core/documents.js';

/**
 * @param {FirebaseFirestore.Firestore} db
 * @param {string} conversationId
 * @returns {FirebaseFirestore.DocumentReference}
 */
export function getConversationReference(db, conversationId) {
  return db.collection(COLLECTION.CONVERSATIONS).doc(conversationId);
}

/**
 * @param {FirebaseFirestore.Firestore} db
 * @param {string} conversationId
 * @returns {FirebaseFirestore.CollectionReference}
 */
export function getMessageCollection(db, conversationId) {
  return getConversationReference(db, conversationId).collection(COLLECTION.MESSAGES);
}

/**
 * @param {FirebaseFirestore.Firestore} db
 * @param {{conversationId: string, messageId: string}} invitationIds
 * @returns {FirebaseFirestore.DocumentReference}
 */
export function getInterviewReference(db, { conversationId, messageId }) {
  return db.collection(COLLECTION.INTERVIEWS).doc(`${conversationId}_${messageId}`);
}

/**
 * @param {FirebaseFirestore.Firestore} db
 * @param {{conversationId: string, senderId: string}} filter
 * @returns {FirebaseFirestore.Query} The messages of `senderId` that the other party has not read.
 */
export function createUnreadQuery(db, { conversationId, senderId }) {
  return getMessageCollection(db, conversationId)
    .where('senderId', '==', senderId)
    .where('readAt', '==', null);
}

/**
 * Throws `NOT_FOUND` for an outsider too, so that the error does not reveal who talks to whom.
 * @param {FirebaseFirestore.Firestore} db
 * @param {{conversationId: string, userId: string}} request
 * @returns {Promise<object>}
 */
export async function readOwnConversation(db, { conversationId, userId }) {
  const conversation = await readDocument(getConversationReference(db, conversationId));
  if (!conversation?.participantIds.includes(userId)) throw new DomainError(ERROR_CODE.NOT_FOUND);
  return conversation;
}

/**
 * @param {{id: string, employerId: string}} conversation
 * @param {string} recipientId
 * @returns {{role: string, screen: string, params: object}} The notification target of the thread.
 */
export function buildThreadTarget(conversation, recipientId) {
  return {
    role: getParticipantRole(conversation, recipientId),
    screen: 'ChatThread',
    params: { conversationId: conversation.id },
  };
}
