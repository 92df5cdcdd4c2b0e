import {
  AUDIT_ACTION,
  COLLECTION,
  decideVerificationSchema,
  DomainError,
  ERROR_CODE,
  NOTIFICATION_KIND,
  ROLE,
  VERIFICATION_LIMITS,
  VERIFICATION_ROLE,
  VERIFICATION_STATUS,
} from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { writeAuditEntry } from '../moderation/writeAuditEntry.js';
import { notifyUser } from '../notifications/notifyUser.js';

const AUDIT_ACTION_BY_STATUS = {
  [VERIFICATION_STATUS.VERIFIED]: AUDIT_ACTION.APPROVE_VERIFICATION,
  [VERIFICATION_STATUS.REJECTED]: AUDIT_ACTION.REJECT_VERIFICATION,
};

function assertDecidable(verification, { submissionId, moderatorId }) {
  if (!verification) throw new DomainError(ERROR_CODE.NOT_FOUND);
  if (verification.userId === moderatorId) throw new DomainError(ERROR_CODE.OWN_CASE);
  if (verification.status !== VERIFICATION_STATUS.PENDING) {
    throw new DomainError(ERROR_CODE.ALREADY_DECIDED);
  }
  if (verification.submissionId !== submissionId) {
    throw new DomainError(ERROR_CODE.INVALID_TRANSITION);
  }
}

/** Approves or rejects one submission, and starts the retention period of its images. */
export const decideVerification = defineCallable({
  schema: decideVerificationSchema,
  role: ROLE.MODERATOR,
  async handler(context, { input, user: { id: moderatorId } }) {
    const { db, clock } = context;
    const { verificationId, submissionId, status, reason = null } = input;
    const reference = db.collection(COLLECTION.VERIFICATIONS).doc(verificationId);

    const { userId, kind } = await db.runTransaction(async (transaction) => {
      const verification = await readDocument(reference, transaction);
      assertDecidable(verification, { submissionId, moderatorId });

      const nowMs = clock.now();
      const deleteAt = new Date(nowMs + VERIFICATION_LIMITS.IMAGE_RETENTION_MS);
      for (const imageId of verification.docImageUrls) {
        transaction.update(db.collection(COLLECTION.IMAGES).doc(imageId), { deleteAt });
      }
      transaction.update(reference, { status, reason, decidedAt: new Date(nowMs) });
      writeAuditEntry(context, transaction, {
        action: AUDIT_ACTION_BY_STATUS[status],
        moderatorId,
        targetUserId: verification.userId,
        targetPath: reference.path,
        reason,
      });
      return verification;
    });

    await notifyUser(context, {
      id: `verification_${submissionId}`,
      userId,
      kind: NOTIFICATION_KIND.VERIFICATION_DECIDED,
      params: { status },
      target: { role: VERIFICATION_ROLE[kind], screen: 'Verification' },
    });
  },
});
