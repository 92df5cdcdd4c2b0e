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
