export * from './collections.js';
export * from './documents.js';
export * from './enums.js';
export * from './errors.js';
export * from './limits.js';
export * from './schemas.js';
