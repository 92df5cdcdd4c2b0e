import {
  COLLECTION,
  getVerificationId,
  isVerificationCurrent,
  VERIFICATION_KIND,
} from '@podmoga/domain';
import { forEachPage, updateChangedFields } from '@podmoga/functions/core/documents.js';

/** Reads the source documents; resolves with `null` for a deleted user or one being deleted. */
async function readIdentity(db, transaction, userId) {
  const getVerificationReference = (kind) =>
    db.collection(COLLECTION.VERIFICATIONS).doc(getVerificationId({ userId, kind }));
  const [user, profile, passport, employerDocument] = await transaction.getAll(
    db.collection(COLLECTION.USERS).doc(userId),
    db.collection(COLLECTION.WORKER_PROFILES).doc(userId),
    getVerificationReference(VERIFICATION_KIND.WORKER_PASSPORT),
    getVerificationReference(VERIFICATION_KIND.EMPLOYER_ID),
  );
  if (!user.exists || user.get('deleting')) return null;

  const displayName = user.get('displayName');
  const checkedFields = { displayName, birthYear: profile.get('birthYear') };
  const hasPassport = isVerificationCurrent(passport.data(), checkedFields);
  const verified = hasPassport || isVerificationCurrent(employerDocument.data(), checkedFields);
  return { user: user.data(), profile, displayName, hasPassport, verified };
}

/** Anyone signed in can list `publicUsers`, so a profile that was never published shows no photo. */
function getPublicPhotoUrl(profile) {
  const wasPublished = profile.get('published') || profile.get('firstPublishedAt');
  return wasPublished && !profile.get('hidden') ? profile.get('photoUrl') : null;
}

function buildPublicFields({ user, profile, displayName, verified }) {
  if (user.blocked) {
    return { displayName: '', photoUrl: null, verified: false, callAllowed: false, blocked: true };
  }
  return {
    displayName,
    photoUrl: getPublicPhotoUrl(profile),
    verified,
    callAllowed: user.showPhone && Boolean(user.phone),
    blocked: false,
  };
}

function syncPublicUserAndProfile(db, userId) {
  return db.runTransaction(async (transaction) => {
    const identity = await readIdentity(db, transaction, userId);
    const publicUser = await transaction.get(db.collection(COLLECTION.PUBLIC_USERS).doc(userId));
    if (!identity) {
      transaction.delete(publicUser.ref);
      return;
    }
    const publicFields = buildPublicFields(identity);
    if (publicUser.exists) updateChangedFields(transaction, publicUser, publicFields);
    else transaction.create(publicUser.ref, { ...publicFields, lastActiveDate: null });

    const { profile, displayName, hasPassport } = identity;
    updateChangedFields(transaction, profile, { displayName, verified: hasPassport });
  });
}

function syncVacancies(db, userId) {
  const query = db.collection(COLLECTION.VACANCIES).where('employerId', '==', userId).select();
  // Each page reads the identity again, so that a slow run cannot overwrite a newer name.
  return forEachPage(query, (page) =>
    db.runTransaction(async (transaction) => {
      const identity = await readIdentity(db, transaction, userId);
      if (!identity) return;
      const fields = { employerName: identity.displayName, verified: identity.verified };
      const vacancies = await transaction.getAll(...page.map(({ ref }) => ref));
      vacancies.forEach((vacancy) => updateChangedFields(transaction, vacancy, fields));
    }),
  );
}

/**
 * Derives a user's `publicUsers` document, and the name and badge on their listings, from their
 * account, profile and verifications. It writes only what differs, so a replay changes nothing.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function syncIdentity({ db }, userId) {
  await syncPublicUserAndProfile(db, userId);
  await syncVacancies(db, userId);
}
