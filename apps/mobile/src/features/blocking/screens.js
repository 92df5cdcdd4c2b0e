import { BlockedUsersScreen } from './screens/BlockedUsersScreen.js';

/** Screens by route name. */
export const screens = { BlockedUsers: BlockedUsersScreen };
