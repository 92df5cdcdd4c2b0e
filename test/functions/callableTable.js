import {
  buildSearchCriteria,
  CONSENT_VERSIONS,
  DAY_MS,
  ERROR_CODE,
  getCity,
  getCityDate,
} from '@podmoga/domain';
import { createJpeg } from '@podmoga/test/support/images.js';

/**
 * @typedef {object} CallableCase
 * @property {string | null} caller The fixture's user who may make the call; `null` allows guests.
 * @property {(fixture: object, backend: object) => object | Promise<object>} [buildInput] A valid
 *   input, with whatever it needs stored. Absent when the callable takes none.
 * @property {string} [wrongRoleCaller] A user who lacks the required role.
 * @property {string} [nonOwnerCode] The refusal of `outsider`, who has both roles but no part in the
 *   addressed item. Absent when the input addresses nothing that has an owner.
 * @property {number} [oversizedLength] For a callable with its own payload limit.
 */

const { FORBIDDEN, NOT_FOUND } = ERROR_CODE;
const NEW_CONTACT = 'new@example.com';

async function requestSignInCode({ callFunction, getSignInCode }) {
  await callFunction('requestCode', { phoneOrEmail: NEW_CONTACT });
  return { phoneOrEmail: NEW_CONTACT, code: getSignInCode(NEW_CONTACT) };
}

async function buildUpload(kind, uploadId) {
  return { kind, uploadId, base64: (await createJpeg()).toString('base64') };
}

async function uploadDocument({ worker }, { callFunction }, uploadId) {
  const upload = await buildUpload('identity_document', uploadId);
  return (await callFunction('uploadImage', upload, worker)).imageId;
}

async function buildSubmission(fixture, backend) {
  const imageIds = [
    await uploadDocument(fixture, backend, 'passport'),
    await uploadDocument(fixture, backend, 'selfie'),
  ];
  return { kind: 'worker_passport', imageIds, passportMasked: '1234' };
}

function buildInvitation({ worker }) {
  const date = getCityDate(getCity('moscow'), Date.now() + 2 * DAY_MS);
  const schedule = { cityId: 'moscow', date, time: '18:30', place: 'Кофейня' };
  return { workerId: worker.id, clientId: 'invitation1', ...schedule };
}

function buildReport({ vacancy }) {
  return { targetType: 'vacancy', targetId: vacancy.id, reason: 'spam' };
}

async function openCase(fixture, { callFunction, db }) {
  await callFunction('createReport', buildReport(fixture), fixture.worker);
  const [moderationCase] = (await db.collection('moderationCases').get()).docs;
  return { caseId: moderationCase.id, version: moderationCase.get('version') };
}

function buildReply({ review }) {
  return { reviewId: review.id, text: 'Спасибо!' };
}

const AS_EMPLOYER = { caller: 'employer', wrongRoleCaller: 'worker' };
const AS_WORKER = { caller: 'worker', wrongRoleCaller: 'employer' };
const AS_MODERATOR = { caller: 'moderator', wrongRoleCaller: 'outsider' };

const CASE_BY_NAME = {
  requestCode: { caller: null, buildInput: () => ({ phoneOrEmail: NEW_CONTACT }) },
  verifyCode: {
    caller: null,
    buildInput: async (_, backend) => ({
      ...(await requestSignInCode(backend)),
      consent: CONSENT_VERSIONS,
    }),
  },
  linkContact: { caller: 'worker', buildInput: (_, backend) => requestSignInCode(backend) },
  setUserRoles: { caller: 'worker', buildInput: () => ({ roles: ['worker', 'employer'] }) },
  recordActivity: { caller: 'worker' },
  deleteAccount: { caller: 'worker' },
  uploadImage: {
    ...AS_WORKER,
    buildInput: () => buildUpload('profile_photo', 'photo'),
    oversizedLength: 32_000_001,
  },
  createSavedSearch: {
    caller: 'employer',
    buildInput: () => ({
      criteria: buildSearchCriteria({ listingType: 'worker', cityId: 'moscow' }),
    }),
  },

  createVacancyDraft: { ...AS_EMPLOYER, buildInput: () => ({ vacancyId: 'draft1' }) },
  setVacancyStatus: {
    ...AS_EMPLOYER,
    buildInput: ({ vacancy }) => ({ vacancyId: vacancy.id, status: 'paused' }),
    nonOwnerCode: FORBIDDEN,
  },
  deleteVacancy: {
    ...AS_EMPLOYER,
    buildInput: ({ vacancy }) => ({ vacancyId: vacancy.id }),
    nonOwnerCode: FORBIDDEN,
  },
  createResponse: {
    ...AS_WORKER,
    buildInput: ({ vacancy }) => ({ vacancyId: vacancy.id, message: 'Здравствуйте!' }),
  },
  setResponseStatus: {
    caller: 'employer',
    buildInput: async ({ vacancy, worker }, { createResponse }) => ({
      responseId: (await createResponse(vacancy, worker)).id,
      status: 'declined',
    }),
    nonOwnerCode: NOT_FOUND,
  },

  startConversation: {
    ...AS_EMPLOYER,
    buildInput: ({ vacancy, worker }) => ({ workerId: worker.id, vacancyId: vacancy.id }),
    nonOwnerCode: FORBIDDEN,
  },
  sendInvitation: {
    ...AS_EMPLOYER,
    buildInput: (fixture) => ({ ...buildInvitation(fixture), vacancyId: fixture.vacancy.id }),
    nonOwnerCode: FORBIDDEN,
  },
  setInvitationStatus: {
    caller: 'worker',
    async buildInput(fixture, { callFunction }) {
      const invitation = buildInvitation(fixture);
      const { conversationId } = await callFunction('sendInvitation', invitation, fixture.employer);
      return { conversationId, messageId: invitation.clientId, status: 'accepted' };
    },
    nonOwnerCode: NOT_FOUND,
  },
  markConversationRead: {
    caller: 'worker',
    buildInput: ({ conversation }) => ({ conversationId: conversation.id }),
    nonOwnerCode: NOT_FOUND,
  },
  getContactPhone: { caller: 'employer', buildInput: ({ worker }) => ({ userId: worker.id }) },

  createReviewReply: { ...AS_WORKER, buildInput: buildReply, nonOwnerCode: FORBIDDEN },
  updateReviewReply: {
    ...AS_WORKER,
    async buildInput(fixture, { callFunction }) {
      await callFunction('createReviewReply', buildReply(fixture), fixture.worker);
      return { ...buildReply(fixture), text: 'Большое спасибо!' };
    },
    nonOwnerCode: FORBIDDEN,
  },

  submitVerification: { ...AS_WORKER, buildInput: buildSubmission, nonOwnerCode: NOT_FOUND },
  getVerificationImage: {
    caller: 'worker',
    buildInput: async (fixture, backend) => ({
      imageId: await uploadDocument(fixture, backend, 'passport'),
    }),
    nonOwnerCode: NOT_FOUND,
  },
  decideVerification: {
    ...AS_MODERATOR,
    async buildInput(fixture, backend) {
      const submission = await buildSubmission(fixture, backend);
      await backend.callFunction('submitVerification', submission, fixture.worker);
      const verificationId = `${fixture.worker.id}_${submission.kind}`;
      return { verificationId, submissionId: submission.imageIds[0], status: 'verified' };
    },
  },
  createReport: {
    caller: 'worker',
    buildInput: ({ conversation }) => ({
      targetType: 'message',
      targetId: conversation.messages[0].id,
      conversationId: conversation.id,
      reason: 'spam',
    }),
    nonOwnerCode: NOT_FOUND,
  },
  getCurrentContent: {
    ...AS_MODERATOR,
    buildInput: async (fixture, backend) => ({ caseId: (await openCase(fixture, backend)).caseId }),
  },
  resolveReport: {
    ...AS_MODERATOR,
    buildInput: async (fixture, backend) => ({
      ...(await openCase(fixture, backend)),
      decision: 'hide',
    }),
  },
  setUserBlocked: {
    ...AS_MODERATOR,
    buildInput: ({ worker }) => ({ userId: worker.id, blocked: true }),
  },
  setModeratorRole: {
    ...AS_MODERATOR,
    buildInput: ({ worker }) => ({ userId: worker.id, isModerator: true }),
  },
};

/**
 * The name and the case of every callable.
 * @type {Array<[string, CallableCase]>}
 */
export const CALLABLE_CASES = Object.entries(CASE_BY_NAME);
