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
  copyVacancyToResponses,
  createResponse,
  deleteCertificateImage,
  deleteVacancy,
  expireVacancies,
  getContactPhone,
  getPublicImage,
  linkContact,
  markConversationRead,
  notifyPendingApplicants,
  publishMessageChange,
  recordActivity,
  recountVacancyResponses,
  requestCode,
  sendInvitation,
  setInvitationStatus,
  setResponseStatus,
  setUserRoles,
  setVacancyStatus,
  startConversation,
  syncIdentityOnProfileWrite,
  syncIdentityOnUserWrite,
  syncIdentityOnVerificationWrite,
  updatePayGuides,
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
