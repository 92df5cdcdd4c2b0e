import {
  AUDIT_ACTION,
  COLLECTION,
  DomainError,
  ERROR_CODE,
  HIDDEN_REASON,
  REPORT_LIMITS,
  REPORT_STATUS,
  shouldAutoHide,
} from '@podmoga/domain';
import { isAccountActive } from '@podmoga/functions/core/contactPermission.js';
import { checkRateLimit } from '@podmoga/functions/core/rateLimits.js';
import { changeVisibility } from './changeVisibility.js';
import { readReportedContent } from './readReportedContent.js';
import { calculateHash, getCaseId, getTargetPath } from './reportTargets.js';
import { writeAuditEntry } from './writeAuditEntry.js';

const EXCERPT_LENGTH = 140;

function buildExcerpt({ title, text }) {
  return [...(title || text)].slice(0, EXCERPT_LENGTH).join('');
}

/** The queue fields of a case that starts without reports. */
function buildOpenedCase(storedCase, openedAt) {
  return {
    status: REPORT_STATUS.OPEN,
    hiddenReason: storedCase?.hiddenReason ?? null,
    version: (storedCase?.version ?? 0) + 1,
    reporterIds: [],
    reasons: [],
    decision: null,
    openedAt,
    decidedAt: null,
  };
}

function addReportToCase(storedCase, report, { conversationId = null, canHide }) {
  const { targetType, targetId, targetOwnerId, subjectId, snapshot, snapshotHash } = report;
  const isOpen = storedCase?.status === REPORT_STATUS.OPEN;
  const openCase = isOpen ? storedCase : buildOpenedCase(storedCase, report.createdAt);
  const isContentUnchanged = storedCase?.snapshotHash === snapshotHash;
  return {
    ...openCase,
    targetType,
    targetId,
    conversationId,
    targetOwnerId,
    subjectId,
    canHide,
    snapshotHash,
    excerpt: buildExcerpt(snapshot),
    reporterIds: [...openCase.reporterIds, report.reporterId],
    dismissedReporterIds: isContentUnchanged ? storedCase.dismissedReporterIds : [],
    reasons: [...new Set([...openCase.reasons, report.reason])],
  };
}

/** Counts only active accounts: one person could otherwise report, delete and register again. */
async function hasEnoughReporters(db, transaction, openCase) {
  if (!shouldAutoHide(openCase)) return false;
  const reporters = await transaction.getAll(
    ...openCase.reporterIds.map((userId) => db.collection(COLLECTION.USERS).doc(userId)),
  );
  const reporterIds = reporters.filter(isAccountActive).map(({ id }) => id);
  return shouldAutoHide({ ...openCase, reporterIds });
}

async function autoHideContent(context, transaction, moderationCase, content) {
  const targetPath = getTargetPath(moderationCase);
  const changes = { [HIDDEN_REASON.REPORTS]: true };
  await changeVisibility(context.db, transaction, { target: moderationCase, content, changes });
  writeAuditEntry(context, transaction, {
    action: AUDIT_ACTION.AUTO_HIDE_CONTENT,
    moderatorId: null,
    targetUserId: moderationCase.targetOwnerId,
    targetPath,
    caseId: getCaseId(moderationCase),
  });
}

async function writeReport(context, transaction, { reason, comment, ...target }, reporterId) {
  const { db, clock } = context;
  const caseReference = db.collection(COLLECTION.MODERATION_CASES).doc(getCaseId(target));
  const storedCase = (await transaction.get(caseReference)).data();
  if (storedCase?.status === REPORT_STATUS.OPEN && storedCase.reporterIds.includes(reporterId)) {
    throw new DomainError(ERROR_CODE.ALREADY_REPORTED);
  }
  const { content, ...contentFields } = await readReportedContent(
    db,
    transaction,
    target,
    reporterId,
  );
  const recordUse = await checkRateLimit(context, transaction, {
    action: 'createReport',
    subjectId: reporterId,
    limit: REPORT_LIMITS.REPORT_MAX_COUNT,
    windowMs: REPORT_LIMITS.REPORT_WINDOW_MS,
  });

  const report = {
    ...contentFields,
    caseId: caseReference.id,
    reporterId,
    targetType: target.targetType,
    targetId: target.targetId,
    reason,
    comment,
    snapshotHash: calculateHash(contentFields.snapshot),
    status: REPORT_STATUS.OPEN,
    createdAt: new Date(clock.now()),
  };
  const openCase = addReportToCase(storedCase, report, { ...target, canHide: content !== null });
  const shouldHide = await hasEnoughReporters(db, transaction, openCase);

  recordUse();
  transaction.create(db.collection(COLLECTION.REPORTS).doc(), report);
  transaction.set(caseReference, {
    ...openCase,
    ...(shouldHide && { hiddenReason: HIDDEN_REASON.REPORTS }),
  });
  if (!shouldHide) return null;
  await autoHideContent(context, transaction, openCase, content);
  return openCase;
}

/**
 * Stores a report with a snapshot of its target. Every report of a target writes the same case in
 * a transaction, so exactly the third reporter hides it.
 * @param {Pick<import('@podmoga/functions/createFunctions.js').Context, 'db' | 'clock'>} context
 * @param {object} input Valid for `createReportSchema`.
 * @param {string} reporterId
 * @returns {Promise<object | null>} The case when this report hid its target, otherwise `null`.
 */
export function storeReport(context, input, reporterId) {
  return context.db.runTransaction((transaction) =>
    writeReport(context, transaction, input, reporterId),
  );
}
