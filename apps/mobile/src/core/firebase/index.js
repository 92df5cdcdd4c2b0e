// Helpers for services. They run in plain Node; the React bindings are in `hooks.js`.
export { awaitWrite } from './awaitWrite.js';
export { callFunction } from './callFunction.js';
export { createFirebaseClient } from './createFirebaseClient.js';
export { readDocument, readDocumentsByIds, readPage, readQuery } from './reads.js';
export { subscribeToDocument, subscribeToFirstMatch, subscribeToQuery } from './subscriptions.js';
export { toEntity } from './toEntity.js';
export { subscribeToUserList, updateUserList } from './userLists.js';
export { withTimeout } from './withTimeout.js';
