import { COLLECTION } from '@podmoga/domain';
import { defineTrigger } from '@podmoga/functions/core/definitions.js';
import { eraseUserData } from './eraseUserData.js';

/** Erases an account's data after `deleteAccount`; the platform retries until it succeeds. */
export const eraseDeletedAccount = defineTrigger({
  document: `${COLLECTION.USERS}/{userId}`,
  options: { timeoutSeconds: 540 },
  async handler(context, { params, before, after }) {
    if (after?.deleting && !before?.deleting) await eraseUserData(context, params.userId);
  },
});
