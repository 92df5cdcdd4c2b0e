import { MINUTE_MS } from '@podmoga/domain';
import { useQueries } from '@tanstack/react-query';
import { useFirebase } from '../firebase/hooks.js';
import { readPublicUsers } from './sessionService.js';

/**
 * @typedef {object} PublicUser
 * @property {string} id
 * @property {string} displayName
 * @property {string | null} photoUrl
 * @property {boolean} verified
 * @property {boolean} callAllowed
 * @property {boolean} blocked
 * @property {string | null} lastActiveDate
 */

const STALE_TIME_MS = MINUTE_MS;

const batchesByClient = new WeakMap();

async function readBatch(firebase, userIds) {
  await new Promise((resolve) => setTimeout(resolve));
  batchesByClient.delete(firebase);
  return readPublicUsers(firebase, userIds);
}

/** Joins the reads of one render, across components, into one query. */
async function loadPublicUser(firebase, userId) {
  if (!batchesByClient.has(firebase)) {
    const userIds = [];
    batchesByClient.set(firebase, { userIds, request: readBatch(firebase, userIds) });
  }
  const batch = batchesByClient.get(firebase);
  batch.userIds.push(userId);
  return (await batch.request).find(({ id }) => id === userId) ?? null;
}

/**
 * @param {Array<string | null | undefined>} userIds
 * @returns {Record<string, PublicUser | null | undefined>} By id: `undefined` until loaded, and
 *   `null` for a deleted user.
 */
export function usePublicUsers(userIds) {
  const firebase = useFirebase();
  const uniqueIds = [...new Set(userIds.filter(Boolean))];
  return useQueries({
    queries: uniqueIds.map((userId) => ({
      queryKey: ['publicUser', userId],
      queryFn: () => loadPublicUser(firebase, userId),
      // A trigger creates the document, so a missing one may only be late.
      staleTime: ({ state }) => (state.data ? STALE_TIME_MS : 0),
      meta: { persist: true },
    })),
    combine: (results) =>
      Object.fromEntries(results.map(({ data }, index) => [uniqueIds[index], data])),
  });
}

/**
 * @param {string | null | undefined} userId
 * @returns {PublicUser | null | undefined} `undefined` until loaded, and `null` for a deleted user.
 */
export function usePublicUser(userId) {
  return usePublicUsers([userId])[userId];
}

/**
 * @param {import('i18next').TFunction} t
 * @param {PublicUser | null | undefined} publicUser
 * @returns {string} The name, a label for a deleted or blocked user, or '' until loaded.
 */
export function getPublicUserName(t, publicUser) {
  if (publicUser === undefined) return '';
  if (publicUser === null) return t('common:deletedUser');
  return publicUser.blocked ? t('common:blockedUser') : publicUser.displayName;
}
