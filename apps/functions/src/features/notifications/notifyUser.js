import {
  COLLECTION,
  DAY_MS,
  NOTIFICATION_KIND,
  NOTIFICATION_SETTING_BY_KIND,
} from '@podmoga/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { isContactAllowed } from '@podmoga/functions/core/contactPermission.js';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { sendPush } from './sendPush.js';

const NOTIFICATION_RETENTION_MS = 60 * DAY_MS;
// Longer than the 24 hours for which a failed trigger is retried.
const RECEIPT_RETENTION_MS = 2 * DAY_MS;

// A worker can reply to any review, and nobody should travel to a cancelled interview.
const KINDS_EXEMPT_FROM_BLOCKING = [
  NOTIFICATION_KIND.REVIEW_CREATED,
  NOTIFICATION_KIND.INVITATION_STATUS_CHANGED,
];

/** Rejects with `ALREADY_EXISTS` for a repeated `id`. */
function storeNotification(userReference, { id, ...fields }, nowMs) {
  if (fields.kind === NOTIFICATION_KIND.MESSAGE) {
    const receipt = { deleteAt: new Date(nowMs + RECEIPT_RETENTION_MS) };
    return userReference.collection(COLLECTION.PUSH_RECEIPTS).doc(id).create(receipt);
  }
  return userReference
    .collection(COLLECTION.NOTIFICATIONS)
    .doc(id)
    .create({
      ...fields,
      read: false,
      createdAt: new Date(nowMs),
      deleteAt: new Date(nowMs + NOTIFICATION_RETENTION_MS),
    });
}

/**
 * Notifies a user once per `id`: in the app's list, and by push where their settings allow it.
 * It skips the event of an actor who may not contact the user, since `params` carry their text.
 * A failure is logged and never fails the calling action.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {object} notification
 * @param {string} notification.id Derived from the event, so that a replay is ignored.
 * @param {string} notification.userId The recipient.
 * @param {string} notification.kind A `NOTIFICATION_KIND` value.
 * @param {string | null} [notification.actorId] The user who caused the event.
 * @param {object} [notification.params]
 * @param {import('@podmoga/domain').NotificationTarget} notification.target
 * @returns {Promise<void>}
 */
export async function notifyUser(
  context,
  { id, userId, kind, actorId = null, params = {}, target },
) {
  const notification = { id, kind, actorId, params, target };
  try {
    const needsPermission = actorId && !KINDS_EXEMPT_FROM_BLOCKING.includes(kind);
    if (needsPermission && !(await isContactAllowed(context, actorId, userId))) return;

    const userReference = context.db.collection(COLLECTION.USERS).doc(userId);
    const user = await readDocument(userReference);
    if (!user || user.deleting || user.blocked) return;

    await storeNotification(userReference, notification, context.clock.now());
    if (user.notificationSettings[NOTIFICATION_SETTING_BY_KIND[kind]]) {
      await sendPush(context, user, notification);
    }
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) {
      logger.error('notifyUser failed', { kind }, error);
    }
  }
}
