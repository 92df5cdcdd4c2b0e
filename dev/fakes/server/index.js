export { createFakeEmailSender } from './fakeEmailSender.js';
export { createFakePushGateway } from './fakePushGateway.js';
export { createFakeSmsSender } from './fakeSmsSender.js';
export { findSignInCode } from './signInCodes.js';
export { startSmtpServer } from './smtpServer.js';
