import { storeCities } from '@podmoga/functions/core/storeCities.js';
import { DEMO_CITIES } from './demo/cities.js';
import { seedModeration } from './demo/seedModeration.js';
import { seedTestLogins } from './demo/seedTestLogins.js';
import { seedVacancies } from './demo/seedVacancies.js';
import { seedWorkers } from './demo/seedWorkers.js';
import { createFactories } from './factories.js';

async function seedCity(context, demoCity) {
  const listings = await seedVacancies(context.factories, demoCity);
  const employers = listings.map(({ employer }) => employer);
  const vacancies = listings.map(({ vacancy }) => vacancy);
  const workers = await seedWorkers(context, demoCity, employers);
  return { demoCity, employers, vacancies, workers };
}

/**
 * Fills empty emulators with invented workers, vacancies and reviews. It also writes the derived
 * fields, so call it with triggers disabled.
 * @param {{db: FirebaseFirestore.Firestore, auth: import('firebase-admin/auth').Auth}} adminClient
 * @returns {Promise<void>}
 */
export async function seedDemoData({ db, auth }) {
  const context = { db, factories: createFactories({ db, auth }) };
  await storeCities(db);
  const [moscowData] = await Promise.all(
    DEMO_CITIES.map((demoCity) => seedCity(context, demoCity)),
  );
  await seedTestLogins(context, moscowData);
  await seedModeration(context, moscowData);
}
