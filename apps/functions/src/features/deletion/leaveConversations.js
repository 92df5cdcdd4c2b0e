import { COLLECTION, INVITATION_STATUS, MESSAGE_KIND } from '@podmoga/domain';
import { forEachPage } from '@podmoga/functions/core/documents.js';
import { getMessageCollection } from '../chat/conversationDocuments.js';
import { refreshConversationSummary } from '../chat/refreshConversationSummary.js';
import { deleteMatches, updateMatches } from './batchWrites.js';

function cancelPendingInvitations({ clock }, invitations) {
  const pendingInvitations = invitations.where('inviteStatus', '==', INVITATION_STATUS.PENDING);
  return forEachPage(pendingInvitations, (page) =>
    Promise.all(
      page
        .filter((invitation) => invitation.get('inviteAt').toMillis() > clock.now())
        .map(({ ref }) => ref.update({ inviteStatus: INVITATION_STATUS.CANCELLED })),
    ),
  );
}

async function leaveConversation(context, reference, userId) {
  const conversation = await refreshConversationSummary(context, reference.id);
  if (!conversation) return;
  const messages = getMessageCollection(context.db, conversation.id);

  if (conversation.visibleTo.length === 0) {
    // Messages go first: after an interruption they are found only through the conversation.
    await deleteMatches(messages);
    await reference.delete();
    return;
  }

  const invitations = messages.where('kind', '==', MESSAGE_KIND.INVITATION);
  await cancelPendingInvitations(context, invitations);
  if (conversation.employerId === userId) {
    // The place of an interview is often the employer's home address.
    await updateMatches(invitations, { invitePlace: '' });
    await reference.update({ vacancyId: null, vacancyTitle: null });
  }
}

/**
 * Takes a deleted user out of their conversations, and deletes those that nobody else can see.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {string} userId
 * @returns {Promise<void>}
 */
export function leaveConversations(context, userId) {
  const query = context.db
    .collection(COLLECTION.CONVERSATIONS)
    .where('participantIds', 'array-contains', userId)
    .select();
  return forEachPage(query, (page) =>
    Promise.all(page.map(({ ref }) => leaveConversation(context, ref, userId))),
  );
}
