import { COLLECTION } from '@podmoga/domain';
import { callFunction, readPage } from '@podmoga/mobile/core/firebase/index.js';
import { collection, orderBy, query, where } from 'firebase/firestore';

/**
 * @param {object} firebase
 * @param {object} report Valid for `createReportSchema`.
 * @returns {Promise<void>}
 */
export function createReport(firebase, report) {
  return callFunction(firebase, 'createReport', report);
}

/**
 * @param {object} firebase
 * @param {string} caseId Of any target except a message, which cannot be edited.
 * @returns {Promise<{snapshot: import('@podmoga/domain').ReportSnapshot, isChanged: boolean} | null>}
 *   `null` for a deleted target.
 */
export function readCurrentContent(firebase, caseId) {
  return callFunction(firebase, 'getCurrentContent', { caseId });
}

/**
 * @param {object} firebase
 * @param {string} caseId
 * @param {object | null} [cursor]
 * @returns {Promise<{items: import('@podmoga/domain').Report[], nextCursor: object | null}>} Newest first.
 */
export function readCaseReports({ firestore }, caseId, cursor) {
  const reportsQuery = query(
    collection(firestore, COLLECTION.REPORTS),
    where('caseId', '==', caseId),
    orderBy('createdAt', 'desc'),
  );
  return readPage(reportsQuery, { cursor });
}
