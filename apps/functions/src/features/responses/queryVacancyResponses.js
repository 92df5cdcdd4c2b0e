import { COLLECTION } from '@podmoga/domain';

/**
 * Responses outlive their vacancy, and clients choose vacancy ids, so `employerId` keeps a reused
 * id from adopting the responses to another employer's deleted vacancy.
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
