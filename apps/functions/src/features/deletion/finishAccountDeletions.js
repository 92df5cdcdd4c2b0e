import { COLLECTION, HOUR_MS } from '@podmoga/domain';
import { defineJob } from '@podmoga/functions/core/definitions.js';
import { forEachPage } from '@podmoga/functions/core/documents.js';
import { logger } from 'firebase-functions/logger';
import { eraseUserData } from './eraseUserData.js';

// An unused custom token is valid for an hour, and signing in with it recreates the Auth user.
const TOMBSTONE_LIFETIME_MS = HOUR_MS;

async function finishDeletion(context, tombstone) {
  const ageMs = context.clock.now() - tombstone.get('deletedAt').toMillis();
  await eraseUserData(context, tombstone.id);
  if (ageMs >= TOMBSTONE_LIFETIME_MS) await tombstone.ref.delete();
}

/**
 * Erases each deleted account again, which finishes an interrupted erasure and removes what calls
 * in flight wrote after it, and then deletes an expired tombstone.
 */
export const finishAccountDeletions = defineJob({
  schedule: 'every 60 minutes',
  async handler(context) {
    const query = context.db.collection(COLLECTION.USERS).where('deleting', '==', true);
    await forEachPage(query, async (tombstones) => {
      for (const tombstone of tombstones) {
        try {
          await finishDeletion(context, tombstone);
        } catch (error) {
          // One failing account must not hold up the others; the next run retries it.
          logger.error('finishDeletion failed', { userId: tombstone.id }, error);
        }
      }
    });
  },
});
