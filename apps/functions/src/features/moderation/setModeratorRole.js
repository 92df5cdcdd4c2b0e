import { ROLE, setModeratorRoleSchema } from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { storeModeratorRole } from './storeModeratorRole.js';

/** Lets a moderator grant or revoke another user's moderator role. */
export const setModeratorRole = defineCallable({
  schema: setModeratorRoleSchema,
  role: ROLE.MODERATOR,
  handler: (context, { input, user }) =>
    storeModeratorRole(context, { ...input, moderatorId: user.id }),
});
