import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 5;

function isClosedTransactionError({ code, message }) {
  return (
    code === GrpcStatus.INVALID_ARGUMENT && message.includes('Transaction is invalid or closed')
  );
}

/**
 * Makes `db` retry a transaction that the emulator closed while a query in it waited for a lock.
 * The Admin SDK does so only for the wording of the production error, "transaction has expired".
 * @param {FirebaseFirestore.Firestore} db Modified in place.
 * @returns {void}
 */
export function retryClosedTransactions(db) {
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = async (...parameters) => {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await runTransaction(...parameters);
      } catch (error) {
        if (!isClosedTransactionError(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  };
}
