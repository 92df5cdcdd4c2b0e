import { ERROR_CODE } from '@podmoga/domain';
import { limit, onSnapshot, query } from 'firebase/firestore';
import { toDomainError } from './toDomainError.js';
import { toEntity } from './toEntity.js';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Listens to a document or a query, and restarts a failed listener with exponential backoff.
 * Cache-only snapshots are skipped, because offline they are empty and would erase stored data.
 * @param {import('firebase/firestore').Query | import('firebase/firestore').DocumentReference} target
 * @param {(snapshot: any) => void} onData Also called when only the metadata changes.
 * @param {(error: Error) => void} [onError] Called on each failure, before the retry.
 * @returns {() => void} Stops listening.
 */
function subscribeToSnapshots(target, onData, onError) {
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer;
  let stopListener;

  function handleSnapshot(snapshot) {
    if (snapshot.metadata.fromCache) return;
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    onData(snapshot);
  }

  function handleError(error) {
    retryTimer = setTimeout(startListener, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    onError?.(toDomainError(error));
  }

  function startListener() {
    const options = { includeMetadataChanges: true };
    stopListener = onSnapshot(target, options, handleSnapshot, handleError);
  }

  startListener();
  return () => {
    clearTimeout(retryTimer);
    stopListener();
  };
}

/**
 * Listens to a document that already exists; see `subscribeToFirstMatch` for one that may not.
 * @param {import('firebase/firestore').DocumentReference} reference
 * @param {(entity: object | null) => void} onData `null` when the document is missing or denied.
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToDocument(reference, onData, onError) {
  return subscribeToSnapshots(
    reference,
    (snapshot) => onData(toEntity(snapshot)),
    (error) => (error.code === ERROR_CODE.FORBIDDEN ? onData(null) : onError?.(error)),
  );
}

/**
 * @param {import('firebase/firestore').Query} limitedQuery
 * @param {(entities: object[]) => void} onData
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToQuery(limitedQuery, onData, onError) {
  return subscribeToSnapshots(limitedQuery, ({ docs }) => onData(docs.map(toEntity)), onError);
}

/**
 * Listens to a document that may not exist yet. A document listener is unsafe for that: the SDK
 * records "missing" at each read time and ignores an older version, and the Firestore emulator can
 * announce a read time before it delivers an earlier commit. A query records no missing document.
 * @param {import('firebase/firestore').Query} uniqueQuery Matches at most one document.
 * @param {(entity: object | null) => void} onData `null` while nothing matches.
 * @param {(error: Error) => void} [onError]
 * @returns {() => void} Stops listening.
 */
export function subscribeToFirstMatch(uniqueQuery, onData, onError) {
  return subscribeToQuery(
    query(uniqueQuery, limit(1)),
    ([entity]) => onData(entity ?? null),
    onError,
  );
}
