export { createUserStorage, eraseOtherUsersData } from './createUserStorage.js';
export { useStoredState } from './useStoredState.js';
export { UserStorageContext, useUserStorage } from './useUserStorage.js';
