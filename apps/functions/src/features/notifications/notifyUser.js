import { COLLECTION, DAY_MS, NOTIFICATION_KIND } from '@podmoga/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

const RETENTION_MS = 60 * DAY_MS;

/**
 * Notifies a user once per `id`. A failure is logged and never fails the calling action.
 * @param {import('../../createFunctions.js').Context} context
 * @param {object} notification
 * @param {string} notification.id Derived from the event, so that a replay is ignored.
 * @param {string} notification.userId The recipient.
 * @param {string} notification.kind A `NOTIFICATION_KIND` value.
 * @param {string | null} [notification.actorId] The user who caused the event.
 * @param {object} [notification.params]
 * @param {{role: string | null, screen: string, params?: object}} notification.target
 * @returns {Promise<void>}
 */
export async function notifyUser(
  { db, clock },
  { id, userId, kind, actorId = null, params = {}, target },
) {
  if (kind === NOTIFICATION_KIND.MESSAGE) return;
  const nowMs = clock.now();
  try {
    await db.doc(`${COLLECTION.USERS}/${userId}/${COLLECTION.NOTIFICATIONS}/${id}`).create({
      kind,
      actorId,
      params,
      target,
      read: false,
      createdAt: new Date(nowMs),
      deleteAt: new Date(nowMs + RETENTION_MS),
    });
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) logger.error('notifyUser failed', error);
  }
}
