export * from './lookupKeys.js';
export * from './savedSearches.js';
