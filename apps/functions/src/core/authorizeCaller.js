import { COLLECTION, DomainError, ERROR_CODE, ROLE } from '@podmoga/domain';
import { readDocument } from './documents.js';

/**
 * Throws `ROLE_REQUIRED` unless `user` holds `role`.
 * @param {{roles: string[]}} user
 * @param {string} role
 * @returns {void}
 */
export function assertRole(user, role) {
  if (!user.roles.includes(role)) throw new DomainError(ERROR_CODE.ROLE_REQUIRED, { role });
}

/**
 * Checks the stored account on every call, because an ID token stays valid for up to an hour
 * after its user is blocked, deleted or stripped of a role.
 * @param {import('../createFunctions.js').Context} context
 * @param {{uid: string, token: object} | undefined} auth
 * @param {string} [requiredRole]
 * @returns {Promise<object>} The caller's `users` document with its `id`.
 */
export async function authorizeCaller({ db }, auth, requiredRole) {
  const user = auth ? await readDocument(db.collection(COLLECTION.USERS).doc(auth.uid)) : null;
  if (!user || user.deleting) throw new DomainError(ERROR_CODE.UNAUTHENTICATED);
  if (user.blocked) throw new DomainError(ERROR_CODE.ACCOUNT_BLOCKED);

  if (requiredRole) assertRole(user, requiredRole);
  if (requiredRole === ROLE.MODERATOR && auth.token.moderator !== true) {
    throw new DomainError(ERROR_CODE.ROLE_REQUIRED, { role: requiredRole });
  }
  return user;
}
