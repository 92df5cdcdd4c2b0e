export { SessionContext, SIGN_OUT_REASON, useBeforeSignOut, useSession } from './useSession.js';
export { SessionProvider } from './SessionProvider.js';
export { getPublicUserName, usePublicUser, usePublicUsers } from './usePublicUsers.js';
