export * from './normalizeSearchText.js';
export * from './parseAmount.js';
