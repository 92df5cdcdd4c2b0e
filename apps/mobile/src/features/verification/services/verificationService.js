import { COLLECTION, maskDocumentNumber, VERIFICATION_KIND } from '@podmoga/domain';
import { callFunction, subscribeToQuery } from '@podmoga/mobile/core/firebase/index.js';
import { collection, limit, query, where } from 'firebase/firestore';

/**
 * @param {object} firebase
 * @param {string} userId
 * @param {(verifications: import('@podmoga/domain').Verification[]) => void} onData One per kind.
 * @param {(error: Error) => void} onError
 * @returns {() => void}
 */
export function subscribeToVerifications({ firestore }, userId, onData, onError) {
  const verificationsQuery = query(
    collection(firestore, COLLECTION.VERIFICATIONS),
    where('userId', '==', userId),
    limit(Object.keys(VERIFICATION_KIND).length),
  );
  return subscribeToQuery(verificationsQuery, onData, onError);
}

/**
 * Submits uploaded photos. Of `documentNumber`, only the last 4 digits are sent.
 * @param {object} firebase
 * @param {{kind: string, imageIds: string[], documentNumber?: string, displayName?: string}} submission
 * @returns {Promise<void>}
 */
export function submitVerification(firebase, { kind, imageIds, documentNumber, displayName }) {
  return callFunction(firebase, 'submitVerification', {
    kind,
    imageIds,
    displayName: displayName ?? null,
    passportMasked: documentNumber ? maskDocumentNumber(documentNumber) : null,
  });
}

/**
 * @param {object} firebase
 * @param {string} imageId
 * @returns {Promise<string>} A data URI, which exists only in memory.
 */
export async function readDocumentImage(firebase, imageId) {
  const { base64 } = await callFunction(firebase, 'getVerificationImage', { imageId });
  return `data:image/jpeg;base64,${base64}`;
}
