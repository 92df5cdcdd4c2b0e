import { CITIES, COLLECTION } from '@podmoga/domain';
import { defineJob } from '@podmoga/functions/core/definitions.js';
import { calculateCityPayGuides } from './calculateCityPayGuides.js';

async function replaceCityPayGuides(context, city, cursorReference) {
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
  batch.set(cursorReference, { lastCityId: city.id });
  await batch.commit();
}

/** Recomputes every pay guide, from the city after the last one that a run committed. */
export const updatePayGuides = defineJob({
  schedule: 'every 24 hours',
  async handler(context) {
    const cursorReference = context.db.collection(COLLECTION.JOB_CURSORS).doc('updatePayGuides');
    const lastCityId = (await cursorReference.get()).get('lastCityId');
    const startIndex = CITIES.findIndex(({ id }) => id === lastCityId) + 1;
    for (const city of [...CITIES.slice(startIndex), ...CITIES.slice(0, startIndex)]) {
      await replaceCityPayGuides(context, city, cursorReference);
    }
  },
});
