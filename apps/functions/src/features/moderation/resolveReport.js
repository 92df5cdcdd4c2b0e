import {
  AUDIT_ACTION,
  COLLECTION,
  DomainError,
  ERROR_CODE,
  HIDDEN_REASON,
  isPartyToCase,
  REPORT_DECISION,
  REPORT_STATUS,
  resolveReportSchema,
  ROLE,
} from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { changeVisibility } from './changeVisibility.js';
import { getTargetPath, notifyContentHidden } from './reportTargets.js';
import { writeAuditEntry } from './writeAuditEntry.js';

function assertDecidable(moderationCase, { version, decision }, moderatorId) {
  if (!moderationCase) throw new DomainError(ERROR_CODE.NOT_FOUND);
  if (isPartyToCase(moderationCase, moderatorId)) throw new DomainError(ERROR_CODE.OWN_CASE);
  if (moderationCase.version !== version || moderationCase.decision === decision) {
    throw new DomainError(ERROR_CODE.ALREADY_DECIDED);
  }
  if (decision === REPORT_DECISION.HIDE && !moderationCase.canHide) {
    throw new DomainError(ERROR_CODE.INVALID_TRANSITION);
  }
}

function buildDecisionFields({ version, reporterIds, dismissedReporterIds }, decision, nowMs) {
  const shouldHide = decision === REPORT_DECISION.HIDE;
  return {
    status: REPORT_STATUS.RESOLVED,
    decision,
    decidedAt: new Date(nowMs),
    version: version + 1,
    hiddenReason: shouldHide ? HIDDEN_REASON.MODERATOR : null,
    dismissedReporterIds: shouldHide ? [] : [...new Set([...dismissedReporterIds, ...reporterIds])],
  };
}

/** Resolves with the case when the decision hid its target, and otherwise with `null`. */
async function storeDecision(context, transaction, input, moderatorId) {
  const { db, clock } = context;
  const caseReference = db.collection(COLLECTION.MODERATION_CASES).doc(input.caseId);
  const moderationCase = await readDocument(caseReference, transaction);
  assertDecidable(moderationCase, input, moderatorId);
  const content = await transaction.get(db.doc(getTargetPath(moderationCase)));
  const openReports = await transaction.get(
    db
      .collection(COLLECTION.REPORTS)
      .where('caseId', '==', input.caseId)
      .where('status', '==', REPORT_STATUS.OPEN)
      .select(),
  );

  const shouldHide = input.decision === REPORT_DECISION.HIDE;
  if (content.exists) {
    const changes = { [HIDDEN_REASON.REPORTS]: false, [HIDDEN_REASON.MODERATOR]: shouldHide };
    await changeVisibility(db, transaction, {
      target: moderationCase,
      content: content.data(),
      changes,
    });
  }
  const decisionFields = buildDecisionFields(moderationCase, input.decision, clock.now());
  transaction.update(caseReference, decisionFields);
  openReports.forEach(({ ref }) => transaction.update(ref, { status: REPORT_STATUS.RESOLVED }));
  writeAuditEntry(context, transaction, {
    action: shouldHide ? AUDIT_ACTION.HIDE_CONTENT : AUDIT_ACTION.RESTORE_CONTENT,
    moderatorId,
    targetUserId: moderationCase.targetOwnerId,
    targetPath: content.ref.path,
    caseId: input.caseId,
  });
  return shouldHide && content.exists ? { ...moderationCase, ...decisionFields } : null;
}

/** Resolves every open report of a case by hiding or restoring its target, or reverses a decision. */
export const resolveReport = defineCallable({
  schema: resolveReportSchema,
  role: ROLE.MODERATOR,
  async handler(context, { input, user }) {
    const hiddenCase = await context.db.runTransaction((transaction) =>
      storeDecision(context, transaction, input, user.id),
    );
    if (hiddenCase) await notifyContentHidden(context, hiddenCase);
  },
});
