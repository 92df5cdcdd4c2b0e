import { COLLECTION } from '@podmoga/domain';
import {
  callFunction,
  readDocumentsByIds,
  readQuery,
  subscribeToFirstMatch,
  subscribeToQuery,
} from '@podmoga/mobile/core/firebase/index.js';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */
/** @typedef {import('@podmoga/domain').VacancyResponse} VacancyResponse */

function queryResponses({ firestore }, ...constraints) {
  return query(collection(firestore, COLLECTION.RESPONSES), ...constraints);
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
 * @param {{userId: string, vacancyId: string}} ids
 * @param {(response: VacancyResponse | null) => void} onData `null` until the user responds.
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToMyResponse(firebase, { userId, vacancyId }, onData, onError) {
  const responseQuery = queryResponses(
    firebase,
    where('workerId', '==', userId),
    where('vacancyId', '==', vacancyId),
  );
  return subscribeToFirstMatch(responseQuery, onData, onError);
}

/**
 * @param {FirebaseClient} firebase
 * @param {{userId: string, itemLimit: number}} options
 * @param {(responses: VacancyResponse[]) => void} onData The last changed come first.
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToMyResponses(firebase, { userId, itemLimit }, onData, onError) {
  const constraints = [
    where('workerId', '==', userId),
    orderBy('updatedAt', 'desc'),
    limit(itemLimit),
  ];
  return subscribeToQuery(queryResponses(firebase, ...constraints), onData, onError);
}

/**
 * @param {FirebaseClient} firebase
 * @param {{userId: string, vacancyId: string, statuses: string[], itemLimit: number}} options
 * @param {(responses: VacancyResponse[]) => void} onData The newest come first.
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToVacancyResponses(firebase, options, onData, onError) {
  const responsesQuery = queryResponses(
    firebase,
    where('employerId', '==', options.userId),
    where('vacancyId', '==', options.vacancyId),
    where('status', 'in', options.statuses),
    orderBy('createdAt', 'desc'),
    limit(options.itemLimit),
  );
  return subscribeToQuery(responsesQuery, onData, onError);
}

/**
 * @param {FirebaseClient} firebase
 * @param {{userId: string, vacancyIds: string[]}} ids `vacancyIds` holds from 1 to 30 ids.
 * @returns {Promise<string[]>} Those of `vacancyIds` to which the user has responded.
 */
export async function readRespondedVacancyIds(firebase, { userId, vacancyIds }) {
  const constraints = [
    where('workerId', '==', userId),
    where('vacancyId', 'in', vacancyIds),
    limit(vacancyIds.length),
  ];
  const responses = await readQuery(queryResponses(firebase, ...constraints));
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
