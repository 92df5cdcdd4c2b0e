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

const EMPTY_SNAPSHOT = { title: '', text: '', photo: null, rating: null, reply: null };

function joinParagraphs(paragraphs) {
  return paragraphs.filter(Boolean).join('\n\n');
}

async function hasConversation(readPath, reporterId, userId) {
  const conversations = await Promise.all(
    [
      getConversationId({ employerId: reporterId, workerId: userId }),
      getConversationId({ employerId: userId, workerId: reporterId }),
    ].map((id) => readPath(`${COLLECTION.CONVERSATIONS}/${id}`)),
  );
  return conversations.some((conversation) => conversation?.visibleTo.includes(reporterId));
}

// A replaced photo is deleted and a hidden one is not served, so the snapshot holds its own copy.
async function readThumbnail(readPath, photoUrl) {
  const image = photoUrl && (await readPath(`${COLLECTION.IMAGES}/${photoUrl}`));
  return image?.thumbnail.toString('base64') ?? null;
}

/** A person is visible through a public profile, or by name to someone in a chat with them. */
async function describeProfile({ readPath, content: profile, targetId, reporterId }) {
  const user = await readPath(`${COLLECTION.USERS}/${targetId}`);
  if (!user || user.deleting || user.blocked) return null;
  const title = user.displayName;
  if (!profile?.published || profile.hidden) {
    const isVisible = await hasConversation(readPath, reporterId, targetId);
    return isVisible ? { ownerId: targetId, snapshot: { title } } : null;
  }
  const { about, skills, education, hobbies, citizenship, photoUrl } = profile;
  const text = joinParagraphs([about, skills.join(', '), education, hobbies, citizenship]);
  const photo = await readThumbnail(readPath, photoUrl);
  return { ownerId: targetId, snapshot: { title, text, photo } };
}

async function describeVacancy({ readPath, content: vacancy, reporterId }) {
  if (!vacancy || vacancy.hidden) return null;
  const responseId = getResponseId({ vacancyId: vacancy.id, workerId: reporterId });
  const isVisible =
    vacancy.status === VACANCY_STATUS.PUBLISHED ||
    (await readPath(`${COLLECTION.RESPONSES}/${responseId}`)) !== null;
  const snapshot = { title: vacancy.title, text: vacancy.description };
  return isVisible ? { ownerId: vacancy.employerId, snapshot } : null;
}

function describeReview({ content: review }) {
  if (!review || review.hidden) return null;
  const { authorId, workerId, text, rating, reply } = review;
  return { ownerId: authorId, subjectId: workerId, snapshot: { text, rating, reply } };
}

/** The author of a hidden review still sees its reply. */
function describeReply({ content: review, reporterId }) {
  if (!review?.reply || review.replyHiddenReasons?.length > 0) return null;
  const { authorId, workerId, reply, hidden } = review;
  const isVisible = !hidden || authorId === reporterId;
  return isVisible ? { ownerId: workerId, subjectId: authorId, snapshot: { text: reply } } : null;
}

async function describeMessage({ readPath, content: message, conversationId, reporterId }) {
  if (!message || message.hidden) return null;
  const conversation = await readPath(`${COLLECTION.CONVERSATIONS}/${conversationId}`);
  const isVisible = conversation?.participantIds.includes(reporterId);
  const text = joinParagraphs([message.text, message.invitePlace]);
  return isVisible ? { ownerId: message.senderId, snapshot: { text } } : null;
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
  return {
    content,
    targetOwnerId: ownerId,
    subjectId,
    snapshot: { ...EMPTY_SNAPSHOT, ...snapshot },
  };
}
