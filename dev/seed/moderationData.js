import {
  COLLECTION,
  getVerificationId,
  IMAGE_KIND,
  REPORT_REASON,
  VERIFICATION_KIND,
  VERIFICATION_PHOTOS,
  VERIFICATION_STATUS,
} from '@podmoga/domain';
import { getCaseId } from '@podmoga/functions/features/moderation/reportTargets.js';
import { storeReport } from '@podmoga/functions/features/moderation/storeReport.js';
import { buildVerification } from './builders.js';
import { drawDocumentPhoto } from './demo/drawDocuments.js';
import { createId } from './factories.js';

async function readPortrait(db, photoUrl) {
  const image = photoUrl && (await db.collection(COLLECTION.IMAGES).doc(photoUrl).get());
  return image?.get('image') ?? null;
}

/**
 * Stores a pending verification with drawn documents: a passport for a worker, else an ID.
 * @param {FirebaseFirestore.Firestore} db
 * @param {object} user The result of a user factory.
 * @param {object} [fields] Overrides; `now` is the time of submission.
 * @returns {Promise<object>} The stored fields and `id`.
 */
export async function createPendingVerification(db, user, { now = new Date(), ...fields } = {}) {
  const kind = user.profile ? VERIFICATION_KIND.WORKER_PASSPORT : VERIFICATION_KIND.EMPLOYER_ID;
  const id = getVerificationId({ userId: user.id, kind });
  const imageIds = VERIFICATION_PHOTOS[kind].map(() => createId());
  const verification = buildVerification({
    userId: user.id,
    displayName: user.displayName,
    birthYear: user.profile?.birthYear,
    status: VERIFICATION_STATUS.PENDING,
    submissionId: imageIds[0],
    docImageUrls: imageIds,
    decidedAt: null,
    now,
    ...fields,
  });

  const portrait = await readPortrait(db, user.profile?.photoUrl);
  for (const [index, photo] of VERIFICATION_PHOTOS[kind].entries()) {
    await db.doc(`${COLLECTION.IMAGES}/${imageIds[index]}`).set({
      ownerId: user.id,
      kind: IMAGE_KIND.IDENTITY_DOCUMENT,
      image: await drawDocumentPhoto(photo, { ...verification, portrait }),
      thumbnail: null,
      verificationId: id,
      createdAt: now,
      deleteAt: null,
    });
  }
  await db.collection(COLLECTION.VERIFICATIONS).doc(id).set(verification);
  return { ...verification, id };
}

/**
 * Stores reports on one target as `createReport` does, without its notification.
 * @param {FirebaseFirestore.Firestore} db
 * @param {{targetType: string, targetId: string, conversationId?: string}} target
 * @param {{reporter: object, reason?: string, comment?: string, now?: Date}[]} reports
 * @returns {Promise<string>} The id of the case.
 */
export async function createReports(db, target, reports) {
  for (const { reporter, reason = REPORT_REASON.SPAM, comment = '', now = new Date() } of reports) {
    const clock = { now: () => now.getTime() };
    await storeReport({ db, clock }, { ...target, reason, comment }, reporter.id);
  }
  return getCaseId(target);
}
