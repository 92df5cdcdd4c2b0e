import { COLLECTION } from '@podmoga/domain';
import { defineTrigger } from '@podmoga/functions/core/definitions.js';
import { applyUserBlock } from './applyUserBlock.js';

/** Finishes a `setUserBlocked` call that was interrupted; the platform retries until it succeeds. */
export const resumeUserBlock = defineTrigger({
  document: `${COLLECTION.USERS}/{userId}`,
  options: { timeoutSeconds: 540 },
  async handler(context, { params, before, after }) {
    if (before && after && before.blocked !== after.blocked) {
      await applyUserBlock(context, params.userId);
    }
  },
});
