import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { createRelayPushGateway } from './adapters/createRelayPushGateway.js';
import { createRelaySmsSender } from './adapters/createRelaySmsSender.js';
import { createSmtpEmailSender } from './adapters/createSmtpEmailSender.js';
import { createFunctions } from './createFunctions.js';
import {
  PUSH_RELAY_SETTINGS,
  SECRETS,
  SETTINGS,
  SMS_RELAY_SETTINGS,
  SMTP_SETTINGS,
} from './settings.js';

setGlobalOptions({ secrets: SECRETS });

/** The deployed functions. The CLI finds them among the module's named exports. */
export const {
  alertSavedSearchesOfVacancy,
  alertSavedSearchesOfWorker,
  copyVacancyToResponses,
  createReport,
  createResponse,
  createReviewReply,
  createSavedSearch,
  createVacancyDraft,
  decideVerification,
  deleteAccount,
  deleteCertificateImage,
  deleteExpiredDocumentImages,
  deleteVacancy,
  eraseDeletedAccount,
  expireVacancies,
  finishAccountDeletions,
  getContactPhone,
  getCurrentContent,
  getPublicImage,
  getVerificationImage,
  linkContact,
  markConversationRead,
  markReviewOnHire,
  markReviewOnInterview,
  notifyPendingApplicants,
  processNewReview,
  publishMessageChange,
  recomputeWorkerRating,
  recordActivity,
  recountVacancyResponses,
  releaseDeviceToken,
  requestCode,
  resolveReport,
  resumeUserBlock,
  sendInvitation,
  setInvitationStatus,
  setModeratorRole,
  setResponseStatus,
  setUserBlocked,
  setUserRoles,
  setVacancyStatus,
  startConversation,
  submitVerification,
  syncIdentityOnProfileWrite,
  syncIdentityOnUserWrite,
  syncIdentityOnVerificationWrite,
  updatePayGuides,
  updateReviewReply,
  uploadImage,
  verifyCode,
} = createFunctions({
  firebaseApp: initializeApp(),
  clock: Date,
  emailSender: createSmtpEmailSender(SMTP_SETTINGS),
  smsSender: createRelaySmsSender(SMS_RELAY_SETTINGS),
  pushGateway: createRelayPushGateway(PUSH_RELAY_SETTINGS),
  settings: SETTINGS,
});
