import { AUDIT_ACTION, ROLE } from '@podmoga/domain';
import { readTargetUser } from './readTargetUser.js';
import { writeAuditEntry } from './writeAuditEntry.js';

function updateStoredRoles(context, { userId, isModerator, moderatorId }) {
  return context.db.runTransaction(async (transaction) => {
    const user = await readTargetUser(context.db, { userId, moderatorId }, transaction);
    const roles = user.get('roles');
    if (roles.includes(ROLE.MODERATOR) === isModerator) return;

    const otherRoles = roles.filter((role) => role !== ROLE.MODERATOR);
    transaction.update(user.ref, { roles: isModerator ? [...roles, ROLE.MODERATOR] : otherRoles });
    writeAuditEntry(context, transaction, {
      action: isModerator ? AUDIT_ACTION.GRANT_MODERATOR : AUDIT_ACTION.REVOKE_MODERATOR,
      moderatorId,
      targetUserId: userId,
      targetPath: user.ref.path,
    });
  });
}

/**
 * Grants or revokes the custom claim and the stored role; a moderator needs both. The stored role
 * is granted last and revoked first: the app refreshes its token when the role appears, and an
 * issued token keeps its claim for up to an hour.
 * @param {Pick<import('@podmoga/functions/createFunctions.js').Context, 'db' | 'auth' | 'clock'>} context
 * @param {{userId: string, isModerator: boolean, moderatorId: string | null}} change `moderatorId`
 *   is the caller, or `null` for the operator's script.
 * @returns {Promise<void>}
 */
export async function storeModeratorRole(context, change) {
  if (change.isModerator) {
    await readTargetUser(context.db, change);
    await context.auth.setCustomUserClaims(change.userId, { moderator: true });
    await updateStoredRoles(context, change);
  } else {
    await updateStoredRoles(context, change);
    await context.auth.setCustomUserClaims(change.userId, null);
  }
}
