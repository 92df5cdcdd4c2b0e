import { getCity, ROLE } from '@podmoga/domain';

/**
 * Derives the fields of a `Session` that depend on the user.
 * @param {import('./useSession.js').User | null} user
 * @param {string | null} preferredRole Applies only while `user` holds it.
 * @returns {Pick<import('./useSession.js').Session, 'user' | 'city' | 'activeRole' | 'isModerator'>}
 */
export function describeUser(user, preferredRole) {
  const roles = user?.roles ?? [];
  const activeRole = [preferredRole, ROLE.EMPLOYER, ROLE.WORKER].find((role) =>
    roles.includes(role),
  );
  return {
    user,
    city: getCity(user?.cityId),
    activeRole: activeRole ?? null,
    isModerator: roles.includes(ROLE.MODERATOR),
  };
}
