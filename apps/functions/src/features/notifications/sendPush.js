import { COLLECTION, describeNotification } from '@podmoga/domain';
import { readDocument } from '@podmoga/functions/core/documents.js';

const MAX_DEVICE_COUNT = 10;

async function readActorName(db, actorId) {
  if (!actorId) return '';
  return (await readDocument(db.collection(COLLECTION.PUBLIC_USERS).doc(actorId)))?.displayName;
}

/**
 * Pushes a notification to the user's most recently registered devices, in the user's language.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {{id: string, language: string}} user
 * @param {{kind: string, actorId: string | null, params: object, target: object}} notification
 * @returns {Promise<void>} Rejects after every device has been tried, if any send failed.
 */
export async function sendPush({ db, pushGateway }, user, notification) {
  const { docs: devices } = await db
    .collection(COLLECTION.DEVICE_TOKENS)
    .where('userId', '==', user.id)
    .orderBy('updatedAt', 'desc')
    .limit(MAX_DEVICE_COUNT)
    .get();
  if (devices.length === 0) return;

  const actorName = await readActorName(db, notification.actorId);
  const payload = {
    ...describeNotification(notification, { language: user.language, actorName }),
    data: { target: JSON.stringify({ ...notification.target, userId: user.id }) },
  };
  const results = await Promise.allSettled(
    devices.map(async (device) => {
      const { tokenRejected } = await pushGateway.send(device.get('token'), payload, {
        platform: device.get('platform'),
        channelId: device.id,
      });
      if (tokenRejected) await device.ref.delete();
    }),
  );
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}
