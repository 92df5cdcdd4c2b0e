import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as account from './features/account/index.js';
import * as auth from './features/auth/index.js';
import * as chat from './features/chat/index.js';
import * as deletion from './features/deletion/index.js';
import * as images from './features/images/index.js';
import * as moderation from './features/moderation/index.js';
import * as notifications from './features/notifications/index.js';
import * as payGuides from './features/payGuides/index.js';
import * as responses from './features/responses/index.js';
import * as reviews from './features/reviews/index.js';
import * as savedSearches from './features/savedSearches/index.js';
import * as vacancies from './features/vacancies/index.js';
import * as verification from './features/verification/index.js';

const DEFINITIONS = {
  ...account,
  ...auth,
  ...chat,
  ...deletion,
  ...images,
  ...moderation,
  ...notifications,
  ...payGuides,
  ...responses,
  ...reviews,
  ...savedSearches,
  ...vacancies,
  ...verification,
};

/**
 * What every handler receives.
 * @typedef {object} Context
 * @property {import('firebase-admin/firestore').Firestore} db
 * @property {import('firebase-admin/auth').Auth} auth
 * @property {{now: () => number}} clock Epoch milliseconds.
 * @property {{send: (mail: {to: string, subject: string, text: string}) => Promise<void>}} emailSender
 * @property {{send: (sms: {to: string, text: string}) => Promise<void>}} smsSender
 * @property {{send: (token: string, payload: object, device: {platform: 'ios' | 'android', channelId: string}) => Promise<{delivered: boolean, tokenRejected?: boolean}>}} pushGateway
 * @property {{region: string, codeSecret: string}} settings
 */

/**
 * Builds every Cloud Function on the given adapters.
 * @param {Omit<Context, 'db' | 'auth'> & {firebaseApp: import('firebase-admin/app').App}} dependencies
 * @returns {Record<string, object>} Cloud Functions by name.
 */
export function createFunctions({ firebaseApp, ...adapters }) {
  const context = { ...adapters, db: getFirestore(firebaseApp), auth: getAuth(firebaseApp) };
  return Object.fromEntries(
    Object.entries(DEFINITIONS).map(([name, createFunction]) => [name, createFunction(context)]),
  );
}
