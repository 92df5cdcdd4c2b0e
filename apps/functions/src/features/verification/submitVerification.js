import {
  COLLECTION,
  DomainError,
  ERROR_CODE,
  getVerificationId,
  getVerificationState,
  IMAGE_KIND,
  submitVerificationSchema,
  VERIFICATION_KIND,
  VERIFICATION_LIMITS,
  VERIFICATION_ROLE,
  VERIFICATION_STATE,
  VERIFICATION_STATUS,
} from '@podmoga/domain';
import { assertRole } from '@podmoga/functions/core/authorizeCaller.js';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readDocument } from '@podmoga/functions/core/documents.js';
import { checkRateLimit } from '@podmoga/functions/core/rateLimits.js';
import { readImageMetadata } from './documentImages.js';

const ERROR_CODE_BY_STATE = {
  [VERIFICATION_STATE.PENDING]: ERROR_CODE.VERIFICATION_PENDING,
  [VERIFICATION_STATE.VERIFIED]: ERROR_CODE.ALREADY_VERIFIED,
};

async function readBirthYear(db, transaction, { kind, userId }) {
  if (kind !== VERIFICATION_KIND.WORKER_PASSPORT) return null;
  const reference = db.collection(COLLECTION.WORKER_PROFILES).doc(userId);
  const profile = await readDocument(reference, transaction);
  if (!profile?.birthYear) throw new DomainError(ERROR_CODE.INVALID_INPUT, { field: 'birthYear' });
  return profile.birthYear;
}

async function readUnusedImages(db, transaction, { imageIds, userId }) {
  const images = (await readImageMetadata(db, transaction, imageIds)).filter(
    (image) =>
      image.get('ownerId') === userId &&
      image.get('kind') === IMAGE_KIND.IDENTITY_DOCUMENT &&
      !image.get('verificationId'),
  );
  if (images.length < imageIds.length) throw new DomainError(ERROR_CODE.NOT_FOUND);
  return images;
}

/** Queues uploaded documents for a moderator. An employer's name becomes the account's name. */
export const submitVerification = defineCallable({
  schema: submitVerificationSchema,
  async handler(context, { input, user }) {
    const { db, clock } = context;
    const { kind, imageIds, passportMasked = null, displayName = user.displayName } = input;
    assertRole(user, VERIFICATION_ROLE[kind]);

    const userId = user.id;
    const verificationId = getVerificationId({ userId, kind });
    const reference = db.collection(COLLECTION.VERIFICATIONS).doc(verificationId);
    // An image belongs to one submission, so its id also identifies a retry.
    const [submissionId] = imageIds;

    await db.runTransaction(async (transaction) => {
      const previous = await readDocument(reference, transaction);
      if (previous?.submissionId === submissionId) return;

      const birthYear = await readBirthYear(db, transaction, { kind, userId });
      const state = getVerificationState(previous, { displayName: user.displayName, birthYear });
      if (ERROR_CODE_BY_STATE[state]) throw new DomainError(ERROR_CODE_BY_STATE[state]);

      const images = await readUnusedImages(db, transaction, { imageIds, userId });
      const recordUse = await checkRateLimit(context, transaction, {
        action: 'submitVerification',
        subjectId: userId,
        limit: VERIFICATION_LIMITS.SUBMISSION_MAX_COUNT,
        windowMs: VERIFICATION_LIMITS.SUBMISSION_WINDOW_MS,
      });

      recordUse();
      // No decision will give the images of a replaced pending submission a `deleteAt`.
      if (previous?.status === VERIFICATION_STATUS.PENDING) {
        for (const imageId of previous.docImageUrls) {
          transaction.delete(db.collection(COLLECTION.IMAGES).doc(imageId));
        }
      }
      images.forEach(({ ref }) => transaction.update(ref, { verificationId, deleteAt: null }));
      if (displayName !== user.displayName) {
        transaction.update(db.collection(COLLECTION.USERS).doc(userId), { displayName });
      }
      transaction.set(reference, {
        userId,
        kind,
        status: VERIFICATION_STATUS.PENDING,
        submissionId,
        docImageUrls: imageIds,
        passportMasked,
        displayName,
        birthYear,
        reason: null,
        submittedAt: new Date(clock.now()),
        decidedAt: null,
      });
    });
  },
});
