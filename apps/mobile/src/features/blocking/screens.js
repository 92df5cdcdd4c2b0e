import { BlockedUsersScreen } from './screens/BlockedUsersScreen.js';

/** Stack screens by route name. */
export const screens = { BlockedUsers: BlockedUsersScreen };
