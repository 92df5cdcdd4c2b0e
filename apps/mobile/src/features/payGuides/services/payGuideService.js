import { COLLECTION, getPayGuideId } from '@podmoga/domain';
import { readDocument } from '@podmoga/mobile/core/firebase/index.js';
import { doc } from 'firebase/firestore';

/**
 * @param {object} firebase
 * @param {import('@podmoga/domain').PayGuideKey} key
 * @returns {Promise<import('@podmoga/domain').PayGuide | null>} `null` when listings are too few.
 */
export function readPayGuide({ firestore }, key) {
  return readDocument(doc(firestore, COLLECTION.PAY_GUIDES, getPayGuideId(key)));
}
