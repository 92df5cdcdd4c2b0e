import { COLLECTION } from '@podmoga/domain';
import { defineTrigger } from '@podmoga/functions/core/definitions.js';
import {
  forEachPage,
  hasChangedFields,
  readDocument,
  updateChangedFields,
} from '@podmoga/functions/core/documents.js';
import { queryVacancyResponses } from './queryVacancyResponses.js';

function getCopiedFields(vacancy) {
  if (!vacancy) return { vacancyStatus: null };
  // The owner can edit a hidden vacancy, and its text must not reach the applicants.
  if (vacancy.hidden) return { vacancyStatus: vacancy.status };
  return {
    vacancyTitle: vacancy.title,
    vacancyCategory: vacancy.category,
    vacancyStatus: vacancy.status,
  };
}

/** Keeps the vacancy's title, category and status current on its responses. */
export const copyVacancyToResponses = defineTrigger({
  document: `${COLLECTION.VACANCIES}/{vacancyId}`,
  async handler({ db }, { params: { vacancyId }, before, after }) {
    if (!before?.publishedAt) return;
    if (!hasChangedFields(before, after, ['title', 'category', 'status', 'hidden'])) return;
    const { employerId } = before;
    const reference = db.collection(COLLECTION.VACANCIES).doc(vacancyId);

    await forEachPage(queryVacancyResponses(db, { vacancyId, employerId }).select(), (page) =>
      // Reading the vacancy in the transaction stops a late event from writing older values.
      db.runTransaction(async (transaction) => {
        const fields = getCopiedFields(await readDocument(reference, transaction));
        for (const snapshot of await transaction.getAll(...page.map(({ ref }) => ref))) {
          updateChangedFields(transaction, snapshot, fields);
        }
      }),
    );
  },
});
