export { createUserStorage, eraseOtherUsersData, findStoredUserId } from './createUserStorage.js';
export { useStoredState } from './useStoredState.js';
export { UserStorageContext, useUserStorage } from './useUserStorage.js';
