import { COLLECTION } from '@podmoga/domain';

/**
 * The responses to one vacancy, with the filters of the employer's own list.
 * @param {FirebaseFirestore.Firestore} db
 * @param {{vacancyId: string, employerId: string}} ids
 * @returns {FirebaseFirestore.Query}
 */
export function queryVacancyResponses(db, { vacancyId, employerId }) {
  return db
    .collection(COLLECTION.RESPONSES)
    .where('employerId', '==', employerId)
    .where('vacancyId', '==', vacancyId);
}
