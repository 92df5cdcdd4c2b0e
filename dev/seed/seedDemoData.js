import { storeCities } from '@podmoga/functions/core/storeCities.js';
import { createFactories } from './factories.js';
import { TEST_LOGINS } from './testLogins.js';

/**
 * Fills empty emulators with the demo data. Triggers run on what it writes.
 * @param {{db: FirebaseFirestore.Firestore, auth: import('firebase-admin/auth').Auth}} context
 * @returns {Promise<void>}
 */
export async function seedDemoData(context) {
  const { createEmployer, createModerator, createVacancy, createWorker } = createFactories(context);
  await storeCities(context.db);
  await createVacancy(await createEmployer(TEST_LOGINS.employer));
  await createWorker(TEST_LOGINS.worker);
  await createModerator(TEST_LOGINS.moderator);
}
