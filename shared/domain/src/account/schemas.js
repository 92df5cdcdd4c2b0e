import { object } from 'yup';
import { ROLE } from '../core/enums.js';
import {
  createCityIdSchema,
  createDisplayNameSchema,
  createEnumListSchema,
  VALIDATION_CODE,
} from '../core/schemas.js';

/** The roles that users choose for themselves. */
export const SELECTABLE_ROLE = { EMPLOYER: ROLE.EMPLOYER, WORKER: ROLE.WORKER };

/** Input of `setUserRoles`. */
export const setUserRolesSchema = object({
  roles: createEnumListSchema(SELECTABLE_ROLE).min(1, VALIDATION_CODE.CHOICE_REQUIRED),
});

/** Input of `recordActivity`, which takes none. */
export const recordActivitySchema = object();

/** The form that changes the user's name. */
export const displayNameFormSchema = object({ displayName: createDisplayNameSchema() });

/** The role choice form. */
export const roleChoiceFormSchema = setUserRolesSchema.shape({
  displayName: createDisplayNameSchema(),
  cityId: createCityIdSchema(),
});
