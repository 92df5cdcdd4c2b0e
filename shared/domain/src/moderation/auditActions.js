/**
 * @typedef {object} AuditEntry
 * @property {string} id
 * @property {string} action An `AUDIT_ACTION` value.
 * @property {string | null} moderatorId `null` for automatic hiding and the operator's script.
 * @property {string} targetUserId
 * @property {string} targetPath
 * @property {string | null} caseId
 * @property {string | null} reason A `REJECTION_REASON` value.
 * @property {number} createdAt
 */

/** Actions in `auditLog`. */
export const AUDIT_ACTION = {
  APPROVE_VERIFICATION: 'approve_verification',
  REJECT_VERIFICATION: 'reject_verification',
  AUTO_HIDE_CONTENT: 'auto_hide_content',
  HIDE_CONTENT: 'hide_content',
  RESTORE_CONTENT: 'restore_content',
  BLOCK_USER: 'block_user',
  UNBLOCK_USER: 'unblock_user',
  GRANT_MODERATOR: 'grant_moderator',
  REVOKE_MODERATOR: 'revoke_moderator',
};
