import { COLLECTION } from '@podmoga/domain';

/**
 * Records an action in the transaction that performs it. An entry holds only ids and codes, so it
 * can outlive the account that it concerns.
 * @param {Pick<import('@podmoga/functions/createFunctions.js').Context, 'db' | 'clock'>} context
 * @param {FirebaseFirestore.Transaction} transaction
 * @param {object} entry
 * @param {string} entry.action An `AUDIT_ACTION` value.
 * @param {string | null} entry.moderatorId `null` for an automatic action or the operator's script.
 * @param {string} entry.targetUserId
 * @param {string} entry.targetPath The document that the action concerns.
 * @param {string | null} [entry.caseId] The case that hid or restored the document.
 * @param {string | null} [entry.reason] A `REJECTION_REASON` value.
 * @returns {void}
 */
export function writeAuditEntry({ db, clock }, transaction, entry) {
  transaction.create(db.collection(COLLECTION.AUDIT_LOG).doc(), {
    caseId: null,
    reason: null,
    ...entry,
    createdAt: new Date(clock.now()),
  });
}
