import {
  COLLECTION,
  DomainError,
  ERROR_CODE,
  getConversationId,
  getResponseId,
  REPORT_TARGET_TYPE,
  VACANCY_STATUS,
} from '@podmoga/domain';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { getTargetPath } from './reportTargets.js';
import {
  buildReviewSnapshot,
  buildSnapshot,
  buildVacancySnapshot,
  joinParagraphs,
  readProfileSnapshot,
} from './snapshots.js';

async function hasConversation(readPath, reporterId, userId) {
  const conversations = await Promise.all(
    [
      getConversationId({ employerId: reporterId, workerId: userId }),
      getConversationId({ employerId: userId, workerId: reporterId }),
    ].map((id) => readPath(`${COLLECTION.CONVERSATIONS}/${id}`)),
  );
  return conversations.some((conversation) => conversation?.visibleTo.includes(reporterId));
}

/** A person is visible through a public profile, or by name to someone in a chat with them. */
async function describeProfile({ readPath, content: profile, targetId, reporterId }) {
  const user = await readPath(`${COLLECTION.USERS}/${targetId}`);
  if (!user || user.deleting || user.blocked) return null;
  const isPublic = profile?.published && !profile.hidden;
  if (!isPublic && !(await hasConversation(readPath, reporterId, targetId))) return null;
  const snapshot = await readProfileSnapshot(readPath, user, isPublic ? profile : null);
  return { ownerId: targetId, snapshot };
}

async function describeVacancy({ readPath, content: vacancy, reporterId }) {
  if (!vacancy || vacancy.hidden) return null;
  const responseId = getResponseId({ vacancyId: vacancy.id, workerId: reporterId });
  const isVisible =
    vacancy.status === VACANCY_STATUS.PUBLISHED ||
    (await readPath(`${COLLECTION.RESPONSES}/${responseId}`)) !== null;
  return isVisible
    ? { ownerId: vacancy.employerId, snapshot: buildVacancySnapshot(vacancy) }
    : null;
}

function describeReview({ content: review }) {
  if (!review || review.hidden) return null;
  const { authorId, workerId } = review;
  return { ownerId: authorId, subjectId: workerId, snapshot: buildReviewSnapshot(review) };
}

/** The author of a hidden review still sees its reply. */
function describeReply({ content: review, reporterId }) {
  if (!review?.reply || review.replyHiddenReasons?.length > 0) return null;
  const { authorId, workerId, reply, hidden } = review;
  const isVisible = !hidden || authorId === reporterId;
  const snapshot = buildSnapshot({ text: reply });
  return isVisible ? { ownerId: workerId, subjectId: authorId, snapshot } : null;
}

async function describeMessage({ readPath, content: message, conversationId, reporterId }) {
  if (!message || message.hidden) return null;
  const conversation = await readPath(`${COLLECTION.CONVERSATIONS}/${conversationId}`);
  const isVisible = conversation?.participantIds.includes(reporterId);
  const text = joinParagraphs([message.text, message.invitePlace]);
  return isVisible ? { ownerId: message.senderId, snapshot: buildSnapshot({ text }) } : null;
}

const DESCRIBE_BY_TARGET_TYPE = {
  [REPORT_TARGET_TYPE.PROFILE]: describeProfile,
  [REPORT_TARGET_TYPE.VACANCY]: describeVacancy,
  [REPORT_TARGET_TYPE.REVIEW]: describeReview,
  [REPORT_TARGET_TYPE.REPLY]: describeReply,
  [REPORT_TARGET_TYPE.MESSAGE]: describeMessage,
};

/**
 * Reads the target of a report. Throws `NOT_FOUND` when the reporter cannot see it, and `FORBIDDEN`
 * when it is their own.
 * @param {FirebaseFirestore.Firestore} db
 * @param {FirebaseFirestore.Transaction} transaction
 * @param {import('./reportTargets.js').Target} target
 * @param {string} reporterId
 * @returns {Promise<{content: object | null, targetOwnerId: string, subjectId: string | null, snapshot: object}>}
 *   `content` is `null` for a person who has no worker profile.
 */
export async function readReportedContent(db, transaction, target, reporterId) {
  const readPath = (path) => readDocument(db.doc(path), transaction);
  const content = await readPath(getTargetPath(target));
  const describeTarget = DESCRIBE_BY_TARGET_TYPE[target.targetType];
  const description = await describeTarget({ ...target, readPath, content, reporterId });
  if (!description) throw new DomainError(ERROR_CODE.NOT_FOUND);

  const { ownerId, subjectId = null, snapshot } = description;
  if (ownerId === reporterId) throw new DomainError(ERROR_CODE.FORBIDDEN);
  return { content, targetOwnerId: ownerId, subjectId, snapshot };
}
