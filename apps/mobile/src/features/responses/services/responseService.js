import { COLLECTION, getResponseId } from '@podmoga/domain';
import {
  callFunction,
  readDocumentsByIds,
  readQuery,
  subscribeToDocument,
  subscribeToQuery,
} from '@podmoga/mobile/core/firebase/index.js';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */
/** @typedef {import('@podmoga/domain').VacancyResponse} VacancyResponse */

function queryOwnResponses({ firestore, auth }, partyField, ...constraints) {
  return query(
    collection(firestore, COLLECTION.RESPONSES),
    where(partyField, '==', auth.currentUser.uid),
    ...constraints,
  );
}

/**
 * @param {FirebaseClient} firebase
 * @param {{vacancyId: string, message: string}} response
 * @returns {Promise<{responseId: string}>}
 */
export function createResponse(firebase, response) {
  return callFunction(firebase, 'createResponse', response);
}

/**
 * @param {FirebaseClient} firebase
 * @param {{responseId: string, status: string}} change
 * @returns {Promise<void>}
 */
export function setResponseStatus(firebase, change) {
  return callFunction(firebase, 'setResponseStatus', change);
}

/**
 * @param {FirebaseClient} firebase
 * @param {string} vacancyId
 * @param {(response: VacancyResponse | null) => void} onData `null` until the user responds.
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToMyResponse({ firestore, auth }, vacancyId, onData, onError) {
  const responseId = getResponseId({ vacancyId, workerId: auth.currentUser.uid });
  return subscribeToDocument(doc(firestore, COLLECTION.RESPONSES, responseId), onData, onError);
}

/**
 * @param {FirebaseClient} firebase
 * @param {{itemLimit: number}} options
 * @param {(responses: VacancyResponse[]) => void} onData The last changed come first.
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToMyResponses(firebase, { itemLimit }, onData, onError) {
  const constraints = [orderBy('updatedAt', 'desc'), limit(itemLimit)];
  return subscribeToQuery(queryOwnResponses(firebase, 'workerId', ...constraints), onData, onError);
}

/**
 * @param {FirebaseClient} firebase
 * @param {{vacancyId: string, statuses: string[], itemLimit: number}} options
 * @param {(responses: VacancyResponse[]) => void} onData The newest come first.
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToVacancyResponses(firebase, options, onData, onError) {
  const responsesQuery = queryOwnResponses(
    firebase,
    'employerId',
    where('vacancyId', '==', options.vacancyId),
    where('status', 'in', options.statuses),
    orderBy('createdAt', 'desc'),
    limit(options.itemLimit),
  );
  return subscribeToQuery(responsesQuery, onData, onError);
}

/**
 * @param {FirebaseClient} firebase
 * @param {string[]} vacancyIds From 1 to 30 ids.
 * @returns {Promise<string[]>} Those of `vacancyIds` to which the user has responded.
 */
export async function readRespondedVacancyIds(firebase, vacancyIds) {
  const constraints = [where('vacancyId', 'in', vacancyIds), limit(vacancyIds.length)];
  const responses = await readQuery(queryOwnResponses(firebase, 'workerId', ...constraints));
  return responses.map((response) => response.vacancyId);
}

/**
 * @param {FirebaseClient} firebase
 * @param {string[]} workerIds
 * @returns {Promise<object[]>} The profiles that are published and not hidden.
 */
export function readApplicantProfiles({ firestore }, workerIds) {
  const visibleProfilesQuery = query(
    collection(firestore, COLLECTION.WORKER_PROFILES),
    where('published', '==', true),
    where('hidden', '==', false),
  );
  return readDocumentsByIds(visibleProfilesQuery, workerIds, { idField: 'userId' });
}
