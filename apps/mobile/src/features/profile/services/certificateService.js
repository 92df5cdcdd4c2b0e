import { COLLECTION, IMAGE_LIMITS } from '@podmoga/domain';
import { awaitWrite, readQuery } from '@podmoga/mobile/core/firebase/index.js';
import { collection, deleteDoc, doc, limit, query, updateDoc, where } from 'firebase/firestore';

/**
 * @param {object} firebase
 * @param {string} workerId
 * @returns {Promise<import('@podmoga/domain').Certificate[]>} Oldest first.
 */
export async function readCertificates({ firestore }, workerId) {
  const certificates = await readQuery(
    query(
      collection(firestore, COLLECTION.CERTIFICATES),
      where('userId', '==', workerId),
      limit(IMAGE_LIMITS.CERTIFICATE_MAX_COUNT),
    ),
  );
  return certificates.sort((first, second) => first.createdAt - second.createdAt);
}

/**
 * @param {object} firebase
 * @param {{id: string, title: string}} certificate
 * @returns {Promise<void>}
 */
export function renameCertificate({ firestore }, { id, title }) {
  return awaitWrite(updateDoc(doc(firestore, COLLECTION.CERTIFICATES, id), { title }));
}

/**
 * A trigger then deletes the image.
 * @param {object} firebase
 * @param {string} certificateId
 * @returns {Promise<void>}
 */
export function deleteCertificate({ firestore }, certificateId) {
  return awaitWrite(deleteDoc(doc(firestore, COLLECTION.CERTIFICATES, certificateId)));
}
