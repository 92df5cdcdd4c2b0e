import { buildVacancyContent, COLLECTION, getListingPoint } from '@podmoga/domain';
import {
  awaitWrite,
  callFunction,
  readDocument,
  subscribeToDocument,
  subscribeToQuery,
} from '@podmoga/mobile/core/firebase/index.js';
import {
  addAddressWrite,
  readAddress,
} from '@podmoga/mobile/features/location/services/addressService.js';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  writeBatch,
} from 'firebase/firestore';

/** @typedef {import('@podmoga/mobile/core/firebase/createFirebaseClient.js').FirebaseClient} FirebaseClient */
/** @typedef {import('@podmoga/domain').Vacancy} Vacancy */

function getVacancyReference({ firestore }, vacancyId) {
  return doc(firestore, COLLECTION.VACANCIES, vacancyId);
}

/**
 * @param {FirebaseClient} firebase
 * @returns {string} A new id, made on the device so that a repeated save creates no duplicate.
 */
export function createVacancyId({ firestore }) {
  return doc(collection(firestore, COLLECTION.VACANCIES)).id;
}

/**
 * Writes a vacancy's content and its private address. A new vacancy is first created as a draft.
 * @param {FirebaseClient} firebase
 * @param {{userId: string, values: object}} change `values` is the result of `vacancyDraftSchema`,
 *   with `id`.
 * @returns {Promise<void>}
 */
export async function saveVacancy(firebase, { userId, values }) {
  const reference = getVacancyReference(firebase, values.id);
  if (!(await readDocument(reference))) {
    await callFunction(firebase, 'createVacancyDraft', { vacancyId: values.id });
  }
  const batch = writeBatch(firebase.firestore);
  batch.update(reference, { ...buildVacancyContent(values), updatedAt: serverTimestamp() });
  addAddressWrite(firebase, batch, { userId, addressId: values.id, text: values.address });
  await awaitWrite(batch.commit());
}

/**
 * @param {FirebaseClient} firebase
 * @param {{userId: string, vacancyId: string}} ids
 * @returns {Promise<(Vacancy & {point: object | null, address: string}) | null>} The user's own
 *   vacancy with its private address; `null` for a missing or a foreign one.
 */
export async function readEditableVacancy(firebase, { userId, vacancyId }) {
  const [vacancy, address] = await Promise.all([
    readDocument(getVacancyReference(firebase, vacancyId)),
    readAddress(firebase, { userId, addressId: vacancyId }),
  ]);
  if (vacancy?.employerId !== userId) return null;
  return { ...vacancy, point: getListingPoint(vacancy), address };
}

/**
 * @param {FirebaseClient} firebase
 * @param {string} vacancyId
 * @param {(vacancy: Vacancy | null) => void} onData `null` when the user cannot read it.
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToVacancy(firebase, vacancyId, onData, onError) {
  return subscribeToDocument(getVacancyReference(firebase, vacancyId), onData, onError);
}

/**
 * @param {FirebaseClient} firebase
 * @param {{userId: string, itemLimit: number}} options
 * @param {(vacancies: Vacancy[]) => void} onData
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToMyVacancies({ firestore }, { userId, itemLimit }, onData, onError) {
  const vacanciesQuery = query(
    collection(firestore, COLLECTION.VACANCIES),
    where('employerId', '==', userId),
    // The descending order of the values is the display order: published, paused, draft, closed.
    orderBy('status', 'desc'),
    orderBy('updatedAt', 'desc'),
    limit(itemLimit),
  );
  return subscribeToQuery(vacanciesQuery, onData, onError);
}

/**
 * @param {FirebaseClient} firebase
 * @param {{vacancyId: string, status: string, hiredWorkerId?: string | null}} change
 * @returns {Promise<void>}
 */
export function setVacancyStatus(firebase, change) {
  return callFunction(firebase, 'setVacancyStatus', change);
}

/**
 * @param {FirebaseClient} firebase
 * @param {string} vacancyId
 * @returns {Promise<void>}
 */
export function deleteVacancy(firebase, vacancyId) {
  return callFunction(firebase, 'deleteVacancy', { vacancyId });
}
