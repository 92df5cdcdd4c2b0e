import { COLLECTION } from '@podmoga/domain';
import { readDocumentsByIds, readPage } from '@podmoga/mobile/core/firebase/index.js';
import { collection, orderBy, query, where } from 'firebase/firestore';

/**
 * An audit entry with the current names of its accounts; a deleted account has `null`.
 * @typedef {import('@podmoga/domain').AuditEntry & {targetName: string | null,
 *   moderatorName: string | null}} NamedAuditEntry
 */

/** `publicUsers` holds no name of a blocked account, so the names come from `users`. */
async function readNamesById(firestore, userIds) {
  const users = await readDocumentsByIds(collection(firestore, COLLECTION.USERS), userIds);
  return new Map(users.map((user) => [user.id, user.deleting ? null : user.displayName]));
}

/**
 * @param {object} firebase
 * @param {string | null} targetUserId The account that the entries concern; `null` lists all.
 * @param {object | null} [cursor]
 * @returns {Promise<{items: NamedAuditEntry[], nextCursor: object | null}>} Newest first.
 */
export async function readAuditPage({ firestore }, targetUserId, cursor) {
  const filters = targetUserId ? [where('targetUserId', '==', targetUserId)] : [];
  const { items, nextCursor } = await readPage(
    query(collection(firestore, COLLECTION.AUDIT_LOG), ...filters, orderBy('createdAt', 'desc')),
    { cursor },
  );
  const userIds = items.flatMap((entry) => [entry.targetUserId, entry.moderatorId]);
  const namesById = await readNamesById(firestore, userIds.filter(Boolean));
  return {
    items: items.map((entry) => ({
      ...entry,
      targetName: namesById.get(entry.targetUserId) ?? null,
      moderatorName: namesById.get(entry.moderatorId) ?? null,
    })),
    nextCursor,
  };
}
