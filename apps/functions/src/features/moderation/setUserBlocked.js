import { AUDIT_ACTION, ROLE, setUserBlockedSchema } from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { applyUserBlock } from './applyUserBlock.js';
import { readTargetUser } from './readTargetUser.js';
import { writeAuditEntry } from './writeAuditEntry.js';

/** Blocks or unblocks an account. Rules and callables refuse it as soon as `blocked` is stored. */
export const setUserBlocked = defineCallable({
  schema: setUserBlockedSchema,
  role: ROLE.MODERATOR,
  async handler(context, { input: { userId, blocked }, user: { id: moderatorId } }) {
    await context.db.runTransaction(async (transaction) => {
      const user = await readTargetUser(context.db, { userId, moderatorId }, transaction);
      if (user.get('blocked') === blocked) return;
      transaction.update(user.ref, { blocked });
      writeAuditEntry(context, transaction, {
        action: blocked ? AUDIT_ACTION.BLOCK_USER : AUDIT_ACTION.UNBLOCK_USER,
        moderatorId,
        targetUserId: userId,
        targetPath: user.ref.path,
      });
    });
    await applyUserBlock(context, userId);
  },
});
