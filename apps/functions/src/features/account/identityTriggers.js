import { COLLECTION } from '@podmoga/domain';
import { defineTrigger } from '@podmoga/functions/core/definitions.js';
import { hasChangedFields } from '@podmoga/functions/core/documents.js';
import { syncIdentity } from './syncIdentity.js';

function defineIdentityTrigger({ document, sourceFields }) {
  return defineTrigger({
    document,
    async handler(context, { params, before, after }) {
      if (!hasChangedFields(before, after, sourceFields)) return;
      await syncIdentity(context, params.userId ?? (after ?? before).userId);
    },
  });
}

/** Runs `syncIdentity` when an account changes. */
export const syncIdentityOnUserWrite = defineIdentityTrigger({
  document: `${COLLECTION.USERS}/{userId}`,
  sourceFields: ['displayName', 'phone', 'showPhone', 'blocked', 'deleting'],
});

/** Runs `syncIdentity` when a worker profile changes. */
export const syncIdentityOnProfileWrite = defineIdentityTrigger({
  document: `${COLLECTION.WORKER_PROFILES}/{userId}`,
  sourceFields: ['photoUrl', 'birthYear', 'hidden', 'published', 'firstPublishedAt'],
});

/** Runs `syncIdentity` when a verification changes. */
export const syncIdentityOnVerificationWrite = defineIdentityTrigger({
  document: `${COLLECTION.VERIFICATIONS}/{verificationId}`,
  sourceFields: ['status', 'displayName', 'birthYear'],
});
