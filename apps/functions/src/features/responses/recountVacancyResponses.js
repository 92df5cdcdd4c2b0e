import { COLLECTION, LISTED_RESPONSE_STATUSES, RESPONSE_STATUS } from '@podmoga/domain';
import { defineTrigger } from '@podmoga/functions/core/definitions.js';
import { hasChangedFields, readDocument } from '@podmoga/functions/core/documents.js';
import { queryVacancyResponses } from './queryVacancyResponses.js';

/** Recomputes `responseCount` and `newResponseCount` of a vacancy from its stored responses. */
export const recountVacancyResponses = defineTrigger({
  document: `${COLLECTION.RESPONSES}/{responseId}`,
  async handler({ db }, { before, after }) {
    if (!hasChangedFields(before, after, ['status'])) return;
    const { vacancyId } = after ?? before;
    const reference = db.collection(COLLECTION.VACANCIES).doc(vacancyId);

    await db.runTransaction(async (transaction) => {
      const vacancy = await readDocument(reference, transaction);
      if (!vacancy) return;
      const query = queryVacancyResponses(db, { vacancyId, employerId: vacancy.employerId });
      const countResponses = async (statuses) =>
        (await transaction.get(query.where('status', 'in', statuses).count())).data().count;
      const counts = {
        responseCount: await countResponses(LISTED_RESPONSE_STATUSES),
        newResponseCount: await countResponses([RESPONSE_STATUS.SENT]),
      };
      if (hasChangedFields(vacancy, counts, Object.keys(counts))) {
        transaction.update(reference, counts);
      }
    });
  },
});
