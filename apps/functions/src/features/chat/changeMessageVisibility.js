import { COLLECTION, MESSAGE_KIND, buildHiddenFields } from '@podmoga/domain';
import { getInterviewReference } from './conversationDocuments.js';

/** It is stored under the sender, so that it is erased with their account. */
function getHiddenTextReference(db, { conversationId, messageId, senderId }) {
  return db
    .collection(COLLECTION.USERS)
    .doc(senderId)
    .collection(COLLECTION.HIDDEN_MESSAGES)
    .doc(`${conversationId}_${messageId}`);
}

/**
 * Hides or restores a message. Both participants can read its document, so while it is hidden its
 * text, or an invitation's place, is kept in a server-only document. It reads, so it must precede
 * the transaction's other writes.
 * @param {FirebaseFirestore.Firestore} db
 * @param {FirebaseFirestore.Transaction} transaction
 * @param {object} change
 * @param {FirebaseFirestore.DocumentReference} change.reference
 * @param {object} change.content The message at `reference`.
 * @param {Record<string, boolean>} change.changes Whether each given `HIDDEN_REASON` applies.
 * @returns {Promise<void>}
 */
export async function changeMessageVisibility(db, transaction, { reference, content, changes }) {
  const ids = { conversationId: reference.parent.parent.id, messageId: reference.id };
  const [hiddenText, interview] = await transaction.getAll(
    getHiddenTextReference(db, { ...ids, senderId: content.senderId }),
    getInterviewReference(db, ids),
  );
  const textField = content.kind === MESSAGE_KIND.INVITATION ? 'invitePlace' : 'text';
  const text = hiddenText.get('text') ?? content[textField];
  const hiddenFields = buildHiddenFields(content.hiddenReasons, changes);
  const visibleText = hiddenFields.hidden ? '' : text;

  if (hiddenFields.hidden) transaction.set(hiddenText.ref, { text });
  else transaction.delete(hiddenText.ref);
  transaction.update(reference, { ...hiddenFields, [textField]: visibleText });
  if (interview.exists) transaction.update(interview.ref, { invitePlace: visibleText });
}
