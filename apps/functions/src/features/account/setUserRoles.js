import {
  buildNewWorkerProfile,
  COLLECTION,
  DomainError,
  ERROR_CODE,
  getCity,
  getCityDate,
  ROLE,
  setUserRolesSchema,
} from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { readDocument } from '@podmoga/functions/core/documents.js';

function assertRolesAllowed(user, roles) {
  if (!user || user.deleting) throw new DomainError(ERROR_CODE.UNAUTHENTICATED);
  const missingField = ['displayName', 'cityId'].find((field) => !user[field]);
  if (missingField) throw new DomainError(ERROR_CODE.INVALID_INPUT, { field: missingField });
  // Without its role, nobody could manage the listings and chats that remain.
  if (user.roles.some((role) => role !== ROLE.MODERATOR && !roles.includes(role))) {
    throw new DomainError(ERROR_CODE.INVALID_TRANSITION);
  }
}

/**
 * Gives the caller, who has a name and a city, the employer role, the worker role or both. The
 * worker role comes with an empty profile. The moderator role is neither granted nor removed.
 */
export const setUserRoles = defineCallable({
  schema: setUserRolesSchema,
  async handler({ db, clock }, { input: { roles }, user: { id: userId } }) {
    const userReference = db.collection(COLLECTION.USERS).doc(userId);
    const profileReference = db.collection(COLLECTION.WORKER_PROFILES).doc(userId);

    await db.runTransaction(async (transaction) => {
      const user = await readDocument(userReference, transaction);
      const profile = await readDocument(profileReference, transaction);
      assertRolesAllowed(user, roles);

      transaction.update(userReference, { roles: [...new Set([...user.roles, ...roles])] });
      if (profile || !roles.includes(ROLE.WORKER)) return;
      const { displayName, cityId } = user;
      transaction.create(profileReference, {
        ...buildNewWorkerProfile({ userId, displayName, cityId, updatedAt: new Date(clock.now()) }),
        lastActiveDate: getCityDate(getCity(cityId), clock.now()),
      });
    });
  },
});
