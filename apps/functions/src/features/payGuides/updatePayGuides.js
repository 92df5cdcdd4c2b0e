import { CITIES, COLLECTION } from '@podmoga/domain';
import { defineJob } from '@podmoga/functions/core/definitions.js';
import { calculateCityPayGuides } from './calculateCityPayGuides.js';

async function replaceCityPayGuides(context, city) {
  const collection = context.db.collection(COLLECTION.PAY_GUIDES);
  const [guidesById, storedGuides] = await Promise.all([
    calculateCityPayGuides(context, city),
    // At most one document per listing type, category and unit.
    collection.where('cityId', '==', city.id).select().get(),
  ]);

  const batch = context.db.batch();
  for (const { id, ref } of storedGuides.docs) {
    if (!guidesById.has(id)) batch.delete(ref);
  }
  for (const [id, guide] of guidesById) batch.set(collection.doc(id), guide);
  await batch.commit();
}

/** Recomputes every pay guide. Each city commits separately, so an interrupted run keeps its work. */
export const updatePayGuides = defineJob({
  schedule: 'every 24 hours',
  async handler(context) {
    for (const city of CITIES) await replaceCityPayGuides(context, city);
  },
});
