import {
  COLLECTION,
  UNREAD_COUNT_MAX,
  getMessagePreview,
  getOtherParticipantId,
} from '@podmoga/domain';
import { updateDerivedFields } from '@podmoga/functions/core/documents.js';
import {
  createUnreadQuery,
  getConversationReference,
  getMessageCollection,
} from './conversationDocuments.js';

async function readExistingUserIds(db, userIds) {
  const users = await db.getAll(...userIds.map((id) => db.collection(COLLECTION.USERS).doc(id)));
  return users.filter((user) => user.exists && !user.get('deleting')).map((user) => user.id);
}

async function readLastMessage(db, conversationId) {
  const query = getMessageCollection(db, conversationId).orderBy('sentAt', 'desc').limit(1);
  return (await query.get()).docs[0]?.data() ?? null;
}

async function countUnreadMessages(db, conversation, readerId) {
  const senderId = getOtherParticipantId(conversation, readerId);
  const query = createUnreadQuery(db, { conversationId: conversation.id, senderId });
  return (await query.limit(UNREAD_COUNT_MAX).count().get()).data().count;
}

function summarizeMessage({ senderId, kind, text, hidden }, userIds) {
  const isTextVisible = !hidden && userIds.includes(senderId);
  return { senderId, kind, text: isTextVisible ? getMessagePreview(text) : '' };
}

async function computeSummary(db, conversation) {
  const [userIds, message] = await Promise.all([
    readExistingUserIds(db, conversation.participantIds),
    readLastMessage(db, conversation.id),
  ]);
  const unreadCounts = Object.fromEntries(
    await Promise.all(
      userIds.map(async (id) => [id, await countUnreadMessages(db, conversation, id)]),
    ),
  );
  return {
    lastMessage: message && summarizeMessage(message, userIds),
    lastMessageAt: message?.sentAt ?? null,
    updatedAt: message?.sentAt ?? conversation.createdAt,
    visibleTo: userIds.filter((id) => message !== null || id === conversation.employerId),
    unreadCounts,
    unreadBy: userIds.filter((id) => unreadCounts[id] > 0),
  };
}

/**
 * Recomputes the inbox fields of a conversation from its messages and its participants' accounts.
 * A deleted participant is left out, as is the text of a hidden message or a deleted sender.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {string} conversationId
 * @returns {Promise<object | null>} The conversation, or `null` when it does not exist.
 */
export function refreshConversationSummary({ db }, conversationId) {
  const reference = getConversationReference(db, conversationId);
  return updateDerivedFields(reference, (conversation) => computeSummary(db, conversation));
}
