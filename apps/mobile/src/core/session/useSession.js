import { createContext, useContext, useEffect, useEffectEvent } from 'react';

/** Causes of a sign-out that the user did not ask for. */
export const SIGN_OUT_REASON = { BLOCKED: 'blocked', DELETED: 'deleted' };

/**
 * A `users` document.
 * @typedef {object} User
 * @property {string} id
 * @property {string} displayName
 * @property {string | null} phone
 * @property {string | null} email
 * @property {string[]} roles
 * @property {string | null} cityId
 * @property {boolean} showPhone
 * @property {string} language
 * @property {Record<string, boolean>} notificationSettings
 * @property {boolean} blocked
 * @property {boolean} deleting
 * @property {number} [messagesPausedUntil] Set by the server once the user reaches `MESSAGE_RATE_LIMIT`.
 */

/**
 * `user`, `city` and `activeRole` are set on every screen after the role choice.
 * @typedef {object} Session
 * @property {string | null} userId
 * @property {User | null} user
 * @property {object | null} city A `City` of the domain.
 * @property {'employer' | 'worker' | null} activeRole
 * @property {(role: string) => void} setActiveRole
 * @property {boolean} isModerator
 * @property {(reason?: string) => Promise<void>} signOut
 * @property {string | null} signOutReason The `SIGN_OUT_REASON` that ended the previous session.
 * @property {(task: () => unknown) => () => void} addSignOutTask
 */

/** Holds the `Session`. */
export const SessionContext = createContext(null);

/**
 * @returns {Session}
 */
export function useSession() {
  return useContext(SessionContext);
}

/**
 * Runs `task` before a sign-out, while requests are still authorized. A failed or slow task does
 * not prevent the sign-out.
 * @param {() => unknown} task
 */
export function useBeforeSignOut(task) {
  const { addSignOutTask } = useSession();
  const runTask = useEffectEvent(task);
  useEffect(() => addSignOutTask(() => runTask()), [addSignOutTask]);
}
