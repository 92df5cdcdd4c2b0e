export {
  syncIdentityOnProfileWrite,
  syncIdentityOnUserWrite,
  syncIdentityOnVerificationWrite,
} from './identityTriggers.js';
export { recordActivity } from './recordActivity.js';
export { setUserRoles } from './setUserRoles.js';
