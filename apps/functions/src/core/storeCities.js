import { CITIES, COLLECTION, getCityCurrency } from '@podmoga/domain';

/**
 * Copies the bundled city list to Firestore, where the rules look up `cityId` and `currency`.
 * Costs one read when the list is already stored.
 * @param {FirebaseFirestore.Firestore} db
 * @returns {Promise<void>}
 */
export async function storeCities(db) {
  const collection = db.collection(COLLECTION.CITIES);
  const storedCount = (await collection.count().get()).data().count;
  if (storedCount >= CITIES.length) return;

  const batch = db.batch();
  for (const city of CITIES) {
    batch.set(collection.doc(city.id), { ...city, currency: getCityCurrency(city) });
  }
  await batch.commit();
}
