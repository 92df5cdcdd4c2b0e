import {
  COLLECTION,
  DomainError,
  ERROR_CODE,
  getCurrentContentSchema,
  REPORT_TARGET_TYPE,
  ROLE,
} from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { calculateHash, getTargetPath } from './reportTargets.js';
import {
  buildReviewSnapshot,
  buildSnapshot,
  buildVacancySnapshot,
  readProfileSnapshot,
} from './snapshots.js';

/** A profile that was never published stays private, also when its owner is reported from a chat. */
async function readProfile({ readPath, content: profile, targetId }) {
  const user = await readPath(`${COLLECTION.USERS}/${targetId}`);
  if (!user || user.deleting) return null;
  const wasPublished = profile?.published || profile?.firstPublishedAt;
  return readProfileSnapshot(readPath, user, wasPublished ? profile : null);
}

async function readReply({ readPath, content: review }) {
  if (!review) return null;
  const hiddenReply = await readPath(
    `${COLLECTION.USERS}/${review.workerId}/${COLLECTION.HIDDEN_REPLIES}/${review.id}`,
  );
  return buildSnapshot({ text: hiddenReply?.text ?? review.reply });
}

const READ_BY_TARGET_TYPE = {
  [REPORT_TARGET_TYPE.PROFILE]: readProfile,
  [REPORT_TARGET_TYPE.VACANCY]: ({ content }) => content && buildVacancySnapshot(content),
  [REPORT_TARGET_TYPE.REVIEW]: ({ content }) => content && buildReviewSnapshot(content),
  [REPORT_TARGET_TYPE.REPLY]: readReply,
};

/**
 * Returns the target of a case as it is now, hidden or not, or `null` once it is deleted. The rules
 * give moderators no access to hidden content, so they see only what has been reported.
 */
export const getCurrentContent = defineCallable({
  schema: getCurrentContentSchema,
  role: ROLE.MODERATOR,
  async handler({ db }, { input: { caseId } }) {
    const readPath = (path) => readDocument(db.doc(path));
    const moderationCase = await readPath(`${COLLECTION.MODERATION_CASES}/${caseId}`);
    const readSnapshot = READ_BY_TARGET_TYPE[moderationCase?.targetType];
    if (!readSnapshot) throw new DomainError(ERROR_CODE.NOT_FOUND);

    const content = await readPath(getTargetPath(moderationCase));
    const snapshot = await readSnapshot({ readPath, content, targetId: moderationCase.targetId });
    const isChanged = calculateHash(snapshot) !== moderationCase.snapshotHash;
    return snapshot && { snapshot, isChanged };
  },
});
