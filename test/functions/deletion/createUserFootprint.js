import {
  buildSearchCriteria,
  CONSENT_VERSIONS,
  DAY_MS,
  getCity,
  getCityDate,
} from '@podmoga/domain';
import { createJpeg } from '@podmoga/test/support/images.js';

/** Everything that identifies the user, each with a value that nobody else has. */
export const PERSONAL_DATA = {
  name: 'Ефросинья',
  phone: '+79165550199',
  email: 'efrosinya@example.com',
  address: 'Кривоколенный переулок, 77',
  about: 'Двадцать лет работаю с близнецами',
  vacancyTitle: 'Няня в семью Белозерских',
  responseMessage: 'Живу в соседнем подъезде',
  reply: 'Спасибо, привет коту Матроскину',
  reportComment: 'Этот человек звонил мне ночью',
  certificateTitle: 'Диплом училища номер 77',
  passportDigits: '7391',
  deviceToken: 'device-token-of-the-user',
};

/**
 * Signs in with a code, which registers a new contact.
 * @param {object} backend The result of `setUpBackend`.
 * @param {string} phoneOrEmail
 * @returns {Promise<{id: string, uid: string}>}
 */
export async function signIn({ callFunction, getSignInCode }, phoneOrEmail) {
  await callFunction('requestCode', { phoneOrEmail });
  const input = { phoneOrEmail, code: getSignInCode(phoneOrEmail), consent: CONSENT_VERSIONS };
  const { token } = await callFunction('verifyCode', input);
  const { uid } = JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
  return { id: uid, uid };
}

async function createAccount(backend) {
  const { auth, callFunction, db, getSignInCode, runTrigger } = backend;
  const { name, phone, email, address, deviceToken } = PERSONAL_DATA;
  const user = await signIn(backend, phone);
  await auth.createUser({ uid: user.id });
  await callFunction('requestCode', { phoneOrEmail: email });
  await callFunction('linkContact', { phoneOrEmail: email, code: getSignInCode(email) }, user);
  await callFunction('requestCode', { phoneOrEmail: phone });

  const path = `users/${user.id}`;
  await db.doc(path).update({ displayName: name, cityId: 'moscow', showPhone: true });
  await callFunction('setUserRoles', { roles: ['employer', 'worker'] }, user);
  await runTrigger('syncIdentityOnUserWrite', path);
  await db.doc(`${path}/addresses/profile`).set({ text: address });
  await db.doc(`${path}/lists/favorites`).set({ workerIds: ['someone'] });
  await db.doc(`${path}/lists/blockedUsers`).set({ userIds: ['someone'] });
  await db.doc(`deviceTokens/${user.id}_device`).set({ userId: user.id, token: deviceToken });
  const criteria = buildSearchCriteria({ listingType: 'worker', cityId: 'moscow' });
  await callFunction('createSavedSearch', { criteria }, user);
  return { ...user, displayName: name, cityId: 'moscow' };
}

async function createProfile({ callFunction, db }, user) {
  const base64 = (await createJpeg()).toString('base64');
  const upload = async (kind, uploadId, title) =>
    (await callFunction('uploadImage', { kind, uploadId, base64, title }, user)).imageId;
  await upload('profile_photo', 'photo');
  await upload('certificate', 'certificate', PERSONAL_DATA.certificateTitle);
  await upload('identity_document', 'abandoned');
  await db.doc(`workerProfiles/${user.id}`).update({
    birthYear: 1980,
    categories: ['nanny'],
    about: PERSONAL_DATA.about,
    published: true,
  });

  const imageIds = [await upload('identity_document', 'a'), await upload('identity_document', 'b')];
  const passportMasked = PERSONAL_DATA.passportDigits;
  await callFunction(
    'submitVerification',
    { kind: 'worker_passport', imageIds, passportMasked },
    user,
  );
}

async function arrangeInterview({ callFunction, clock }, { employer, worker, ...fields }) {
  const date = getCityDate(getCity('moscow'), clock.now() + 3 * DAY_MS);
  const input = {
    workerId: worker.id,
    clientId: 'invitation',
    cityId: 'moscow',
    date,
    time: '12:00',
  };
  const { conversationId } = await callFunction(
    'sendInvitation',
    { ...input, ...fields },
    employer,
  );
  const change = { conversationId, messageId: 'invitation', status: 'accepted' };
  await callFunction('setInvitationStatus', change, worker);
  return conversationId;
}

async function sendMessage({ createMessage, runTrigger }, conversationId, sender) {
  const fields = { senderId: sender.id, text: 'До встречи!', now: new Date(Date.now() + 1000) };
  const { id } = await createMessage({ id: conversationId }, fields);
  await runTrigger('publishMessageChange', `conversations/${conversationId}/messages/${id}`);
  return id;
}

function report({ callFunction }, reporter, target) {
  return callFunction('createReport', { reason: 'spam', ...target }, reporter);
}

async function actAsEmployer(backend, user) {
  const { callFunction, createReview, createVacancy, createWorker, runTrigger } = backend;
  const [worker, applicant, declinedApplicant] = await Promise.all(
    [1, 2, 3].map(() => createWorker()),
  );
  const { id: vacancyId } = await createVacancy(user, { title: PERSONAL_DATA.vacancyTitle });
  for (const responder of [worker, applicant, declinedApplicant]) {
    await callFunction('createResponse', { vacancyId, message: 'Здравствуйте!' }, responder);
  }
  const responseId = `${vacancyId}_${declinedApplicant.id}`;
  await callFunction('setResponseStatus', { responseId, status: 'declined' }, user);

  const place = PERSONAL_DATA.address;
  const conversationId = await arrangeInterview(backend, {
    employer: user,
    worker,
    vacancyId,
    place,
  });
  const messageId = await sendMessage(backend, conversationId, user);
  const writtenReview = await createReview(user, worker);
  await runTrigger('processNewReview', `reviews/${writtenReview.id}`);

  await report(backend, worker, { targetType: 'vacancy', targetId: vacancyId });
  await report(backend, worker, { targetType: 'message', targetId: messageId, conversationId });
  return { worker, applicant, declinedApplicant, conversationId, writtenReview };
}

async function actAsWorker(backend, user) {
  const { callFunction, createEmployer, createReview, createVacancy } = backend;
  const employer = await createEmployer();
  const { id: vacancyId } = await createVacancy(employer);
  await callFunction('createResponse', { vacancyId, message: PERSONAL_DATA.responseMessage }, user);
  const interview = { employer, worker: user, vacancyId, place: 'Кофейня' };
  await sendMessage(backend, await arrangeInterview(backend, interview), user);
  await callFunction('getContactPhone', { userId: user.id }, employer);

  const { id: reviewId } = await createReview(employer, user);
  await callFunction('createReviewReply', { reviewId, text: PERSONAL_DATA.reply }, user);
  await report(backend, await createEmployer(), { targetType: 'review', targetId: reviewId });
  await report(backend, employer, { targetType: 'profile', targetId: user.id });
  const comment = PERSONAL_DATA.reportComment;
  await report(backend, user, { targetType: 'vacancy', targetId: vacancyId, comment });
  return { employer };
}

/**
 * Registers a user with both roles who has used every feature. What the app writes directly is
 * stored through the Admin SDK, and the rest through the real functions.
 * @param {object} backend The result of `setUpBackend`.
 * @returns {Promise<object>} `user`, the people they dealt with, and as an employer their
 *   `conversationId` and `writtenReview`.
 */
export async function createUserFootprint(backend) {
  const user = await createAccount(backend);
  await createProfile(backend, user);
  return { user, ...(await actAsEmployer(backend, user)), ...(await actAsWorker(backend, user)) };
}
