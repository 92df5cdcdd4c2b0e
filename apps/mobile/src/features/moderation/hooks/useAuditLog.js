import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { usePagedQuery } from '@podmoga/mobile/core/query/index.js';

import { readAuditPage } from '../services/auditService.js';

/** Prefix of the queries that every moderator's action makes stale. */
export const AUDIT_LOG_QUERY_KEY = ['auditLog'];

/**
 * @param {string | null} targetUserId The account that the entries concern; `null` lists all.
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult} The entries, newest first.
 */
export function useAuditLog(targetUserId) {
  const firebase = useFirebase();
  const readItems = (cursor) => readAuditPage(firebase, targetUserId, cursor);
  return usePagedQuery([...AUDIT_LOG_QUERY_KEY, targetUserId], readItems, { gcTime: 0 });
}
