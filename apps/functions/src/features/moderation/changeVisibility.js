import { buildHiddenFields, COLLECTION, REPORT_TARGET_TYPE } from '@podmoga/domain';
import { changeMessageVisibility } from '../chat/changeMessageVisibility.js';
import { getTargetPath } from './reportTargets.js';

/** A reply shares its review's public document, so its text moves out while it is hidden. */
async function changeReplyVisibility(db, transaction, { reference, content: review, changes }) {
  const previousReasons = review.replyHiddenReasons ?? [];
  const wasHidden = previousReasons.length > 0;
  const { hidden, hiddenReasons } = buildHiddenFields(previousReasons, changes);
  const textReference = db.doc(
    `${COLLECTION.USERS}/${review.workerId}/${COLLECTION.HIDDEN_REPLIES}/${reference.id}`,
  );

  let { reply } = review;
  if (hidden && !wasHidden) {
    transaction.set(textReference, { text: reply });
    reply = '';
  } else if (wasHidden && !hidden) {
    reply = (await transaction.get(textReference)).get('text');
    transaction.delete(textReference);
  }
  transaction.update(reference, { reply, replyHiddenReasons: hiddenReasons });
}

/**
 * Hides or restores a reported target. Restoring a reply and any change of a message read, so they
 * must precede the transaction's other writes. A message has one possible reporter, so it is never
 * hidden automatically.
 * @param {FirebaseFirestore.Firestore} db
 * @param {FirebaseFirestore.Transaction} transaction
 * @param {object} change
 * @param {import('./reportTargets.js').Target} change.target
 * @param {object} change.content The document at `getTargetPath(target)`.
 * @param {Record<string, boolean>} change.changes Whether each given `HIDDEN_REASON` applies.
 * @returns {Promise<void>}
 */
export async function changeVisibility(db, transaction, { target, content, changes }) {
  const reference = db.doc(getTargetPath(target));
  if (target.targetType === REPORT_TARGET_TYPE.REPLY) {
    await changeReplyVisibility(db, transaction, { reference, content, changes });
  } else if (target.targetType === REPORT_TARGET_TYPE.MESSAGE) {
    await changeMessageVisibility(db, transaction, { reference, content, changes });
  } else {
    transaction.update(reference, buildHiddenFields(content.hiddenReasons, changes));
  }
}
