import { randomBytes } from 'node:crypto';
import {
  COLLECTION,
  getConversationId,
  getResponseId,
  getReviewId,
  getVerificationId,
  MINUTE_MS,
  ROLE,
} from '@podmoga/domain';
import {
  buildConversation,
  buildMessage,
  buildPublicUser,
  buildResponse,
  buildReview,
  buildUser,
  buildVacancy,
  buildVerification,
  buildWorkerProfile,
  DEFAULT_CITY_ID,
} from './builders.js';

/** @returns {string} A random id of 20 hexadecimal digits. */
export function createId() {
  return randomBytes(10).toString('hex');
}

/**
 * Creates the functions that store built documents through the Admin SDK. Each resolves with the
 * stored fields and `id`. `docs/testing.md` lists their parameters.
 * @param {object} context
 * @param {FirebaseFirestore.Firestore} context.db
 * @param {import('firebase-admin/auth').Auth} context.auth
 * @param {{now: () => number}} [context.clock]
 * @param {string} [context.cityId] The default city of new users.
 * @returns {Record<string, (...args: object[]) => Promise<object>>}
 */
export function createFactories({ db, auth, clock = Date, cityId = DEFAULT_CITY_ID }) {
  const getNow = () => new Date(clock.now());

  async function storeDocument(collectionPath, id, fields) {
    await db.collection(collectionPath).doc(id).set(fields);
    return { ...fields, id };
  }

  function createVerification({ id, displayName }, fields) {
    const verification = buildVerification({ userId: id, displayName, now: getNow(), ...fields });
    return storeDocument(COLLECTION.VERIFICATIONS, getVerificationId(verification), verification);
  }

  async function createUser({ id = createId(), publicUser, profile, ...fields } = {}) {
    const now = getNow();
    const user = buildUser({ userId: id, email: `${id}@example.com`, cityId, now, ...fields });
    const claims = user.roles.includes(ROLE.MODERATOR) ? { moderator: true } : {};
    await auth.createUser({ uid: id });
    if (claims.moderator) await auth.setCustomUserClaims(id, claims);

    // One batch, because a trigger that saw only some of these would derive other public fields.
    const batch = db.batch();
    const addDocument = (collectionPath, documentId, data) =>
      batch.set(db.collection(collectionPath).doc(documentId), data);
    addDocument(COLLECTION.USERS, id, user);
    addDocument(COLLECTION.PUBLIC_USERS, id, buildPublicUser({ user, now, ...publicUser }));
    if (profile) addDocument(COLLECTION.WORKER_PROFILES, id, profile);
    if (publicUser?.verified) {
      const verification = buildVerification({
        userId: id,
        displayName: user.displayName,
        now,
        ...(profile && { birthYear: profile.birthYear }),
      });
      addDocument(COLLECTION.VERIFICATIONS, getVerificationId(verification), verification);
    }
    await batch.commit();
    return { ...user, id, uid: id, claims };
  }

  function createEmployer(fields) {
    return createUser({ roles: [ROLE.EMPLOYER], ...fields });
  }

  function createModerator(fields) {
    return createUser({ roles: [ROLE.EMPLOYER, ROLE.MODERATOR], ...fields });
  }

  async function createWorker({ id = createId(), profile: profileFields, ...fields } = {}) {
    const profile = buildWorkerProfile({
      userId: id,
      cityId: fields.cityId ?? cityId,
      now: getNow(),
      ...(fields.displayName && { displayName: fields.displayName }),
      ...profileFields,
    });
    const { displayName, photoUrl, verified, lastActiveDate } = profile;
    const user = await createUser({
      id,
      roles: [ROLE.WORKER],
      displayName,
      publicUser: { photoUrl, verified, lastActiveDate },
      profile,
      ...fields,
    });
    return { ...user, profile: { ...profile, id } };
  }

  function createVacancy(employer, { id = createId(), ...fields } = {}) {
    const vacancy = buildVacancy({
      employerId: employer.id,
      vacancyId: id,
      employerName: employer.displayName,
      cityId: employer.cityId,
      now: getNow(),
      ...fields,
    });
    return storeDocument(COLLECTION.VACANCIES, id, vacancy);
  }

  function createResponse(vacancy, worker, fields) {
    const response = buildResponse({ vacancy, workerId: worker.id, now: getNow(), ...fields });
    return storeDocument(COLLECTION.RESPONSES, getResponseId(response), response);
  }

  function createMessage(conversation, fields) {
    const defaults = { senderId: conversation.employerId, clientId: createId(), now: getNow() };
    const message = buildMessage({ ...defaults, ...fields });
    const messagesPath = `${COLLECTION.CONVERSATIONS}/${conversation.id}/${COLLECTION.MESSAGES}`;
    return storeDocument(messagesPath, message.clientId, message);
  }

  async function createConversation(employer, worker, { messages = [{}], ...fields } = {}) {
    const now = fields.now ?? getNow();
    const builtMessages = messages.map((message, index) =>
      buildMessage({
        senderId: employer.id,
        clientId: createId(),
        now: new Date(now.getTime() - (messages.length - index) * MINUTE_MS),
        ...message,
      }),
    );
    const ids = { employerId: employer.id, workerId: worker.id };
    const conversation = await storeDocument(
      COLLECTION.CONVERSATIONS,
      getConversationId(ids),
      buildConversation({
        ...ids,
        cityId: employer.cityId,
        messages: builtMessages,
        now,
        ...fields,
      }),
    );
    const storedMessages = builtMessages.map((message) => createMessage(conversation, message));
    return { ...conversation, messages: await Promise.all(storedMessages) };
  }

  function createReview(author, worker, fields) {
    const ids = { authorId: author.id, workerId: worker.id };
    const review = buildReview({ ...ids, now: getNow(), ...fields });
    return storeDocument(COLLECTION.REVIEWS, getReviewId(ids), review);
  }

  return {
    createUser,
    createEmployer,
    createWorker,
    createModerator,
    createVacancy,
    createResponse,
    createConversation,
    createMessage,
    createReview,
    createVerification,
  };
}
