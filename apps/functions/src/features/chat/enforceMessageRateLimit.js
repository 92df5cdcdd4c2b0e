import { COLLECTION, MESSAGE_RATE_LIMIT } from '@podmoga/domain';
import { isAccountActive } from '@podmoga/functions/core/contactPermission.js';

const { limit, windowMs } = MESSAGE_RATE_LIMIT;

async function countRecentMessages(db, { senderId, sentAt }) {
  const query = db
    .collectionGroup(COLLECTION.MESSAGES)
    .where('senderId', '==', senderId)
    .where('sentAt', '>', new Date(sentAt.toMillis() - windowMs))
    .where('sentAt', '<=', sentAt);
  return (await query.limit(limit).count().get()).data().count;
}

/**
 * Sets the sender's `messagesPausedUntil`, which the rules enforce, when `message` reaches
 * `MESSAGE_RATE_LIMIT`. The time depends only on `sentAt` and never moves back, so a repeated or
 * late event changes nothing.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {{senderId: string, sentAt: FirebaseFirestore.Timestamp}} message
 * @returns {Promise<void>}
 */
export async function enforceMessageRateLimit({ db }, message) {
  if ((await countRecentMessages(db, message)) < limit) return;

  const pausedUntilMs = message.sentAt.toMillis() + windowMs;
  await db.runTransaction(async (transaction) => {
    const sender = await transaction.get(db.collection(COLLECTION.USERS).doc(message.senderId));
    const storedUntilMs = sender.get('messagesPausedUntil')?.toMillis() ?? 0;
    if (isAccountActive(sender) && storedUntilMs < pausedUntilMs) {
      transaction.update(sender.ref, { messagesPausedUntil: new Date(pausedUntilMs) });
    }
  });
}
