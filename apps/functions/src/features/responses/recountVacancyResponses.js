import { COLLECTION, LISTED_RESPONSE_STATUSES, RESPONSE_STATUS } from '@podmoga/domain';
import { defineTrigger } from '@podmoga/functions/core/definitions.js';
import { hasChangedFields, updateDerivedFields } from '@podmoga/functions/core/documents.js';
import { queryVacancyResponses } from './queryVacancyResponses.js';

async function computeCounts(db, { id: vacancyId, employerId }) {
  const query = queryVacancyResponses(db, { vacancyId, employerId });
  const countResponses = async (statuses) =>
    (await query.where('status', 'in', statuses).count().get()).data().count;
  const [responseCount, newResponseCount] = await Promise.all(
    [LISTED_RESPONSE_STATUSES, [RESPONSE_STATUS.SENT]].map(countResponses),
  );
  return { responseCount, newResponseCount };
}

/** Recomputes `responseCount` and `newResponseCount` of a vacancy from its stored responses. */
export const recountVacancyResponses = defineTrigger({
  document: `${COLLECTION.RESPONSES}/{responseId}`,
  async handler({ db }, { before, after }) {
    if (!hasChangedFields(before, after, ['status'])) return;
    const { vacancyId } = after ?? before;
    const reference = db.collection(COLLECTION.VACANCIES).doc(vacancyId);
    await updateDerivedFields(reference, (vacancy) => computeCounts(db, vacancy));
  },
});
